import {type NewBill, billRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {BillsService} from './bills.service.ts';

@Controller()
export class BillsController {
  constructor(private readonly bills: BillsService) {}

  @Serves(billRoutes.attach)
  @Allow('admin')
  attach(@CurrentActor() actor: Actor, @Input() bill: NewBill) {
    return this.bills.attach(actor, bill);
  }
}
