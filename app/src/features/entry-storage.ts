import type {KeyValueStorage} from '../device/device';

type Entries = Record<string, unknown>;

/**
 * A redux-persist engine that gives each top-level entry of a slice a key of its own, and touches
 * only the keys of entries that changed. So no value outgrows a key, and neither a failed read nor
 * a second browser tab can overwrite entries that it has not seen.
 */
export function createEntryStorage(
  storage: KeyValueStorage,
  prefix: string,
  report: (error: unknown) => void,
) {
  /** What storage is known to hold. */
  const stored = new Map<string, {text: string; value: unknown}>();
  const unwritten = new Set<string>();
  let latest: Entries = {};
  let fullyRead = false;
  let lastJob: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(job: () => Promise<Result>) {
    const result = lastJob.then(job);
    lastJob = result;
    return result;
  }

  async function write(name: string) {
    const value = latest[name];
    if (value === undefined) {
      await storage.removeItem(prefix + name);
      stored.delete(name);
    } else if (value !== stored.get(name)?.value) {
      const text = JSON.stringify(value);
      await storage.setItem(prefix + name, text);
      stored.set(name, {text, value});
    }
    unwritten.delete(name);
  }

  async function read(name: string, changes: Entries) {
    const text = await storage.getItem(prefix + name);
    if (text === null) {
      if (stored.delete(name)) changes[name] = undefined;
    } else if (text !== stored.get(name)?.text) {
      changes[name] = JSON.parse(text);
      stored.set(name, {text, value: changes[name]});
    }
  }

  function noteFailedRead(error: unknown) {
    fullyRead = false;
    report(error);
    return [];
  }

  /** The entries that are news to this engine; `undefined` marks one that another tab removed. */
  const readChanges = <Value>() =>
    inTurn(async () => {
      fullyRead = true;
      const changes: Record<string, Value | undefined> = {};
      const keys = await storage.getAllKeys().catch(noteFailedRead);
      const found = keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
      const names = Array.from(new Set([...found, ...stored.keys()]));
      await Promise.all(names.map(name => read(name, changes).catch(noteFailedRead)));
      return changes;
    });

  function setItem(_key: string, {_persist, ...entries}: Entries) {
    return inTurn(async () => {
      for (const name of Object.keys({...latest, ...entries})) {
        if (entries[name] !== latest[name]) unwritten.add(name);
      }
      latest = entries;
      await Promise.all(Array.from(unwritten, name => write(name).catch(report)));
    });
  }

  return {
    getItem: readChanges,
    setItem,
    removeItem: (key: string) => setItem(key, {}),
    readChanges,
    isFullyRead: () => fullyRead,
    /** redux-persist's `flush` resolves even when a write failed. This tells. */
    holds: (name: string, value: unknown) => stored.get(name)?.value === value,
  };
}
