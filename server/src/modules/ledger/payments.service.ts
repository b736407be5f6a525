import type {Decision, NewPayment, Paging, Payment, PaymentFilters} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {MediaService} from '../media/media.service.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {retailerFor} from '../trade/retailer.ts';
import {findBill} from './bills.queries.ts';
import {LedgerService} from './ledger.service.ts';
import {decideIfPending, findPayment, insertPayment, listPayments} from './payments.queries.ts';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
    private readonly media: MediaService,
    private readonly notifications: NotificationsService,
    private readonly audit: AuditService,
  ) {}

  list({tx}: Actor, filters: PaymentFilters) {
    return listPayments(tx, filters);
  }

  awaiting({tx}: Actor, paging: Paging) {
    return listPayments(tx, {...paging, status: 'pending_verification'});
  }

  async get({tx}: Actor, id: string): Promise<Payment> {
    return found(await findPayment(tx, {id}));
  }

  async record(actor: Actor, payment: NewPayment): Promise<Payment> {
    return this.get(
      actor,
      await once(actor, 'payment', payment, id => this.create(actor, id, payment)),
    );
  }

  async decide(actor: Actor, {id, decision, reason}: Decision): Promise<Payment> {
    const {retailerId, amount, mode, reference, paidOn, billId} = await this.get(actor, id);
    const status = decision === 'approve' ? 'verified' : 'rejected';
    if (
      !(await decideIfPending(actor.tx, id, {status, decisionReason: reason, decidedBy: actor.id}))
    ) {
      throw new Refusal('already_decided');
    }
    if (status === 'verified') {
      if (paidOn > this.clock.today()) throw new Refusal('cheque_not_due');
      await this.ledger.post(actor, [
        {
          type: 'payment',
          refId: id,
          retailerId,
          reference,
          mode,
          credit: amount,
          date: paidOn,
          billId,
        },
      ]);
    }
    await this.audit.record(actor, decision, 'payment', id, {amount, reason});
    const {assignedSalesmanId} = await retailerFor(actor, retailerId);
    await this.notifications.notify(actor, {
      kind: `payment_${status}`,
      recordId: id,
      subjectId: retailerId,
      amount,
      to: [retailerId, assignedSalesmanId],
    });
    return this.get(actor, id);
  }

  private async create(actor: Actor, id: string, payment: NewPayment): Promise<void> {
    const {id: retailerId, regionId} = await retailerFor(actor, payment.retailerId);
    const today = this.clock.today();
    const {paidOn = today, amount, mode, billId} = payment;
    if (paidOn > today && mode !== 'cheque') throw new Refusal('paid_in_future');
    if (billId)
      found((await findBill(actor.tx, billId)).filter(bill => bill.retailerId === retailerId));
    await this.media.attach(actor, [payment.receiptUrl]);
    await insertPayment(actor.tx, {
      ...payment,
      id,
      retailerId,
      regionId,
      paidOn,
      recordedBy: actor.id,
      createdAt: this.clock.now(),
    });

    if (actor.role === 'admin') {
      await this.decide(actor, {id, decision: 'approve'});
    } else {
      await this.notifications.notify(actor, {
        kind: 'payment_recorded',
        recordId: id,
        subjectId: retailerId,
        amount,
        to: [],
        toAdmins: true,
      });
    }
  }
}
