import type {
  Commission,
  CommissionFilters,
  Payout,
  UnpaidCommission,
  UnpaidFilters,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {
  findCommission,
  findUnpaid,
  listCommissions,
  markUnpaidAsPaid,
} from './commission.queries.ts';

@Injectable()
export class PayoutsService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  list({tx}: Actor, filters: CommissionFilters) {
    return listCommissions(tx, filters);
  }

  async unpaid({tx}: Actor, filters: UnpaidFilters): Promise<UnpaidCommission> {
    return found(await findUnpaid(tx, filters));
  }

  async markPaid(actor: Actor, id: string): Promise<Commission> {
    const {salesmanId, orderId, amount} = found(await findCommission(actor.tx, {id}));
    const paid = await markUnpaidAsPaid(actor.tx, {id, salesmanId, today: this.clock.today()});
    if (paid.length === 0) throw new Refusal('commission_already_paid');
    await this.audit.record(actor, 'update', 'commission', salesmanId, {
      status: 'paid',
      orderId,
      amount,
    });
    return found(await findCommission(actor.tx, {id}));
  }

  /** The admin paid the sum on the screen, so a row that has come or gone since refuses it all. */
  async markAllPaid(actor: Actor, payout: Payout): Promise<UnpaidCommission> {
    const {count, amount, ...filters} = payout;
    const paid = await markUnpaidAsPaid(actor.tx, {...filters, today: this.clock.today()});
    const sum = paid.reduce((total, row) => total + row.amount, 0);
    if (paid.length !== count || sum !== amount) throw new Refusal('commission_changed');
    const {salesmanId, ...noted} = payout;
    if (count > 0)
      await this.audit.record(actor, 'update', 'commission', salesmanId, {
        status: 'paid',
        ...noted,
      });
    return {count, amount};
  }
}
