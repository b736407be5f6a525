import {
  type ActiveFilters,
  type NewRegion,
  type RegionChanges,
  regionRoutes,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {RegionsService} from './regions.service.ts';

@Controller()
export class RegionsController {
  constructor(private readonly regions: RegionsService) {}

  @Serves(regionRoutes.list)
  @Allow('admin', 'salesman')
  list(@CurrentActor() actor: Actor, @Input() filters: ActiveFilters) {
    return this.regions.list(actor, filters);
  }

  @Serves(regionRoutes.create)
  @Allow('admin')
  create(@CurrentActor() actor: Actor, @Input() region: NewRegion) {
    return this.regions.create(actor, region);
  }

  @Serves(regionRoutes.update)
  @Allow('admin')
  update(@CurrentActor() actor: Actor, @Input() changes: RegionChanges) {
    return this.regions.update(actor, changes);
  }
}
