import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {CommissionModule} from '../commission/commission.module.ts';
import {LedgerModule} from '../ledger/ledger.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {PointsModule} from '../points/points.module.ts';
import {OrderPlacingService} from './order-placing.service.ts';
import {OrderStatusService} from './order-status.service.ts';
import {OrdersController} from './orders.controller.ts';
import {OrdersService} from './orders.service.ts';

@Module({
  imports: [AuditModule, CommissionModule, LedgerModule, NotificationsModule, PointsModule],
  controllers: [OrdersController],
  providers: [OrdersService, OrderPlacingService, OrderStatusService],
  exports: [OrdersService],
})
export class OrdersModule {}
