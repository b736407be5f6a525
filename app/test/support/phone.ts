import axios from 'axios';
import {selectOutboxItems} from '../../src/features/outbox.slice';
import {createDataLayer} from '../../src/sync/data-layer';
import {FakeApi} from './fake-api';
import {memoryDevice} from './memory-device';

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** The real data layer on a device in memory. Needs Jest's fake timers. */
export class Phone {
  api;
  device;
  data;
  private run;

  constructor(api = new FakeApi(), device = memoryDevice()) {
    this.api = api;
    this.device = device;
  }

  static async signedIn(fields = {}) {
    const phone = await new Phone().start();
    await phone.signIn(phone.api.addUser(fields));
    return phone;
  }

  /** Starts the app. One that was running is killed: nothing that it goes on to ask for happens. */
  launch() {
    if (this.run) this.run.killed = true;
    this.data?.stop();
    const run = (this.run = {killed: false});
    const whileAlive =
      act =>
      (...args) =>
        run.killed ? new Promise(() => {}) : act(...args);
    const mortal = part => new Proxy({}, {get: (_, name) => whileAlive(part[name].bind(part))});
    const {durableStorage, cacheStorage, keychain, photos} = this.device;
    axios.defaults.adapter = whileAlive(this.api.adapter);
    this.data = createDataLayer({
      ...this.device,
      durableStorage: mortal(durableStorage),
      cacheStorage: mortal(cacheStorage),
      keychain: mortal(keychain),
      photos: mortal(photos),
    });
  }

  async start() {
    this.launch();
    await this.data.ready;
    await pass();
    return this;
  }

  async signIn(user = this.api.users[0]) {
    await this.data.session.signIn({identifier: user.phone, code: '123456'});
    await pass();
  }

  async reconnect() {
    this.api.offline = false;
    await this.data.catchUp();
  }

  scan = code => this.data.outbox.submit('scan', {code});

  get state() {
    return this.data.store.getState();
  }

  get items() {
    return selectOutboxItems(this.state);
  }
}
