import type {PushMessage} from '@brakeline/contract';
import {v4 as uuid} from 'uuid';
import type {PushChannel, PushHandler} from '../../app/src/device/push-channel';

const COLLECT_EVERY_MS = 2000;

/** Collects the dev server's pushes while the app is open. It polls, so a page still goes idle. */
export function localPushChannel(serverUrl: string): PushChannel {
  const handlers = new Set<PushHandler>();
  let timer: ReturnType<typeof setInterval> | undefined;

  async function collect(token: string) {
    const response = await fetch(`${serverUrl}/dev/push/collect/${token}`, {method: 'POST'});
    const messages: PushMessage[] = await response.json();
    for (const message of messages) handlers.forEach(handle => handle(message, {opened: false}));
  }

  return {
    async register() {
      const token = uuid();
      clearInterval(timer);
      timer = setInterval(() => Promise.allSettled([collect(token)]), COLLECT_EVERY_MS);
      return token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister: async () => clearInterval(timer),
  };
}
