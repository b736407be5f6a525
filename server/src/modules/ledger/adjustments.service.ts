import {
  formatRupees,
  type LedgerEntry,
  type NewCharge,
  type NewCreditNote,
  type Paise,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {CommissionService} from '../commission/commission.service.ts';
import {PointsService} from '../points/points.service.ts';
import {retailerFor} from '../trade/retailer.ts';
import {BillsService} from './bills.service.ts';
import {findEntry} from './entries.queries.ts';
import {findReturned, lockOrderToReturn, type NewEntry} from './ledger.queries.ts';
import {LedgerService} from './ledger.service.ts';

/** Credit notes, returns and charges. Each is a ledger entry with no other record behind it. */
@Injectable()
export class AdjustmentsService {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
    private readonly bills: BillsService,
    private readonly commission: CommissionService,
    private readonly points: PointsService,
    private readonly audit: AuditService,
  ) {}

  async addCreditNote(actor: Actor, note: NewCreditNote): Promise<LedgerEntry> {
    const {retailerId, billId, orderId, returnedValue, amount} = note;
    const refId = await once(actor, 'credit_note', note, async id => {
      await this.bills.checkNamed(actor, billId, retailerId);
      if (orderId && returnedValue)
        await this.countReturn(actor, {retailerId, orderId}, returnedValue);
      await this.post(actor, note, {type: 'credit_note', refId: id, credit: amount});
    });
    return found(await findEntry(actor.tx, {refId, type: 'credit_note'}));
  }

  async addCharge(actor: Actor, charge: NewCharge): Promise<LedgerEntry> {
    const refId = await once(actor, 'charge', charge, id => this.postCharge(actor, id, charge));
    return found(await findEntry(actor.tx, {refId, type: 'charge'}));
  }

  postCharge(actor: Actor, refId: string, charge: Omit<NewCharge, 'clientId'>): Promise<void> {
    const dueDate = charge.date ?? this.clock.today();
    return this.post(actor, charge, {type: 'charge', refId, debit: charge.amount, dueDate});
  }

  /**
   * Brings an order's commission and points into line with a return that is about to be posted.
   * A negative value undoes one.
   */
  async countReturn(
    actor: Actor,
    {retailerId, orderId}: {retailerId: string; orderId: string},
    value: Paise,
  ): Promise<void> {
    const order = found(await lockOrderToReturn(actor.tx, orderId));
    if (order.retailerId !== retailerId) throw new Refusal('not_found');
    if (order.status !== 'delivered') throw new Refusal('return_not_delivered');
    const {returnedInAll} = found(await findReturned(actor.tx, orderId));
    const left = order.total - returnedInAll;
    if (value > left) throw new Refusal('return_too_big', {left: formatRupees(left)});
    await this.commission.shrinkForReturn(actor, order, returnedInAll + value);
    await this.points.shrinkForReturn(actor, order, returnedInAll + value);
  }

  private async post(
    actor: Actor,
    given: Omit<NewCreditNote, 'clientId'>,
    effect: Pick<NewEntry, 'type' | 'refId' | 'debit' | 'credit' | 'dueDate'>,
  ): Promise<void> {
    const today = this.clock.today();
    const {date = today} = given;
    if (date > today) throw new Refusal('dated_in_future');
    await retailerFor(actor, given.retailerId);
    await this.ledger.post(actor, [{...given, ...effect, date}]);
    const {id, type} = found(await findEntry(actor.tx, effect));
    await this.audit.record(actor, 'create', 'ledger_entry', id, {type, ...given});
  }
}
