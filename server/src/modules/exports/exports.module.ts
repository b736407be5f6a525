import {Module} from '@nestjs/common';
import {OrdersModule} from '../orders/orders.module.ts';
import {ScansModule} from '../scans/scans.module.ts';
import {ExportsController} from './exports.controller.ts';
import {ExportsService} from './exports.service.ts';

@Module({
  imports: [OrdersModule, ScansModule],
  controllers: [ExportsController],
  providers: [ExportsService],
})
export class ExportsModule {}
