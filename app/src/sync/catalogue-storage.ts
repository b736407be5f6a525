import type {CatalogueItem} from '@brakeline/contract';
import type {KeyValueStorage} from '../device/device';

/** Even with every field at its longest and in Hindi, this many parts fit a 2 MB key. */
const PARTS_PER_CHUNK = 500;

export interface Edition {
  /** The server's, which changes whenever the region's parts or prices do. */
  version: string;
  /** When the server last confirmed it. */
  asOf: string;
}

type Manifest = Edition & {chunks: number};

/** A region's catalogue in storage: chunks of parts, and a manifest that names the whole set. */
export function catalogueStorage(storage: KeyValueStorage, userId: string, regionId: string) {
  const manifestKey = `catalogue.v1/${userId}/${regionId}`;
  const chunkKeys = ({version, chunks}: Manifest) =>
    Array.from({length: chunks}, (_, index) => `${manifestKey}/${version}/${index}`);

  async function readManifest(): Promise<Manifest | null> {
    return JSON.parse((await storage.getItem(manifestKey)) ?? 'null');
  }

  return {
    /** Hands the parts over a chunk at a time, so that the first show before the rest are read. */
    async read(onChunk: (parts: CatalogueItem[]) => void): Promise<Edition | null> {
      try {
        const manifest = await readManifest();
        for (const key of manifest ? chunkKeys(manifest) : []) {
          onChunk(JSON.parse((await storage.getItem(key)) ?? ''));
        }
        return manifest;
      } catch (error) {
        // Without its manifest, a damaged copy is replaced by the next download.
        await storage.removeItem(manifestKey);
        throw error;
      }
    },

    /** The manifest moves last, so the old copy stands until the new one is whole. */
    async write(edition: Edition, parts: readonly CatalogueItem[], isWanted: () => boolean) {
      const manifest = {...edition, chunks: Math.ceil(parts.length / PARTS_PER_CHUNK)};
      const keys = chunkKeys(manifest);
      const isNew = (await readManifest())?.version !== edition.version;
      for (const [index, key] of isNew ? keys.entries() : []) {
        const chunk = parts.slice(index * PARTS_PER_CHUNK, (index + 1) * PARTS_PER_CHUNK);
        if (isWanted()) await storage.setItem(key, JSON.stringify(chunk));
      }
      if (isWanted()) await storage.setItem(manifestKey, JSON.stringify(manifest));
    },

    /** Removes the chunks of older copies, and of any that was never finished. */
    async tidy() {
      const manifest = await readManifest();
      const inUse = new Set(manifest ? chunkKeys(manifest) : []);
      const keys = await storage.getAllKeys();
      const strays = keys.filter(key => key.startsWith(`${manifestKey}/`) && !inUse.has(key));
      await Promise.all(strays.map(key => storage.removeItem(key)));
    },
  };
}
