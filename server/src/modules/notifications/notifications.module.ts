import {Module} from '@nestjs/common';
import {NotificationsService} from './notifications.service.ts';
import {PushService} from './push.service.ts';
import {RegistrationsController} from './registrations.controller.ts';
import {RegistrationsService} from './registrations.service.ts';

@Module({
  controllers: [RegistrationsController],
  providers: [NotificationsService, PushService, RegistrationsService],
  exports: [NotificationsService, PushService],
})
export class NotificationsModule {}
