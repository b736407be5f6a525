import {
  type Announcement,
  type Audience,
  type AudienceSize,
  type ById,
  byId,
  type NewBroadcast,
  type Paging,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {type AddJob, Jobs} from '../../platform/jobs.ts';
import {found} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findAnnouncement} from '../notifications/push.queries.ts';
import {PushService} from '../notifications/push.service.ts';
import {
  countPeople,
  countPushed,
  findSignIns,
  insertAnnouncement,
  listAnnouncements,
} from './broadcasts.queries.ts';
import {requireRegions} from './regions.queries.ts';

@Injectable()
export class BroadcastsService {
  private readonly pushLater: AddJob<ById>;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly push: PushService,
    private readonly audit: AuditService,
    jobs: Jobs,
  ) {
    this.pushLater = jobs.define('push_announcement', byId, ({id}) => this.queuePushes(id));
  }

  list({tx}: Actor, paging: Paging) {
    return listAnnouncements(tx, paging);
  }

  async sizeOf({tx}: Actor, audience: Audience): Promise<AudienceSize> {
    return {
      people: await countPeople(tx, audience),
      byPush: this.push.available ? await tx.asSystem(() => countPushed(tx, audience)) : 0,
    };
  }

  /** Does the same work whatever the audience's size: their devices are looked up afterwards. */
  async send(actor: Actor, asked: NewBroadcast): Promise<Announcement> {
    const {tx} = actor;
    const announcementId = await once(actor, 'broadcast', asked, async id => {
      const {title, body, roles, regionIds} = asked;
      const sent = {title, roles, regionIds, push: asked.push && this.push.available};
      await requireRegions(tx, regionIds);
      await insertAnnouncement(tx, {...sent, id, body, sentAt: this.clock.now()});
      await this.audit.record(actor, 'create', 'announcement', id, sent);
      if (sent.push) await this.pushLater(tx, {id});
    });
    return found(await findAnnouncement(tx, announcementId));
  }

  private queuePushes(recordId: string): Promise<void> {
    return this.database.asSystem(async tx => {
      const signIns = await findSignIns(tx, found(await findAnnouncement(tx, recordId)));
      await this.push.queue(tx, {kind: 'announcement', recordId}, signIns);
    });
  }
}
