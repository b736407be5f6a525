import {itemsChanged, selectOutboxItems, type OutboxItem} from '../features/outbox.slice';
import type {AppStore} from '../features/store';
import type {DataDevice} from '../services/transport';

export type OutboxItems = ReturnType<typeof createOutboxItems>;

/** Changes to the outbox that wait for storage, and say whether it took them. */
export function createOutboxItems(device: DataDevice, store: AppStore) {
  const saving = new Set<string>();

  async function write(clientId: string, item: OutboxItem | undefined) {
    store.dispatch(itemsChanged({[clientId]: item}));
    await store.persistor.flush();
    return store.outboxStorage.holds(clientId, item);
  }

  async function discardPhoto({photo}: OutboxItem) {
    if (!photo) return;
    await device.photos.discard(photo).catch(error => device.crashReports?.reportError(error));
  }

  return {
    /** The signed-in user's, oldest first. */
    all: () => selectOutboxItems(store.getState()),
    find: (clientId: string) => store.getState().outbox[clientId],
    save: (item: OutboxItem) => write(item.clientId, item),
    discardPhoto,

    /** Stores the item, or leaves things as they were. Until it is decided, nothing sends it. */
    async admit(item: OutboxItem) {
      const {clientId} = item;
      const before = store.getState().outbox[clientId];
      saving.add(clientId);
      const saved = await write(clientId, item);
      if (!saved) await write(clientId, before);
      saving.delete(clientId);
      return saved;
    },
    isBeingAdmitted: (item: OutboxItem) => saving.has(item.clientId),

    async remove(item: OutboxItem) {
      if (await write(item.clientId, undefined)) await discardPhoto(item);
    },

    /** Takes in what another tab changed, and what an earlier read failed to give. */
    async reload() {
      store.dispatch(itemsChanged(await store.outboxStorage.readChanges<OutboxItem>()));
      // The engine removes only items that redux-persist has once handed to it.
      void store.persistor.flush();
    },
    isFullyRead: store.outboxStorage.isFullyRead,
  };
}
