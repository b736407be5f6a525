import {v4 as uuid} from 'uuid';
import * as z from 'zod';
import type {LocalFile} from '../device/device';
import {repriced} from '../features/cart-lines';
import type {
  OutboxAnswer,
  OutboxExtras,
  OutboxInput,
  OutboxItem,
  OutboxKind,
} from '../features/outbox.slice';
import type {AppStore} from '../features/store';
import type {Client} from '../services/client';
import {notSaved, refusal} from '../services/failures';
import type {DataDevice} from '../services/transport';
import {createOutboxItems} from './outbox-items';
import {createSender} from './sender';
import {within} from './within';

/** How long a user waits for the server before being told that the write is queued. */
const PATIENCE_MS = {online: 8000, offline: 1500};

export type Submitted<Kind extends OutboxKind> =
  {status: 'sent'; answer: OutboxAnswer<Kind>} | {status: 'queued'; clientId: string};

const isOverLimit = (item: OutboxItem) => item.failure?.code === 'scan_limit_reached';
const endOfRefusingDay = (scan: OutboxItem) =>
  z.object({dayEndsAt: z.string()}).safeParse(scan.failure?.details).data?.dayEndsAt;

export type Outbox = ReturnType<typeof createOutbox>;

/** The one path of scans, payments, orders and notes to the server, with or without signal. */
export function createOutbox(device: DataDevice, client: Client, store: AppStore) {
  const items = createOutboxItems(device, store);
  /** Those who are waiting at a screen for an item's outcome, by `clientId`. */
  const watchers = new Map<string, {tell(outcome?: OutboxItem): void; isNew: boolean}>();

  const sender = createSender(client, store, items, {
    onSettled(item) {
      const watcher = watchers.get(item.clientId);
      if (!watcher) return false;
      watcher.tell(item);
      // A new item's form still holds what was typed. A scan over the limit has no form.
      return item.state === 'sent' || (watcher.isNew && !isOverLimit(item));
    },
    onIdle: () => watchers.forEach(watcher => watcher.tell()),
  });

  async function sendAndWatch<Kind extends OutboxKind>(
    clientId: string,
    {isNew}: {isNew: boolean},
  ): Promise<Submitted<Kind>> {
    const told = new Promise<OutboxItem | undefined>(tell => watchers.set(clientId, {tell, isNew}));
    void sender.send();
    const {online} = store.getState().connection;
    const outcome = await within(online ? PATIENCE_MS.online : PATIENCE_MS.offline, told);
    watchers.delete(clientId);
    if (outcome?.failure) throw outcome.failure;
    if (!outcome) return {status: 'queued', clientId};
    return {status: 'sent', answer: outcome.answer as OutboxAnswer<Kind>};
  }

  const keep = async (photo?: LocalFile) =>
    photo && device.photos.keep(photo).catch(() => Promise.reject(notSaved));

  /** Keeps the `clientId`, so that a write which did reach the server is never made twice. */
  async function resend<Item extends OutboxItem>(
    item: Item,
    input: Item['input'] = item.input,
    {photo}: Pick<OutboxExtras, 'photo'> = item,
  ) {
    const {failure, notBefore, ...rest} = item;
    const newPhoto = photo?.uri !== item.photo?.uri;
    // The server clears away an upload that stays unattached.
    const uploadAfresh = newPhoto || failure?.code === 'upload_not_yours';
    const again = {
      ...rest,
      input: uploadAfresh ? {...input, receiptUrl: undefined} : input,
      photo: newPhoto ? await keep(photo) : photo,
      state: 'waiting',
      serverErrors: 0,
    } as OutboxItem;
    const saved = await items.admit(again);
    if (newPhoto) void items.discardPhoto(saved ? item : again);
    if (!saved) throw notSaved;
    return sendAndWatch<Item['kind']>(item.clientId, {isNew: false});
  }

  return {
    /** Says `queued` only once the item is in storage. Rejects with a refusal or `not_saved`. */
    async submit<Kind extends OutboxKind>(
      kind: Kind,
      input: OutboxInput<Kind>,
      {shopName, photo}: OutboxExtras = {},
    ) {
      const {user} = store.getState().session;
      if (!user) throw refusal('signed_out');
      const kept = await keep(photo);
      const item = {
        clientId: uuid(),
        userId: user.id,
        kind,
        input,
        shopName,
        photo: kept,
        queuedAt: new Date().toISOString(),
        position: Math.max(Date.now(), (items.all().at(-1)?.position ?? 0) + 1),
        state: 'waiting',
        serverErrors: 0,
      } as OutboxItem;
      if (!(await items.admit(item))) {
        await items.discardPhoto(item);
        throw notSaved;
      }
      return sendAndWatch<Kind>(item.clientId, {isNew: true});
    },

    resend,

    /** Sends an order that was refused with `price_changed` again, at the prices that it named. */
    confirmPrices: (order: OutboxItem<'order'>) =>
      resend(order, {...order.input, lines: repriced(order.input.lines, order.failure)}),

    /** Holds every scan that the daily limit refused until that day has ended. */
    async sendTomorrow() {
      const held = items
        .all()
        .filter(isOverLimit)
        .map(scan =>
          items.admit({
            ...scan,
            state: 'waiting',
            failure: undefined,
            notBefore: endOfRefusingDay(scan),
          }),
        );
      const saved = await Promise.all(held);
      void sender.send();
      if (saved.includes(false)) throw notSaved;
    },

    /** Discards a refused item, or lets a sent one go once its user has seen what it came to. */
    async dismiss({clientId}: Pick<OutboxItem, 'clientId'>) {
      const item = items.find(clientId);
      if (item && item.state !== 'waiting') await items.remove(item);
    },

    sendNow: sender.send,
    stop: sender.stop,
  };
}
