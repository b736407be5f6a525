import {counterfeitRoutes, type WatchFilters} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {CounterfeitsService} from './counterfeits.service.ts';

@Controller()
export class CounterfeitsController {
  constructor(private readonly counterfeits: CounterfeitsService) {}

  @Serves(counterfeitRoutes.codes)
  @Allow('admin')
  codes(@CurrentActor() actor: Actor, @Input() filters: WatchFilters) {
    return this.counterfeits.codes(actor, filters);
  }

  @Serves(counterfeitRoutes.regions)
  @Allow('admin')
  regions(@CurrentActor() actor: Actor, @Input() filters: WatchFilters) {
    return this.counterfeits.regions(actor, filters);
  }

  @Serves(counterfeitRoutes.batches)
  @Allow('admin')
  batches(@CurrentActor() actor: Actor, @Input() filters: WatchFilters) {
    return this.counterfeits.batches(actor, filters);
  }
}
