import {Module} from '@nestjs/common';
import {DashboardController} from './dashboard.controller.ts';
import {DashboardService} from './dashboard.service.ts';
import {NeedsService} from './needs.service.ts';
import {SummariesService} from './summaries.service.ts';

@Module({
  controllers: [DashboardController],
  providers: [DashboardService, NeedsService, SummariesService],
})
export class DashboardModule {}
