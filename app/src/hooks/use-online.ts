import {useAppSelector} from './use-data';

/** False from when the network goes, or a call gets no reply, until the server is heard again. */
export const useOnline = () => useAppSelector(state => state.connection.online);
