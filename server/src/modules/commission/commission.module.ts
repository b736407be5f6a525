import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {CommissionController} from './commission.controller.ts';
import {CommissionService} from './commission.service.ts';
import {PayoutsService} from './payouts.service.ts';
import {RatesController} from './rates.controller.ts';
import {RatesService} from './rates.service.ts';
import {TargetsController} from './targets.controller.ts';
import {TargetsService} from './targets.service.ts';

@Module({
  imports: [AuditModule],
  controllers: [CommissionController, RatesController, TargetsController],
  providers: [CommissionService, PayoutsService, RatesService, TargetsService],
  exports: [CommissionService],
})
export class CommissionModule {}
