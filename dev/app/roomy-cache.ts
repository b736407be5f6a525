import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {v4 as uuid} from 'uuid';
import {tabCache} from '../../app/src/device/browser/tab-storage';
import type {KeyValueStorage} from '../../app/src/device/device';

// Each tab is a phone of its own, so that several roles can be tried side by side.
const overflow = createAsyncStorage(`cache-${(sessionStorage.phoneId ??= uuid())}`);

/** Holds as much as a phone does: what does not fit the tab's storage goes to IndexedDB. */
export const roomyCache: KeyValueStorage = {
  getItem: async key => (await tabCache.getItem(key)) ?? overflow.getItem(key),
  setItem: (key, value) =>
    tabCache.setItem(key, value).catch(async () => {
      await tabCache.removeItem(key);
      await overflow.setItem(key, value);
    }),
  async removeItem(key) {
    await Promise.all([tabCache.removeItem(key), overflow.removeItem(key)]);
  },
  getAllKeys: async () => [
    ...new Set([...(await tabCache.getAllKeys()), ...(await overflow.getAllKeys())]),
  ],
};
