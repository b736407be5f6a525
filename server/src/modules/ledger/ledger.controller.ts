import {type LedgerFilters, ledgerRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {LedgerService} from './ledger.service.ts';

@Controller()
export class LedgerController {
  constructor(private readonly ledger: LedgerService) {}

  @Serves(ledgerRoutes.list)
  @Allow('admin', 'salesman', 'retailer')
  list(@CurrentActor() actor: Actor, @Input() filters: LedgerFilters) {
    return this.ledger.list(actor, filters);
  }
}
