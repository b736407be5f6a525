import {useContext, useRef, useState} from 'react';
import type {LocalFile} from '../../device/device';
import {MediaContext} from '../media.context';

interface UploadState {
  status: 'sending' | 'sent' | 'failed';
  share?: number;
  error?: unknown;
}

export type Uploads = ReturnType<typeof useUploads>;

/** A form's uploads. Each file goes up once, however often its URL is asked for, unless it failed. */
export function useUploads() {
  const media = useContext(MediaContext);
  const [started] = useState(() => new Map<string, Promise<string>>());
  const [states, setStates] = useState<Record<string, UploadState>>({});
  /** Settles once the photo being picked and compressed has joined the form. */
  const picking = useRef<Promise<void>>(undefined);

  async function upload(file: LocalFile) {
    if (!media) throw new Error('Photos need a MediaContext above them.');
    const report = (state: UploadState) => setStates(all => ({...all, [file.uri]: state}));
    report({status: 'sending'});
    try {
      const url = await media.upload(file, share =>
        // Progress events are throttled, so the last one can follow the reply.
        setStates(all =>
          all[file.uri]?.status === 'sending'
            ? {...all, [file.uri]: {status: 'sending', share}}
            : all,
        ),
      );
      report({status: 'sent'});
      return url;
    } catch (error) {
      started.delete(file.uri);
      report({status: 'failed', error});
      throw error;
    }
  }

  function urlOf(file: LocalFile) {
    const url = started.get(file.uri) ?? upload(file);
    started.set(file.uri, url);
    return url;
  }

  return {
    picking,
    urlOf,
    /** A failure shows in the file's state. */
    start: (file: LocalFile) => Promise.allSettled([urlOf(file)]),
    stateOf: (file: LocalFile) => states[file.uri],
  };
}
