import {reachChanged, wentStale} from '../features/connection.slice';
import {accessTokenChanged} from '../features/session.slice';
import {createStore} from '../features/store';
import {createClient, type Client} from '../services/client';
import type {DataDevice} from '../services/transport';
import {createCatalogue, type Catalogue} from './catalogue';
import {createOutbox} from './outbox';
import {createSession} from './session';

export type DataLayer = ReturnType<typeof createDataLayer>;

/** Everything between the screens and the server. It needs no React Native, so Node can run it. */
export function createDataLayer(device: DataDevice) {
  const client: Client = createClient(device, {
    onReach: replied => store.dispatch(reachChanged(replied)),
    onAccessToken: token => store.dispatch(accessTokenChanged(token)),
    onExpired: () => session.expire(),
    onInactive: () => session.refreshProfile(),
  });
  const store = createStore(device, client);
  const session = createSession(device, client, store);
  const outbox = createOutbox(device, client, store);
  const catalogues = new Map<string, Catalogue>();

  function catalogueOf(userId: string, regionId: string) {
    const key = `${userId}/${regionId}`;
    const catalogue = catalogues.get(key) ?? createCatalogue(device, client, userId, regionId);
    catalogues.set(key, catalogue);
    return catalogue;
  }

  const refreshSignIn = () => client.renewIfOld().then(session.refreshProfile);
  const sendWhatWaits = () => Promise.all([outbox.sendNow(), session.sendLanguage()]);

  let {user} = store.getState().session;
  function followUser() {
    const before = user;
    ({user} = store.getState().session);
    if (user === before) return;
    device.crashReports?.identify(user && {id: user.id, role: user.role});
    if (!user) {
      catalogues.forEach(catalogue => catalogue.close());
      catalogues.clear();
    } else if (user.status !== before?.status) {
      void sendWhatWaits();
    }
  }

  const ready = session.resume().then(async () => {
    store.subscribe(followUser);
    followUser();
    if (user) void refreshSignIn();
    // A retailer's first screen is then drawn once, with its parts.
    if (user?.role === 'retailer' && user.regionId)
      await catalogueOf(user.id, user.regionId).openFirstParts();
  });

  return {
    apiUrl: device.apiUrl,
    client,
    store,
    session,
    outbox,
    catalogueOf,
    /** Resolves once storage has been read, which needs no network. */
    ready,

    /** For a reconnect or a return to the foreground. */
    async catchUp() {
      if (!user) return;
      store.dispatch(wentStale());
      await Promise.all([refreshSignIn(), sendWhatWaits()]);
    },

    /** Stops sending and storing, as closing the app does. */
    stop() {
      outbox.stop();
      store.persistor.pause();
    },
  };
}
