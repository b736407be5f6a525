import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {BroadcastsController} from './broadcasts.controller.ts';
import {BroadcastsService} from './broadcasts.service.ts';
import {CampaignsController} from './campaigns.controller.ts';
import {CampaignsService} from './campaigns.service.ts';
import {NewsController} from './news.controller.ts';
import {NewsService} from './news.service.ts';

@Module({
  imports: [AuditModule, MediaModule, NotificationsModule],
  controllers: [BroadcastsController, CampaignsController, NewsController],
  providers: [BroadcastsService, CampaignsService, NewsService],
})
export class NewsModule {}
