import type {Keychain, KeyValueStorage} from '../device';

// Office computers are shared, so the sign-in and the copies of data end with the tab.

const SECRET_KEY = 'keychain';
const CACHE_PREFIX = 'cache:';

/** Under every browser's quota, so that a full cache still leaves room for new tokens. */
const CACHE_CHARACTERS = 2_000_000;

export const tabKeychain: Keychain = {
  read: async () => sessionStorage.getItem(SECRET_KEY),
  write: async secret => sessionStorage.setItem(SECRET_KEY, secret),
  clear: async () => sessionStorage.removeItem(SECRET_KEY),
};

const cacheKeys = () =>
  Object.keys(sessionStorage)
    .filter(key => key.startsWith(CACHE_PREFIX))
    .map(key => key.slice(CACHE_PREFIX.length));

const cached = (key: string) => sessionStorage.getItem(CACHE_PREFIX + key);

export const tabCache: KeyValueStorage = {
  // Waits a turn, so that the page is drawn between the chunks of a large catalogue.
  getItem: key => new Promise(resolve => setTimeout(resolve)).then(() => cached(key)),
  async setItem(key, value) {
    const needed = cacheKeys()
      .filter(other => other !== key)
      .reduce((sum, other) => sum + (cached(other)?.length ?? 0), value.length);
    if (needed > CACHE_CHARACTERS) throw new Error("The tab's cache is full.");
    sessionStorage.setItem(CACHE_PREFIX + key, value);
  },
  removeItem: async key => sessionStorage.removeItem(CACHE_PREFIX + key),
  getAllKeys: async () => cacheKeys(),
};
