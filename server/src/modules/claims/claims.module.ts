import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {PointsModule} from '../points/points.module.ts';
import {ClaimDecisionsService} from './claim-decisions.service.ts';
import {ClaimsController} from './claims.controller.ts';
import {ClaimsService} from './claims.service.ts';
import {IncentivesController} from './incentives.controller.ts';
import {IncentivesService} from './incentives.service.ts';
import {RedemptionsService} from './redemptions.service.ts';

@Module({
  imports: [AuditModule, MediaModule, NotificationsModule, PointsModule],
  controllers: [ClaimsController, IncentivesController],
  providers: [ClaimsService, ClaimDecisionsService, IncentivesService, RedemptionsService],
})
export class ClaimsModule {}
