import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {PointsAccountsService} from './points-accounts.service.ts';
import {PointsController} from './points.controller.ts';
import {PointsService} from './points.service.ts';
import {RewardRulesController} from './reward-rules.controller.ts';
import {RewardRulesService} from './reward-rules.service.ts';

@Module({
  imports: [AuditModule],
  controllers: [PointsController, RewardRulesController],
  providers: [PointsService, PointsAccountsService, RewardRulesService],
  exports: [PointsService],
})
export class PointsModule {}
