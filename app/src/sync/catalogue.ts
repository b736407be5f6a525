import {catalogueRoutes, limits} from '@brakeline/contract';
import type {Client} from '../services/client';
import {refusal, toFailure} from '../services/failures';
import type {DataDevice} from '../services/transport';
import type {Failure} from '../utils/failure';
import {CatalogueIndex, type Parts} from './catalogue-index';
import {catalogueStorage, type Edition} from './catalogue-storage';

export interface CatalogueState {
  parts?: Parts;
  /** Missing while `parts` is only the beginning of the catalogue. */
  edition?: Edition;
  busy: boolean;
  error?: Failure;
}

interface Download {
  version: string;
  index: CatalogueIndex;
  cursor?: string;
}

export type Catalogue = ReturnType<typeof createCatalogue>;

/** One region's catalogue. It lives outside Redux, where Immer would walk and freeze every part. */
export function createCatalogue(
  device: DataDevice,
  client: Client,
  userId: string,
  regionId: string,
) {
  const storage = catalogueStorage(device.cacheStorage, userId, regionId);
  const report = (error: unknown) => device.crashReports?.reportError(error);
  const listeners = new Set<() => void>();
  let state: CatalogueState = {busy: false};
  let opening: Promise<void> | undefined;
  let refreshing: Promise<void> | undefined;
  /** Outlives a failure, so that on poor signal each try carries on from the last. */
  let unfinished: Download | undefined;
  let closed = false;

  function update(changes: Partial<CatalogueState>) {
    state = {...state, ...changes};
    listeners.forEach(listener => listener());
  }

  async function openStoredCopy() {
    const index = new CatalogueIndex();
    const edition = await storage.read(chunk => {
      index.add(chunk);
      if (!state.parts) update({parts: index.snapshot()});
    });
    if (edition) update({parts: index.snapshot(), edition});
  }

  const open = () => (opening ??= openStoredCopy().catch(report));

  async function download(version: string, retailerId?: string) {
    if (unfinished?.version !== version) unfinished = {version, index: new CatalogueIndex()};
    const job = unfinished;
    do {
      const input = {retailerId, limit: limits.pageSize, cursor: job.cursor};
      const page = await client.call(catalogueRoutes.list, input, {userId});
      job.index.add(page.items);
      job.cursor = page.nextCursor ?? undefined;
      if (!state.edition) update({parts: job.index.snapshot()});
    } while (job.cursor);
    unfinished = undefined;
    return job.index.snapshot();
  }

  async function bringUpToDate(retailerId?: string) {
    const latest = await client.call(catalogueRoutes.version, {retailerId}, {userId});
    // The shop has been moved, and another region's prices must not be stored as this one's.
    if (latest.regionId !== regionId) throw refusal('not_found');
    const edition = {version: latest.version, asOf: new Date().toISOString()};
    const unchanged = state.edition?.version === edition.version ? state.parts : undefined;
    const parts = unchanged ?? (await download(edition.version, retailerId));
    update({parts, edition});
    await storage.write(edition, parts.search({}), () => !closed).catch(report);
    if (!unchanged) await storage.tidy().catch(report);
  }

  async function refresh(retailerId?: string) {
    update({busy: true, error: undefined});
    await open();
    const error = await bringUpToDate(retailerId).then(() => undefined, toFailure);
    refreshing = undefined;
    update({busy: false, error});
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    getState: () => state,
    subscribe,
    /** Resolves once the stored copy's first parts can be shown, or there proves to be none. */
    async openFirstParts() {
      await Promise.race([open(), new Promise<void>(resolve => subscribe(resolve))]);
    },
    /** Opens the stored copy, then checks it. A salesman names any of his shops in the region. */
    refresh: (retailerId?: string) => (refreshing ??= refresh(retailerId)),
    /** After sign-out, nothing more may reach storage. */
    close() {
      closed = true;
    },
  };
}
