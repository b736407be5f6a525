import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {BillsController} from './bills.controller.ts';
import {BillsService} from './bills.service.ts';
import {LedgerController} from './ledger.controller.ts';
import {LedgerService} from './ledger.service.ts';
import {PaymentsController} from './payments.controller.ts';
import {PaymentsService} from './payments.service.ts';

@Module({
  imports: [AuditModule, MediaModule, NotificationsModule],
  controllers: [LedgerController, BillsController, PaymentsController],
  providers: [LedgerService, BillsService, PaymentsService],
  exports: [LedgerService, BillsService, PaymentsService],
})
export class LedgerModule {}
