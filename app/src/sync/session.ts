import {authRoutes, type CodeEntry} from '@brakeline/contract';
import {signedIn, signedOut} from '../features/session.slice';
import type {AppStore} from '../features/store';
import {api} from '../services/api';
import type {Client} from '../services/client';
import {profileApi} from '../services/profile.api';
import type {DataDevice} from '../services/transport';
import {within} from './within';

const SIGN_OUT_STEPS_MS = 3000;

/** Keeps the keychain, the stored profile and the caches to one and the same user. */
export function createSession(device: DataDevice, client: Client, store: AppStore) {
  const signOutSteps = new Set<() => Promise<unknown>>();
  let wiping: Promise<unknown> = Promise.resolve();

  async function wipeCaches() {
    await store.persistor.flush();
    const keys = await device.cacheStorage.getAllKeys();
    await Promise.all(keys.map(key => device.cacheStorage.removeItem(key)));
  }

  async function end({expired}: {expired: boolean}) {
    const forgetting = client.end();
    store.dispatch(signedOut({expired}));
    store.dispatch(api.util.resetApiState());
    wiping = Promise.all([
      forgetting,
      wipeCaches().catch(error => device.crashReports?.reportError(error)),
    ]);
    await wiping;
  }

  return {
    /** Needs no network. It also finishes a sign-out that the app's closing cut short. */
    async resume() {
      await store.restored;
      const {user} = store.getState().session;
      if (!user || !(await client.resume(user.id))) await end({expired: user !== null});
    },

    async signIn(entry: CodeEntry) {
      const {user, ...tokens} = await client.call(authRoutes.verifyCode, entry);
      await wiping;
      await client.begin(user.id, tokens);
      store.dispatch(signedIn(user));
      await store.persistor.flush();
    },

    async signOut() {
      await within(SIGN_OUT_STEPS_MS, Promise.allSettled(Array.from(signOutSteps, step => step())));
      await end({expired: false});
    },

    expire: () => end({expired: true}),

    /** The step runs while the user can still call the API. It cannot hold sign-out up for long. */
    beforeSignOut(step: () => Promise<unknown>) {
      signOutSteps.add(step);
      return () => {
        signOutSteps.delete(step);
      };
    },

    /** Resolves to whether the server answered. */
    async refreshProfile() {
      const read = profileApi.get.initiate({}, {subscribe: false, forceRefetch: true});
      return (await store.dispatch(read)).isSuccess;
    },

    async sendLanguage() {
      const {session, preferences} = store.getState();
      if (session.user?.status !== 'active' || !preferences.languageUnsent) return;
      const {language} = preferences;
      await store.dispatch(profileApi.update.initiate({language}, {track: false}));
    },
  };
}
