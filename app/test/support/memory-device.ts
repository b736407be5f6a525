const KEY_LIMIT_BYTES = 2 * 1024 * 1024;

/** Storage with Android's limit on a key, whose reads and writes can be made to fail or drag. */
export class MemoryStorage {
  values = new Map();
  failReads = false;
  failWrites = false;
  delayMs = 0;

  async use(failing) {
    if (this.delayMs) await new Promise(resolve => setTimeout(resolve, this.delayMs));
    if (failing) throw new Error('Storage failed');
  }

  async getItem(key) {
    await this.use(this.failReads);
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    await this.use(this.failReads);
    return Array.from(this.values.keys());
  }

  async setItem(key, value) {
    await this.use(this.failWrites || Buffer.byteLength(value) > KEY_LIMIT_BYTES);
    this.values.set(key, value);
  }

  async removeItem(key) {
    await this.use(this.failWrites);
    this.values.delete(key);
  }

  keysLike(text) {
    return Array.from(this.values.keys()).filter(key => key.includes(text));
  }
}

export function memoryDevice(overrides = {}) {
  let secret = null;
  const kept = new Set();
  let copies = 0;
  return {
    apiUrl: 'http://127.0.0.1',
    durableStorage: new MemoryStorage(),
    cacheStorage: new MemoryStorage(),
    keychain: {
      read: async () => secret,
      write: async value => {
        secret = value;
      },
      clear: async () => {
        secret = null;
      },
    },
    photos: {
      kept,
      async keep(file) {
        const uri = `kept/${++copies}`;
        kept.add(uri);
        return {...file, uri};
      },
      discard: async ({uri}) => kept.delete(uri),
      async appendTo(form, {uri}) {
        if (uri.startsWith('kept/') && !kept.has(uri)) throw new Error('No such file');
        form.append('file', uri);
      },
    },
    crashReports: {identify: jest.fn(), reportError: jest.fn(), reportFailedCall: jest.fn()},
    ...overrides,
  };
}
