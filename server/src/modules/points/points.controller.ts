import {
  earningRoles,
  type PointsAdjustment,
  type PointsHistoryFilters,
  type PointsHolder,
  pointsRoutes,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {PointsAccountsService} from './points-accounts.service.ts';

@Controller()
export class PointsController {
  constructor(private readonly accounts: PointsAccountsService) {}

  @Serves(pointsRoutes.account)
  @Allow('admin', ...earningRoles)
  account(@CurrentActor() actor: Actor, @Input() {userId}: PointsHolder) {
    return this.accounts.get(actor, userId);
  }

  @Serves(pointsRoutes.history)
  @Allow('admin', ...earningRoles)
  history(@CurrentActor() actor: Actor, @Input() filters: PointsHistoryFilters) {
    return this.accounts.history(actor, filters);
  }

  @Serves(pointsRoutes.adjust)
  @Allow('admin')
  adjust(@CurrentActor() actor: Actor, @Input() adjustment: PointsAdjustment) {
    return this.accounts.adjust(actor, adjustment);
  }
}
