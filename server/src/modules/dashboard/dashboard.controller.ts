import {type DashboardFilters, dashboardRoutes, type InRegion} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {DashboardService} from './dashboard.service.ts';
import {NeedsService} from './needs.service.ts';

@Controller()
export class DashboardController {
  constructor(
    private readonly dashboard: DashboardService,
    private readonly waiting: NeedsService,
  ) {}

  @Serves(dashboardRoutes.totals)
  @Allow('admin')
  totals(@CurrentActor() actor: Actor, @Input() filters: DashboardFilters) {
    return this.dashboard.totals(actor, filters);
  }

  @Serves(dashboardRoutes.topParts)
  @Allow('admin')
  topParts(@CurrentActor() actor: Actor, @Input() filters: DashboardFilters) {
    return this.dashboard.topParts(actor, filters);
  }

  @Serves(dashboardRoutes.topRetailers)
  @Allow('admin')
  topRetailers(@CurrentActor() actor: Actor, @Input() filters: DashboardFilters) {
    return this.dashboard.topRetailers(actor, filters);
  }

  @Serves(dashboardRoutes.needs)
  @Allow('admin')
  needs(@CurrentActor() actor: Actor, @Input() filters: InRegion) {
    return this.waiting.needs(actor, filters);
  }

  @Serves(dashboardRoutes.approvalCounts)
  @Allow('admin')
  approvalCounts(@CurrentActor() actor: Actor) {
    return this.waiting.approvalCounts(actor);
  }
}
