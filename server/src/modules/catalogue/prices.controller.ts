import {type NewPrice, type PriceFilters, type PriceKey, priceRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {PricesService} from './prices.service.ts';

@Controller()
export class PricesController {
  constructor(private readonly prices: PricesService) {}

  @Serves(priceRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: PriceFilters) {
    return this.prices.list(actor, filters);
  }

  @Serves(priceRoutes.set)
  @Allow('admin')
  set(@CurrentActor() actor: Actor, @Input() price: NewPrice) {
    return this.prices.set(actor, price);
  }

  @Serves(priceRoutes.withdraw)
  @Allow('admin')
  withdraw(@CurrentActor() actor: Actor, @Input() key: PriceKey) {
    return this.prices.withdraw(actor, key);
  }
}
