import {systemRoutes, toRequest, type InputOf, type Route} from '@brakeline/contract';
import axios from 'axios';
import {useState} from 'react';
import {Linking} from 'react-native';
import {toast} from '../components/toast';
import {useData} from './use-data';

/** Opens files outside the app, through short-lived links. A failure shows a retry toast. */
export function useOpenFile() {
  const {apiUrl, client} = useData();
  const [opening, setOpening] = useState(false);

  /** For a path that a record holds, such as a bill's `fileUrl`. */
  async function openPath(path: string) {
    setOpening(true);
    try {
      const link = await client.call(systemRoutes.link, {path});
      await Linking.openURL(apiUrl + link.path);
    } catch (error) {
      toast.failure(error, () => openPath(path));
    }
    setOpening(false);
  }

  const open = <R extends Route>(route: R, input: InputOf<R>) =>
    openPath(axios.getUri(toRequest(route, input)));

  return {open, openPath, opening};
}
