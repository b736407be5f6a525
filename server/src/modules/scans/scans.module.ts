import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {PointsModule} from '../points/points.module.ts';
import {BatchFilesService} from './batch-files.service.ts';
import {BatchesController} from './batches.controller.ts';
import {BatchesService} from './batches.service.ts';
import {CodeMakingService} from './code-making.service.ts';
import {CounterfeitsController} from './counterfeits.controller.ts';
import {CounterfeitsService} from './counterfeits.service.ts';
import {ScanningService} from './scanning.service.ts';
import {ScansController} from './scans.controller.ts';
import {ScansService} from './scans.service.ts';

@Module({
  imports: [AuditModule, NotificationsModule, PointsModule],
  controllers: [BatchesController, CounterfeitsController, ScansController],
  providers: [
    BatchesService,
    BatchFilesService,
    CodeMakingService,
    CounterfeitsService,
    ScanningService,
    ScansService,
  ],
  exports: [ScansService],
})
export class ScansModule {}
