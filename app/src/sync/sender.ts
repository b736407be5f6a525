import {mediaRoutes} from '@brakeline/contract';
import {wentStale} from '../features/connection.slice';
import {outboxRoutes, type OutboxItem} from '../features/outbox.slice';
import type {AppStore} from '../features/store';
import type {Client} from '../services/client';
import {fileMissing, isPassing, notSaved, toFailure} from '../services/failures';
import type {Failure} from '../utils/failure';
import type {OutboxItems} from './outbox-items';

const MOST_SERVER_ERRORS = 5;
const FIRST_BACKOFF_MS = 2000;
const LONGEST_BACKOFF_MS = 60_000;

interface SenderEvents {
  /** An item was sent or refused. Returns whether its user has seen that, so that it can go. */
  onSettled(item: OutboxItem): boolean;
  /** Nothing more goes out for now. */
  onIdle(): void;
}

const isDue = ({notBefore}: OutboxItem) => !notBefore || Date.parse(notBefore) <= Date.now();

function afterFailure(item: OutboxItem, failure: Failure): OutboxItem {
  const serverErrors = item.serverErrors + (failure.status === 500 ? 1 : 0);
  const paused = failure.status === 401 || failure.code === 'account_inactive';
  const keepsWaiting = (paused || isPassing(failure)) && serverErrors < MOST_SERVER_ERRORS;
  if (keepsWaiting) return {...item, serverErrors};
  const photo = failure.code === fileMissing.code ? undefined : item.photo;
  return {...item, state: 'refused', failure, photo};
}

/** Sends the signed-in user's waiting items in order, one at a time. */
export function createSender(
  client: Client,
  store: AppStore,
  items: OutboxItems,
  events: SenderEvents,
) {
  let running: Promise<void> | undefined;
  let askedAgain = false;
  let backoff = FIRST_BACKOFF_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  const waiting = () =>
    stopped || store.getState().session.user?.status !== 'active'
      ? []
      : items.all().filter(item => item.state === 'waiting');

  /** The receipt's URL is stored before the payment first goes, so that a retry has the same body. */
  async function withReceipt(item: OutboxItem): Promise<OutboxItem | undefined> {
    if (item.kind !== 'payment' || !item.photo) return item;
    const options = {userId: item.userId, upload: {file: item.photo}};
    const url = item.input.receiptUrl ?? (await client.call(mediaRoutes.upload, {}, options)).url;
    // Another tab may have got there during the upload.
    await items.reload();
    const latest = items.find(item.clientId);
    if (latest?.kind !== 'payment' || latest.state !== 'waiting') return undefined;
    const ready = {...latest, input: {...latest.input, receiptUrl: latest.input.receiptUrl ?? url}};
    if (!(await items.save(ready))) throw notSaved;
    return ready;
  }

  /** What one try makes of an item, or nothing if another tab has dealt with it. */
  async function attempt(queued: OutboxItem): Promise<OutboxItem | undefined> {
    const {clientId, userId} = queued;
    try {
      const item = await withReceipt(queued);
      if (!item) return undefined;
      const answer = await client.call(
        outboxRoutes[item.kind],
        {...item.input, clientId},
        {userId},
      );
      // TypeScript cannot see that a kind's route gives that kind's answer.
      return {...item, state: 'sent', answer} as OutboxItem;
    } catch (error) {
      const latest = items.find(clientId);
      return latest?.state === 'waiting' ? afterFailure(latest, toFailure(error)) : undefined;
    }
  }

  async function settle(item: OutboxItem) {
    store.dispatch(wentStale());
    if (events.onSettled(item)) await items.remove(item);
    else if (item.state === 'refused') await items.save(item);
    else if (await items.save({...item, photo: undefined})) await items.discardPhoto(item);
  }

  async function sendUntilStalled() {
    for (;;) {
      const next = waiting().find(isDue);
      if (!next || items.isBeingAdmitted(next)) return;
      const outcome = await attempt(next);
      if (outcome?.state === 'waiting') {
        if (outcome.serverErrors > next.serverErrors) await items.save(outcome);
        return;
      }
      backoff = FIRST_BACKOFF_MS;
      if (outcome) await settle(outcome);
    }
  }

  function tryAgainLater() {
    if (stopped || (waiting().length === 0 && items.isFullyRead())) return;
    // The spread keeps a market's phones from all coming back at the same moment.
    timer = setTimeout(send, backoff * (1 - Math.random() / 4));
    backoff = Math.min(backoff * 2, LONGEST_BACKOFF_MS);
  }

  async function run() {
    clearTimeout(timer);
    do {
      askedAgain = false;
      await items.reload();
      await sendUntilStalled();
    } while (askedAgain);
    running = undefined;
    events.onIdle();
    tryAgainLater();
  }

  /** Sends at once, whatever the backoff. */
  function send() {
    askedAgain = true;
    return (running ??= run());
  }

  function stop() {
    stopped = true;
    clearTimeout(timer);
  }

  return {send, stop};
}
