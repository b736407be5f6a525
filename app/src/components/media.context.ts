import type {ImageSource} from 'expo-image';
import {createContext, useContext} from 'react';
import type {LocalFile} from '../device/device';

/** How the kit reaches uploads, which are private. The app's root provides it. */
export interface Media {
  /** Undefined until the upload at `url` can be shown. */
  useSource(url: string, size?: 'thumbnail'): ImageSource | undefined;
  /** Resolves to the upload's URL, or rejects with a Failure. `share` runs from 0 to 1. */
  upload(file: LocalFile, onProgress: (share: number) => void): Promise<string>;
}

export const MediaContext = createContext<Media | null>(null);

export function useMedia(): Media {
  const media = useContext(MediaContext);
  if (!media) throw new Error('Photos need a MediaContext above them.');
  return media;
}
