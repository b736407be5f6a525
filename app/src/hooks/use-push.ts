import {pushRoutes} from '@brakeline/contract';
import {skipToken} from '@reduxjs/toolkit/query';
import {useCallback, useEffect, useRef} from 'react';
import {useDevice} from '../context/device.context';
import {pushApi} from '../services/news.api';
import {isFailure} from '../utils/failure';
import {useAppSelector, useData} from './use-data';
import {useRead} from './use-read';
import {useBeforeSignOut, useUser} from './use-session';

/** False without a channel, without a sender on the server, or without the user's permission. */
export function usePushAvailable(): boolean {
  const {push} = useDevice();
  const {data: status} = useRead(pushApi.status, push ? {} : skipToken);
  return !!push && status?.registered !== false;
}

/** Registers once each time that the app starts. A failed try is repeated when the app catches up. */
export function usePushRegistration() {
  const {push, crashReports} = useDevice();
  const {client} = useData();
  const userId = useUser().id;
  const revision = useAppSelector(state => state.connection.revision);
  const started = useRef(false);

  useEffect(() => {
    if (!push || started.current) return;
    started.current = true;
    push
      .register()
      .then(token => (token ? client.call(pushRoutes.register, {token}, {userId}) : undefined))
      .catch((error: unknown) => {
        started.current = false;
        if (!isFailure(error)) crashReports?.reportError(error);
      });
  }, [client, crashReports, push, revision, userId]);

  useBeforeSignOut(useCallback(async () => push?.unregister(), [push]));
}
