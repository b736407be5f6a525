import type {InputOf, Route} from '@brakeline/contract';
import {useState} from 'react';
import type {LocalFile} from '../device/device';
import {wentStale} from '../features/connection.slice';
import {useAppDispatch, useData} from './use-data';

/** Sends a file to an `upload` route. `progress` runs from 0 to 1 while it is `busy`. */
export function useUpload<R extends Route>(route: R) {
  const {client} = useData();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState(0);

  async function upload(file: LocalFile, input: InputOf<R>) {
    setProgress(0);
    setBusy(true);
    try {
      return await client.call(route, input, {upload: {file, onProgress: setProgress}});
    } finally {
      setBusy(false);
      dispatch(wentStale());
    }
  }

  return [upload, {busy, progress}] as const;
}
