import {
  earningRoles,
  type Page,
  type PointsAccount,
  type PointsAdjustment,
  type PointsEntry,
  type PointsHistoryFilters,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findLinkedScans} from './linked-scans.queries.ts';
import {findAccount, findEntry, insertEntry, listEntries} from './points.queries.ts';

@Injectable()
export class PointsAccountsService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  async get(actor: Actor, userId = actor.id): Promise<PointsAccount> {
    const account = found(await findAccount(actor.tx, {id: userId}));
    if (!earningRoles.some(role => role === account.role)) throw new Refusal('earns_no_points');
    return account;
  }

  async history(actor: Actor, filters: PointsHistoryFilters): Promise<Page<PointsEntry>> {
    const {userId} = await this.get(actor, filters.userId);
    const {items, nextCursor} = await listEntries(actor.tx, {...filters, userId});
    const scans = await findLinkedScans(
      actor.tx,
      items.filter(({reason}) => reason === 'scan').map(({refId}) => refId),
    );
    return {
      items: items.map(entry => {
        const part = scans.get(entry.refId)?.product;
        return part ? {...entry, note: `${part.partNumber} · ${part.name}`} : entry;
      }),
      nextCursor,
    };
  }

  async adjust(actor: Actor, adjustment: PointsAdjustment): Promise<PointsEntry> {
    const {userId, delta, reason} = adjustment;
    const entryId = await once(actor, 'points', adjustment, async id => {
      await this.get(actor, userId);
      await insertEntry(actor.tx, {
        id,
        userId,
        delta,
        reason: 'adjustment',
        refId: id,
        status: 'posted',
        note: reason,
        createdAt: this.clock.now(),
      });
      await this.audit.record(actor, 'update', 'points', userId, {delta, reason});
    });
    return found(await findEntry(actor.tx, entryId));
  }
}
