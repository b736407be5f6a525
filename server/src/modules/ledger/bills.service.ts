import type {Bill, NewBill} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {once} from '../../platform/idempotency.ts';
import {found, invalidInput, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {MediaService} from '../media/media.service.ts';
import {retailerFor} from '../trade/retailer.ts';
import {
  type BillRow,
  findBill,
  insertBills,
  lockOrderToBill,
  markBillsReversed,
} from './bills.queries.ts';
import {LedgerService} from './ledger.service.ts';

@Injectable()
export class BillsService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly media: MediaService,
    private readonly audit: AuditService,
  ) {}

  async attach(actor: Actor, bill: NewBill): Promise<Bill> {
    const billId = await once(actor, 'bill', bill, async id => {
      const retailerId = await this.debtorOf(actor, bill);
      await this.media.attach(actor, [bill.fileUrl], {allowPdf: true});
      await this.addMany(actor, [{...bill, id, retailerId}]);
      await this.audit.record(actor, 'create', 'bill', id, bill);
    });
    return found(await findBill(actor.tx, billId));
  }

  /** Stores and debits bills that the caller has checked. The caller writes the audit row. */
  async addMany(actor: Actor, bills: BillRow[]): Promise<void> {
    await insertBills(actor.tx, bills);
    await this.ledger.post(
      actor,
      bills.map(({id, retailerId, orderId, billNo, amount, billDate, dueDate}) => ({
        type: 'bill',
        refId: id,
        retailerId,
        orderId,
        reference: billNo,
        debit: amount,
        date: billDate,
        dueDate,
      })),
    );
  }

  /** A credit may name only a bill of its own retailer. */
  async checkNamed(
    {tx}: Actor,
    billId: string | null | undefined,
    retailerId: string,
  ): Promise<void> {
    if (billId) found((await findBill(tx, billId)).filter(bill => bill.retailerId === retailerId));
  }

  async reverse(actor: Actor, id: string, reason: string): Promise<void> {
    const [stood] = await markBillsReversed(actor.tx, 'id', id);
    if (!stood) throw new Refusal('already_reversed');
    await this.ledger.reverse(actor, [id], reason);
  }

  async reverseAllOf(actor: Actor, orderId: string, reason: string | undefined): Promise<void> {
    const reversed = await markBillsReversed(actor.tx, 'orderId', orderId);
    await this.ledger.reverse(
      actor,
      reversed.map(({id}) => id),
      reason,
    );
  }

  private async debtorOf(actor: Actor, {orderId, retailerId}: NewBill): Promise<string> {
    if (!orderId) return (await retailerFor(actor, retailerId)).id;
    const order = found(await lockOrderToBill(actor.tx, orderId));
    if (order.status === 'cancelled') throw new Refusal('order_cancelled');
    if (retailerId && retailerId !== order.retailerId)
      throw invalidInput([{field: 'retailerId', code: 'invalid'}]);
    return order.retailerId;
  }
}
