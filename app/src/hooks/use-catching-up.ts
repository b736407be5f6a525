import {systemRoutes} from '@brakeline/contract';
import NetInfo, {useNetInfo} from '@react-native-community/netinfo';
import {useEffect, useEffectEvent} from 'react';
import {AppState} from 'react-native';
import {toast} from '../components/toast';
import {reachChanged, readsRetried} from '../features/connection.slice';
import {useAppDispatch, useAppSelector, useData} from './use-data';
import {useOnline} from './use-online';

const PROBE_EVERY_MS = 10_000;
const CHECK_TOKEN_EVERY_MS = 60_000;

/** Catches up with the server on a reconnect and on a return to the foreground. */
export function useCatchingUp() {
  const {apiUrl, catchUp, client} = useData();
  const dispatch = useAppDispatch();
  const online = useOnline();

  useEffect(() => {
    NetInfo.configure({
      reachabilityUrl: apiUrl + systemRoutes.health.path,
      reachabilityMethod: 'GET',
      reachabilityTest: async response => response.ok,
      useNativeReachability: false,
    });
    let wasReachable = true;
    return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
      const reachable = isConnected !== false && isInternetReachable !== false;
      if (reachable === wasReachable) return;
      wasReachable = reachable;
      dispatch(reachChanged(reachable));
      if (reachable) void catchUp();
    });
  }, [apiUrl, catchUp, dispatch]);

  // A call can go unanswered while NetInfo sees no change, and so will report no reconnect.
  useEffect(() => {
    if (online) return undefined;
    const probe = () => Promise.allSettled([client.call(systemRoutes.health, {}).then(catchUp)]);
    const timer = setInterval(probe, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [catchUp, client, online]);

  useEffect(() => {
    const timer = setInterval(client.renewIfOld, CHECK_TOKEN_EVERY_MS);
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') void catchUp();
    });
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [catchUp, client]);
}

/**
 * For a read that got no reply. A device that knows it has no network needs none: its header says
 * so, and it catches up by itself.
 */
export function useRetryToast() {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.connection.failedRead);
  const {isConnected} = useNetInfo();
  const offerRetry = useEffectEvent(() => {
    if (isConnected) toast.failure(failure, () => dispatch(readsRetried()));
  });
  useEffect(() => {
    if (!failure) return undefined;
    offerRetry();
    return () => toast.withdraw(failure);
  }, [failure]);
}
