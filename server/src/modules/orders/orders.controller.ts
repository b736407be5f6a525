import {
  type ById,
  type NewOrder,
  type OrderFilters,
  orderRoutes,
  type StatusChange,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {OrderPlacingService} from './order-placing.service.ts';
import {OrderStatusService} from './order-status.service.ts';
import {OrdersService} from './orders.service.ts';

@Controller()
export class OrdersController {
  constructor(
    private readonly orders: OrdersService,
    private readonly placing: OrderPlacingService,
    private readonly statuses: OrderStatusService,
  ) {}

  @Serves(orderRoutes.list)
  @Allow('admin', 'salesman', 'retailer')
  list(@CurrentActor() actor: Actor, @Input() filters: OrderFilters) {
    return this.orders.list(actor, filters);
  }

  @Serves(orderRoutes.get)
  @Allow('admin', 'salesman', 'retailer')
  get(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.orders.get(actor, id);
  }

  @Serves(orderRoutes.place)
  @Allow('admin', 'salesman', 'retailer')
  place(@CurrentActor() actor: Actor, @Input() order: NewOrder) {
    return this.placing.place(actor, order);
  }

  @Serves(orderRoutes.changeStatus)
  @Allow('admin', 'salesman', 'retailer')
  changeStatus(@CurrentActor() actor: Actor, @Input() change: StatusChange) {
    return this.statuses.change(actor, change);
  }
}
