import type {Bounce, LedgerEntry, NewReversal, Payment} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {AdjustmentsService} from './adjustments.service.ts';
import {BillsService} from './bills.service.ts';
import {findEntry} from './entries.queries.ts';
import {findEntriesOf} from './ledger.queries.ts';
import {LedgerService} from './ledger.service.ts';
import {PaymentsService} from './payments.service.ts';

/** Undoes a ledger entry together with whatever followed from it. */
@Injectable()
export class ReversalsService {
  constructor(
    private readonly ledger: LedgerService,
    private readonly bills: BillsService,
    private readonly payments: PaymentsService,
    private readonly adjustments: AdjustmentsService,
    private readonly audit: AuditService,
  ) {}

  async reverse(actor: Actor, reversal: NewReversal): Promise<LedgerEntry> {
    await once(actor, 'reversal', reversal, () => this.undo(actor, reversal));
    return found(await findEntry(actor.tx, {refId: reversal.refId, type: 'reversal'}));
  }

  async bounce(actor: Actor, bounce: Bounce): Promise<Payment> {
    const {id, reason, charge} = bounce;
    await once(actor, 'bounce', bounce, async chargeId => {
      const verdict = {reason, bounced: true};
      const {retailerId, reference, amount} = await this.payments.takeBack(actor, id, verdict);
      await this.audit.record(actor, 'reverse', 'payment', id, {amount, ...verdict});
      if (charge)
        await this.adjustments.postCharge(actor, chargeId, {
          retailerId,
          reference,
          reason,
          amount: charge,
        });
    });
    return this.payments.get(actor, id);
  }

  private async undo(actor: Actor, {refId, reason}: NewReversal): Promise<void> {
    await actor.tx.lock(`reversal ${refId}`);
    const entries = await findEntriesOf(actor.tx, [refId]);
    if (entries.some(({reversesId}) => reversesId)) throw new Refusal('already_reversed');
    const {id, type, retailerId, orderId, returnedValue, debit, credit} = found(entries);
    const audited = {amount: debit + credit, reason};

    if (type === 'bill') {
      await this.bills.reverse(actor, refId, reason);
      return this.audit.record(actor, 'reverse', type, refId, audited);
    }
    if (type === 'payment') {
      await this.payments.takeBack(actor, refId, {reason, bounced: false});
      return this.audit.record(actor, 'reverse', type, refId, audited);
    }
    if (orderId && returnedValue)
      await this.adjustments.countReturn(actor, {retailerId, orderId}, -returnedValue);
    await this.ledger.reverse(actor, [refId], reason);
    return this.audit.record(actor, 'reverse', 'ledger_entry', id, audited);
  }
}
