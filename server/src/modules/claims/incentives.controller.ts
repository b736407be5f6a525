import {
  earningRoles,
  type IncentiveChanges,
  type IncentiveFilters,
  incentiveRoutes,
  type NewIncentive,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {IncentivesService} from './incentives.service.ts';

@Controller()
export class IncentivesController {
  constructor(private readonly incentives: IncentivesService) {}

  @Serves(incentiveRoutes.list)
  @Allow('admin', ...earningRoles)
  list(@CurrentActor() actor: Actor, @Input() filters: IncentiveFilters) {
    return this.incentives.list(actor, filters);
  }

  @Serves(incentiveRoutes.create)
  @Allow('admin')
  create(@CurrentActor() actor: Actor, @Input() incentive: NewIncentive) {
    return this.incentives.create(actor, incentive);
  }

  @Serves(incentiveRoutes.update)
  @Allow('admin')
  update(@CurrentActor() actor: Actor, @Input() changes: IncentiveChanges) {
    return this.incentives.update(actor, changes);
  }
}
