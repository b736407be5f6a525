import {
  type ActiveFilters,
  type CommissionFilters,
  type DuesFilters,
  exportRoutes,
  type OrderFilters,
  type PaymentFilters,
  type ScanFilters,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Caller} from '../../platform/actor.ts';
import {Allow, CurrentCaller, Input, Serves} from '../../platform/http/decorators.ts';
import {ExportsService} from './exports.service.ts';

@Controller()
export class ExportsController {
  constructor(private readonly workbooks: ExportsService) {}

  @Serves(exportRoutes.catalogue)
  @Allow('admin')
  catalogue(@CurrentCaller() caller: Caller, @Input() filters: ActiveFilters) {
    return this.workbooks.catalogue(caller, filters);
  }

  @Serves(exportRoutes.orders)
  @Allow('admin')
  orders(@CurrentCaller() caller: Caller, @Input() filters: OrderFilters) {
    return this.workbooks.orders(caller, filters);
  }

  @Serves(exportRoutes.payments)
  @Allow('admin')
  payments(@CurrentCaller() caller: Caller, @Input() filters: PaymentFilters) {
    return this.workbooks.payments(caller, filters);
  }

  @Serves(exportRoutes.ageing)
  @Allow('admin')
  ageing(@CurrentCaller() caller: Caller, @Input() filters: DuesFilters) {
    return this.workbooks.ageing(caller, filters);
  }

  @Serves(exportRoutes.commission)
  @Allow('admin')
  commission(@CurrentCaller() caller: Caller, @Input() filters: CommissionFilters) {
    return this.workbooks.commission(caller, filters);
  }

  @Serves(exportRoutes.scans)
  @Allow('admin')
  scans(@CurrentCaller() caller: Caller, @Input() filters: ScanFilters) {
    return this.workbooks.scans(caller, filters);
  }
}
