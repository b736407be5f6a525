import type {NotificationKind, Paise} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {findActiveAdmins, insertNotification} from './notifications.queries.ts';

export interface Notice {
  kind: NotificationKind;
  recordId: string;
  /** The retailer or mechanic whose record it is. */
  subjectId: string;
  /** What the record is known by, such as an order or part number. Never a person's name. */
  label?: string;
  amount?: Paise;
  to: readonly (string | null)[];
  toAdmins?: boolean;
}

@Injectable()
export class NotificationsService {
  constructor(private readonly clock: Clock) {}

  /** Stored with the actor's change, so that one which rolls back notifies nobody. */
  notify({id: actorId, tx}: Actor, {to, toAdmins, ...notice}: Notice): Promise<void> {
    return tx.asSystem(async () => {
      const admins = toAdmins ? await findActiveAdmins(tx, {}) : [];
      const recipients = new Set([...to, ...admins.map(({id}) => id)].filter(id => id !== null));
      recipients.delete(actorId);
      const createdAt = this.clock.now();
      await Promise.all(
        [...recipients].map(userId =>
          insertNotification(tx, {...notice, id: newId(), userId, createdAt}),
        ),
      );
    });
  }
}
