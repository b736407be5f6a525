import {
  type ById,
  type CommissionFilters,
  commissionRoutes,
  type Payout,
  type UnpaidFilters,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {PayoutsService} from './payouts.service.ts';

@Controller()
export class CommissionController {
  constructor(private readonly payouts: PayoutsService) {}

  @Serves(commissionRoutes.list)
  @Allow('admin', 'salesman')
  list(@CurrentActor() actor: Actor, @Input() filters: CommissionFilters) {
    return this.payouts.list(actor, filters);
  }

  @Serves(commissionRoutes.unpaid)
  @Allow('admin')
  unpaid(@CurrentActor() actor: Actor, @Input() filters: UnpaidFilters) {
    return this.payouts.unpaid(actor, filters);
  }

  @Serves(commissionRoutes.markPaid)
  @Allow('admin')
  markPaid(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.payouts.markPaid(actor, id);
  }

  @Serves(commissionRoutes.markAllPaid)
  @Allow('admin')
  markAllPaid(@CurrentActor() actor: Actor, @Input() payout: Payout) {
    return this.payouts.markAllPaid(actor, payout);
  }
}
