import {
  type Bounce,
  type ById,
  type Decision,
  type NewPayment,
  type Paging,
  type PaymentFilters,
  paymentRoutes,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {PaymentsService} from './payments.service.ts';
import {ReversalsService} from './reversals.service.ts';

@Controller()
export class PaymentsController {
  constructor(
    private readonly payments: PaymentsService,
    private readonly reversals: ReversalsService,
  ) {}

  @Serves(paymentRoutes.list)
  @Allow('admin', 'salesman', 'retailer')
  list(@CurrentActor() actor: Actor, @Input() filters: PaymentFilters) {
    return this.payments.list(actor, filters);
  }

  @Serves(paymentRoutes.get)
  @Allow('admin', 'salesman', 'retailer')
  get(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.payments.get(actor, id);
  }

  @Serves(paymentRoutes.record)
  @Allow('admin', 'salesman', 'retailer')
  record(@CurrentActor() actor: Actor, @Input() payment: NewPayment) {
    return this.payments.record(actor, payment);
  }

  @Serves(paymentRoutes.awaiting)
  @Allow('admin')
  awaiting(@CurrentActor() actor: Actor, @Input() paging: Paging) {
    return this.payments.awaiting(actor, paging);
  }

  @Serves(paymentRoutes.decide)
  @Allow('admin')
  decide(@CurrentActor() actor: Actor, @Input() decision: Decision) {
    return this.payments.decide(actor, decision);
  }

  @Serves(paymentRoutes.bounce)
  @Allow('admin')
  bounce(@CurrentActor() actor: Actor, @Input() bounce: Bounce) {
    return this.reversals.bounce(actor, bounce);
  }
}
