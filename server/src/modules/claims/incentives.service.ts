import type {
  Incentive,
  IncentiveChanges,
  IncentiveFilters,
  NewIncentive,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {changedFields} from '../../platform/changed-fields.ts';
import {once} from '../../platform/idempotency.ts';
import {found} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {MediaService} from '../media/media.service.ts';
import {
  findIncentive,
  insertIncentive,
  listIncentives,
  lockIncentive,
  updateIncentive,
} from './incentives.queries.ts';

@Injectable()
export class IncentivesService {
  constructor(
    private readonly audit: AuditService,
    private readonly media: MediaService,
  ) {}

  list({role, tx}: Actor, filters: IncentiveFilters) {
    return listIncentives(tx, role === 'admin' ? filters : {...filters, active: true});
  }

  async create(actor: Actor, incentive: NewIncentive): Promise<Incentive> {
    const incentiveId = await once(actor, 'incentive', incentive, async id => {
      await this.media.attach(actor, [incentive.imageUrl]);
      await insertIncentive(actor.tx, {...incentive, id});
      await this.audit.record(actor, 'create', 'incentive', id, incentive);
    });
    return found(await findIncentive(actor.tx, incentiveId));
  }

  async update(actor: Actor, edit: IncentiveChanges): Promise<Incentive> {
    const {id, stockSeen = 0, stock = stockSeen, ...asked} = edit;
    const incentive = found(await lockIncentive(actor.tx, id));
    const changes = changedFields(incentive, {
      ...asked,
      // Units that were redeemed while the admin's form was open stay taken.
      stock: Math.max(0, incentive.stock + stock - stockSeen),
    });
    await this.media.attach(actor, [changes.imageUrl]);
    await updateIncentive(actor.tx, id, changes);
    await this.audit.record(actor, 'update', 'incentive', id, changes);
    return {...incentive, ...changes};
  }
}
