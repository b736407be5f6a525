import {
  type LedgerFilters,
  ledgerRoutes,
  type NewCharge,
  type NewCreditNote,
  type NewReversal,
  type OpenItemFilters,
  type StatementRequest,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor, Caller} from '../../platform/actor.ts';
import {Allow, CurrentActor, CurrentCaller, Input, Serves} from '../../platform/http/decorators.ts';
import {AccountsService} from './accounts.service.ts';
import {AdjustmentsService} from './adjustments.service.ts';
import {ReversalsService} from './reversals.service.ts';

@Controller()
export class LedgerController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly adjustments: AdjustmentsService,
    private readonly reversals: ReversalsService,
  ) {}

  @Serves(ledgerRoutes.list)
  @Allow('admin', 'salesman', 'retailer')
  list(@CurrentActor() actor: Actor, @Input() filters: LedgerFilters) {
    return this.accounts.ledger(actor, filters);
  }

  @Serves(ledgerRoutes.openItems)
  @Allow('admin', 'salesman', 'retailer')
  openItems(@CurrentActor() actor: Actor, @Input() filters: OpenItemFilters) {
    return this.accounts.openItems(actor, filters);
  }

  @Serves(ledgerRoutes.statement)
  @Allow('admin', 'salesman', 'retailer')
  statement(@CurrentCaller() caller: Caller, @Input() request: StatementRequest) {
    return this.accounts.statement(caller, request);
  }

  @Serves(ledgerRoutes.addCreditNote)
  @Allow('admin')
  addCreditNote(@CurrentActor() actor: Actor, @Input() note: NewCreditNote) {
    return this.adjustments.addCreditNote(actor, note);
  }

  @Serves(ledgerRoutes.addCharge)
  @Allow('admin')
  addCharge(@CurrentActor() actor: Actor, @Input() charge: NewCharge) {
    return this.adjustments.addCharge(actor, charge);
  }

  @Serves(ledgerRoutes.reverse)
  @Allow('admin')
  reverse(@CurrentActor() actor: Actor, @Input() reversal: NewReversal) {
    return this.reversals.reverse(actor, reversal);
  }
}
