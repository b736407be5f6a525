import {setMaxListeners} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Random} from '../../dev/demo/random.ts';
import {Journal} from './journal.ts';
import {Phone} from './phone.ts';
import {startProxy} from './proxy.ts';
import {roles} from './roles.ts';
import {startServers} from './servers.ts';
import {Tally} from './tally.ts';
import {makeWorld} from './world.ts';

const OPERATIONS_PER_CUT = 130;
const OPERATIONS_PER_KILL = 330;
/** How far a user may get ahead of the run, so that every role is at work until the end. */
const LARGEST_LEAD = 100;

/** A company at work while its network, servers, database connections and phones fail. */
export class FaultRun {
  journal = new Journal();
  struck = new Tally();
  made = new Tally();
  phones = [];
  private done = 0;
  private ending = new AbortController();

  constructor({operations, seed}) {
    this.operations = operations;
    this.seeds = new Random(seed);
    setMaxListeners(0, this.ending.signal);
  }

  async start() {
    const {journal, struck, ending} = this;
    this.servers = await startServers(struck);
    this.world = await makeWorld(this.servers.company, this.operations);
    this.phones = this.world.users.map(
      user => new Phone(user, {journal, struck, random: this.newRandom(), signal: ending.signal}),
    );
    await Promise.all(this.phones.map(phone => phone.signIn(this.servers.company)));
    this.proxy = await startProxy({servers: this.servers, random: this.newRandom(), struck});
    await Promise.all(this.phones.map(phone => phone.launch(this.proxy.url)));
  }

  /** Makes every operation, and then empties every outbox. */
  async work() {
    const shifts = Object.entries(roles).flatMap(([role, {percent, operations}]) => {
      const phones = this.phones.filter(({user}) => user.role === role);
      const share = Math.round((this.operations * percent) / 100);
      return phones.map((phone, index) =>
        this.use(phone, operations, Math.floor((share + index) / phones.length)),
      );
    });
    await Promise.all(shifts);
  }

  async stop() {
    this.ending.abort();
    this.phones.forEach(phone => phone.data?.stop());
    this.proxy?.stop();
    await this.servers?.stop();
  }

  private async use(phone, operations, count) {
    const {signal} = this.ending;
    for (let made = 0; made < count && !signal.aborted; made++) {
      while ((made / count) * this.operations > this.done + LARGEST_LEAD)
        await sleep(50, undefined, {signal});
      let operation;
      do operation = phone.random.pick(operations);
      while ((await operation(phone, this)) === false);
      this.made.add(operation.name);
      const done = ++this.done;
      if (done % OPERATIONS_PER_KILL === 0) this.servers.killAndRestart();
      if (done % OPERATIONS_PER_CUT === 0) await this.servers.cutConnections();
    }
    await phone.readOutboxUntil(0);
  }

  private newRandom() {
    return new Random(this.seeds.between(1, 1e9));
  }
}
