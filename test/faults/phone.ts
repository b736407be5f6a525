import {setTimeout as sleep} from 'node:timers/promises';
import {selectOutboxItems} from '../../app/src/features/outbox.slice.ts';
import {isPassing} from '../../app/src/services/failures.ts';
import {createDataLayer} from '../../app/src/sync/data-layer.ts';
import {MemoryStorage} from '../../app/test/support/memory-device.ts';
import {picture} from '../../server/test/support/company.ts';

const RETRY_AFTER_MS = 50;
const MOST_WAITING = 4;
const SHARE_KILLED = 0.04;

const receipt = new Blob([await picture()]);

/** One user at the app's real data layer, on a device in memory. */
export class Phone {
  /** The `clientId`s of which the user has been told "queued", and nothing since. */
  promised = new Set();
  private storages = {
    durable: new MemoryStorage(),
    cache: new MemoryStorage(),
    keys: new MemoryStorage(),
  };

  constructor(user, {journal, struck, random, signal}) {
    Object.assign(this, {user, journal, struck, random, signal});
  }

  /** Starts the app. One that was running is killed, and never touches the device again. */
  async launch(apiUrl = this.data.apiUrl) {
    this.data?.stop();
    const life = (this.life = {});
    const mortal = storage =>
      new Proxy(storage, {
        get: (_, name) =>
          life === this.life ? storage[name].bind(storage) : () => new Promise(() => {}),
      });
    const keys = mortal(this.storages.keys);
    this.data = createDataLayer({
      apiUrl,
      durableStorage: mortal(this.storages.durable),
      cacheStorage: mortal(this.storages.cache),
      keychain: {
        read: () => keys.getItem('secret'),
        write: secret => keys.setItem('secret', secret),
        clear: () => keys.removeItem('secret'),
      },
      photos: {
        keep: async file => file,
        discard: async () => {},
        appendTo: async form => form.append('file', receipt, 'receipt.jpg'),
      },
    });
    await this.data.ready;
  }

  async signIn(company) {
    const identifier = this.user.phone;
    await this.launch(company.url);
    await company.visitor.post('/auth/otp/request', {identifier});
    await this.data.session.signIn({identifier, code: await company.codeFor(identifier)});
  }

  get isSignedIn() {
    return this.data.store.getState().session.user?.id === this.user.id;
  }

  /** A write through the outbox. Now and then the phone dies in the middle of it. */
  async submit(kind, input, extras) {
    const submitted = this.data.outbox.submit(kind, input, extras).catch(failure => ({failure}));
    const dies = this.random.chance(SHARE_KILLED);
    const told = await Promise.race([
      submitted,
      ...(dies ? [sleep(this.random.between(0, 20))] : []),
    ]);
    if (told?.status === 'queued') {
      this.promised.add(told.clientId);
      this.struck.add('writes left queued');
    } else if (told) {
      this.journal.noteOutbox(this.user, {kind, input, ...told});
    }
    if (dies) {
      this.struck.add('phones restarted');
      await this.launch();
    }
    await this.readOutboxUntil(MOST_WAITING);
  }

  /** Takes note of what has come of queued writes, and presses "Send now" until few enough wait. */
  async readOutboxUntil(mostWaiting) {
    const {outbox, store} = this.data;
    for (;;) {
      const items = selectOutboxItems(store.getState());
      const settled = items.find(({state}) => state !== 'waiting');
      if (settled) {
        this.promised.delete(settled.clientId);
        this.journal.noteOutbox(this.user, settled);
        await outbox.dismiss(settled);
      } else if (items.length > mostWaiting) {
        await this.pause();
        await outbox.sendNow();
      } else return;
    }
  }

  /** A call that needs a connection, retried by hand until it has an `answer` or a `failure`. */
  async call(route, input) {
    for (;;) {
      try {
        return {answer: await this.data.client.call(route, input)};
      } catch (failure) {
        if (!isPassing(failure) && failure.status !== 401) return {failure};
        await this.pause();
      }
    }
  }

  private async pause() {
    if (!this.isSignedIn) throw new Error(`A ${this.user.role} was signed out.`);
    await sleep(RETRY_AFTER_MS, undefined, {signal: this.signal});
  }
}
