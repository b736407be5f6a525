import type {NotificationKind, Paise} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {insertNotifications} from './notifications.queries.ts';
import {PushService} from './push.service.ts';

export interface Notice {
  kind: NotificationKind;
  recordId: string;
  /** The user whose record it is. */
  subjectId: string;
  /** What the record is known by, such as an order or part number. Never a person's name. */
  label?: string | null;
  amount?: Paise | null;
  to: readonly (string | null)[];
  toAdmins?: true;
}

@Injectable()
export class NotificationsService {
  constructor(
    private readonly clock: Clock,
    private readonly push: PushService,
  ) {}

  /** Stored with the actor's change, so that one which rolls back notifies nobody. */
  async notify({id: except, tx}: Actor, notice: Notice): Promise<void> {
    const {kind, recordId, subjectId, label = null, amount = null, to, toAdmins} = notice;
    const about = {kind, recordId, subjectId, label, amount};
    const telling = {id: newId(), createdAt: this.clock.now(), to, toAdmins, except, ...about};
    await tx.asSystem(async () => {
      const signIns = await insertNotifications(tx, telling);
      await this.push.queue(tx, about, signIns);
    });
  }
}
