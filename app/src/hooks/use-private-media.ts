import {mediaRoutes} from '@brakeline/contract';
import {Image} from 'expo-image';
import {useEffect, useMemo} from 'react';
import type {Media} from '../components/media.context';
import {useAppSelector, useData} from './use-data';

function useSource(url: string, size?: 'thumbnail') {
  const {apiUrl} = useData();
  const userId = useAppSelector(state => state.session.user?.id);
  const token = useAppSelector(state => state.session.accessToken);
  // In a browser, expo-image fetches again for every new source object.
  return useMemo(() => {
    if (!token) return undefined;
    const path = size ? `${url}?size=${size}` : url;
    // Without a key of its own, Android would cache the picture under the token.
    return {
      uri: apiUrl + path,
      headers: {Authorization: `Bearer ${token}`},
      cacheKey: userId + path,
    };
  }, [apiUrl, size, token, url, userId]);
}

/** The value of the kit's MediaContext. Cached pictures go when their user signs out. */
export function usePrivateMedia(): Media {
  const {client} = useData();
  const signedOut = useAppSelector(state => state.session.user === null);
  useEffect(() => {
    if (signedOut) void Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  }, [signedOut]);
  return useMemo(
    () => ({
      useSource,
      upload: async (file, onProgress) =>
        (await client.call(mediaRoutes.upload, {}, {upload: {file, onProgress}})).url,
    }),
    [client],
  );
}
