import {type RetailerFilters, type RetailerMove, retailerRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {RetailersService} from './retailers.service.ts';

@Controller()
export class RetailersController {
  constructor(private readonly retailers: RetailersService) {}

  @Serves(retailerRoutes.list)
  @Allow('admin', 'salesman')
  list(@CurrentActor() actor: Actor, @Input() filters: RetailerFilters) {
    return this.retailers.list(actor, filters);
  }

  @Serves(retailerRoutes.move)
  @Allow('admin')
  move(@CurrentActor() actor: Actor, @Input() move: RetailerMove) {
    return this.retailers.move(actor, move);
  }
}
