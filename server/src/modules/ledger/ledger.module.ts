import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {CommissionModule} from '../commission/commission.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {PointsModule} from '../points/points.module.ts';
import {AccountsService} from './accounts.service.ts';
import {AdjustmentsService} from './adjustments.service.ts';
import {BillsController} from './bills.controller.ts';
import {BillsService} from './bills.service.ts';
import {LedgerController} from './ledger.controller.ts';
import {LedgerService} from './ledger.service.ts';
import {PaymentsController} from './payments.controller.ts';
import {PaymentsService} from './payments.service.ts';
import {ReversalsService} from './reversals.service.ts';

@Module({
  imports: [AuditModule, CommissionModule, MediaModule, NotificationsModule, PointsModule],
  controllers: [LedgerController, BillsController, PaymentsController],
  providers: [
    LedgerService,
    BillsService,
    PaymentsService,
    AccountsService,
    AdjustmentsService,
    ReversalsService,
  ],
  exports: [LedgerService, BillsService, PaymentsService],
})
export class LedgerModule {}
