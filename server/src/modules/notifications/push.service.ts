import {setTimeout} from 'node:timers/promises';
import {type PushMessage, topicOf} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import * as z from 'zod';
import {Database} from '../../database/database.ts';
import type {Transaction} from '../../database/transaction.ts';
import {Clock} from '../../platform/clock.ts';
import {type AddJob, Jobs} from '../../platform/jobs.ts';
import type {PushSender} from '../../platform/push.ts';
import {Senders} from '../../platform/senders.ts';
import {messageWriter, type PushSubject, pushSubject} from './push-messages.ts';
import {deleteRegistrations, findDevices, type PushDevice} from './push.queries.ts';

const DEVICES_PER_JOB = 250;
const SEND_WITHIN_MS = 10_000;
const WORTH_SENDING_HOURS = 24;

const pushJob = z.object({
  about: pushSubject,
  sessionIds: z.array(z.string()),
  expiresAt: z.string(),
});
type PushJob = z.output<typeof pushJob>;

function sendEach(
  sender: PushSender,
  devices: PushDevice[],
  messageFor: (device: PushDevice) => PushMessage,
) {
  const tooLate = setTimeout(SEND_WITHIN_MS, new Error('It did not answer.'), {ref: false});
  const send = async (device: PushDevice) =>
    Promise.race([sender.send(device.token, messageFor(device)), tooLate]);
  return Promise.all(
    devices.map(async device => ({
      ...device,
      outcome: await send(device).catch((error: unknown) => error),
    })),
  );
}

@Injectable()
export class PushService {
  private readonly addJob?: AddJob<PushJob>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    {push: sender}: Senders,
    jobs: Jobs,
  ) {
    if (sender) this.addJob = jobs.define('send_push', pushJob, job => this.send(sender, job));
  }

  get available(): boolean {
    return this.addJob !== undefined;
  }

  /** The pushes go out once the transaction has committed, to those who still want them then. */
  async queue(tx: Transaction, about: PushSubject, signIns: {sessionId: string}[]): Promise<void> {
    for (let start = 0; start < signIns.length; start += DEVICES_PER_JOB) {
      await this.addJob?.(tx, {
        about,
        sessionIds: signIns.slice(start, start + DEVICES_PER_JOB).map(each => each.sessionId),
        expiresAt: this.clock.fromNow({hours: WORTH_SENDING_HOURS}),
      });
    }
  }

  private async send(sender: PushSender, job: PushJob): Promise<void> {
    if (job.expiresAt < this.clock.now()) return;
    const {devices, messageFor} = await this.database.asSystem(async tx => ({
      devices: await findDevices(tx, job.sessionIds, topicOf[job.about.kind]),
      messageFor: await messageWriter(tx, job.about),
    }));

    const tried = await sendEach(sender, devices, messageFor);
    const gone = tried.filter(({outcome}) => outcome === 'gone').map(({token}) => token);
    const failed = tried.filter(({outcome}) => outcome !== 'sent' && outcome !== 'gone');
    if (gone.length + failed.length === 0) return;
    if (failed.length === tried.length) {
      throw new Error(`The push service failed. ${String(failed[0]?.outcome)}`);
    }

    // Failing this job would repeat what did go out, so the rest get one of their own.
    const sessionIds = failed.map(({sessionId}) => sessionId);
    await this.database.asSystem(async tx => {
      await deleteRegistrations(tx, gone);
      if (sessionIds.length > 0) await this.addJob?.(tx, {...job, sessionIds});
    });
  }
}
