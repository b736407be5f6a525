import type {
  Decision,
  NewPayment,
  NotificationKind,
  Paging,
  Payment,
  PaymentFilters,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {MediaService} from '../media/media.service.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {retailerFor} from '../trade/retailer.ts';
import {BillsService} from './bills.service.ts';
import {LedgerService} from './ledger.service.ts';
import {decideIf, findPayment, insertPayment, listPayments} from './payments.queries.ts';

@Injectable()
export class PaymentsService {
  constructor(
    private readonly clock: Clock,
    private readonly ledger: LedgerService,
    private readonly bills: BillsService,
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
    const payment = await this.get(actor, id);
    const status = decision === 'approve' ? 'verified' : 'rejected';
    const verdict = {status, decisionReason: reason, decidedBy: actor.id} as const;
    if (!(await decideIf(actor.tx, id, 'pending_verification', verdict)))
      throw new Refusal('already_decided');
    if (status === 'verified') await this.credit(actor, payment);
    await this.audit.record(actor, decision, 'payment', id, {amount: payment.amount, reason});
    await this.announce(actor, `payment_${status}`, payment);
    return this.get(actor, id);
  }

  /** Undoes a verified payment. It ends as rejected, so that no total counts it as received. */
  async takeBack(
    actor: Actor,
    id: string,
    {reason, bounced}: {reason: string; bounced: boolean},
  ): Promise<Payment> {
    const payment = await this.get(actor, id);
    const verdict = {
      status: 'rejected',
      bounced,
      decisionReason: reason,
      decidedBy: actor.id,
    } as const;
    if (!(await decideIf(actor.tx, id, 'verified', verdict)))
      throw new Refusal('payment_not_verified');
    await this.ledger.reverse(actor, [id], reason);
    await this.announce(actor, bounced ? 'payment_bounced' : 'payment_rejected', payment);
    return {...payment, ...verdict};
  }

  private async create(actor: Actor, id: string, payment: NewPayment): Promise<void> {
    const {id: retailerId, regionId} = await retailerFor(actor, payment.retailerId);
    const today = this.clock.today();
    const {paidOn = today, amount, mode, billId} = payment;
    if (paidOn > today && mode !== 'cheque') throw new Refusal('paid_in_future');
    await this.bills.checkNamed(actor, billId, retailerId);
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

    if (actor.role === 'admin' && paidOn <= today) {
      await this.decide(actor, {id, decision: 'approve'});
    } else {
      await this.audit.record(actor, 'create', 'payment', id, {amount, paidOn});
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

  private async credit(actor: Actor, payment: Payment): Promise<void> {
    const {id: refId, retailerId, amount: credit, mode, reference, paidOn: date, billId} = payment;
    if (date > this.clock.today()) throw new Refusal('cheque_not_due');
    await this.ledger.post(actor, [
      {type: 'payment', refId, retailerId, reference, mode, credit, date, billId},
    ]);
  }

  private async announce(
    actor: Actor,
    kind: NotificationKind,
    {id, retailerId, amount}: Payment,
  ): Promise<void> {
    const {assignedSalesmanId} = await retailerFor(actor, retailerId);
    await this.notifications.notify(actor, {
      kind,
      recordId: id,
      subjectId: retailerId,
      amount,
      to: [retailerId, assignedSalesmanId],
    });
  }
}
