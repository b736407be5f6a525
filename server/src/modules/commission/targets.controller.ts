import {
  type NewTarget,
  type TargetFilters,
  type TargetKey,
  targetRoutes,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {TargetsService} from './targets.service.ts';

@Controller()
export class TargetsController {
  constructor(private readonly targets: TargetsService) {}

  @Serves(targetRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: TargetFilters) {
    return this.targets.list(actor, filters);
  }

  @Serves(targetRoutes.set)
  @Allow('admin')
  set(@CurrentActor() actor: Actor, @Input() target: NewTarget) {
    return this.targets.set(actor, target);
  }

  @Serves(targetRoutes.withdraw)
  @Allow('admin')
  withdraw(@CurrentActor() actor: Actor, @Input() key: TargetKey) {
    return this.targets.withdraw(actor, key);
  }

  @Serves(targetRoutes.performance)
  @Allow('salesman')
  performance(@CurrentActor() actor: Actor) {
    return this.targets.performance(actor);
  }
}
