import {
  commissionRateRoutes,
  type NewRate,
  type RateFilters,
  type RateKey,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {RatesService} from './rates.service.ts';

@Controller()
export class RatesController {
  constructor(private readonly rates: RatesService) {}

  @Serves(commissionRateRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: RateFilters) {
    return this.rates.list(actor, filters);
  }

  @Serves(commissionRateRoutes.set)
  @Allow('admin')
  set(@CurrentActor() actor: Actor, @Input() rate: NewRate) {
    return this.rates.set(actor, rate);
  }

  @Serves(commissionRateRoutes.withdraw)
  @Allow('admin')
  withdraw(@CurrentActor() actor: Actor, @Input() {salesmanId}: RateKey) {
    return this.rates.withdraw(actor, salesmanId);
  }
}
