import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useEffect, useRef, useState, useSyncExternalStore} from 'react';
import {toast} from '../components/toast';
import {readsRetried} from '../features/connection.slice';
import {offline} from '../services/failures';
import {useAppSelector, useData} from './use-data';

/** Like `useIsFocused`, but also for use outside any screen, where it is always true. */
function useInView() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ];
      return () => stops.forEach(stop => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Reloads quietly when its screen comes back into view, and when data goes stale while it is in
 * view, so that hidden screens cost no signal. Only the user's own `refresh` shows as `refreshing`.
 */
export function useRefreshing(reload: () => unknown, busy: boolean) {
  const {store} = useData();
  const inView = useInView();
  const revision = useAppSelector(state => (inView ? state.connection.revision : null));
  const loadedAt = useRef(revision);
  const [refreshing, setRefreshing] = useState(false);

  useEffect(() => {
    // A load that is under way may have set out before the change.
    if (revision === loadedAt.current || (inView && busy)) return;
    loadedAt.current = revision;
    if (inView) reload();
  });

  async function refresh() {
    setRefreshing(true);
    await reload();
    setRefreshing(false);
    // Nothing else on the screen would show that it was tried.
    if (!store.getState().connection.online)
      toast.failure(offline, () => store.dispatch(readsRetried()));
  }

  return {refreshing, refresh};
}
