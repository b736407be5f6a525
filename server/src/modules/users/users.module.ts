import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {NotificationsModule} from '../notifications/notifications.module.ts';
import {OnboardingService} from './onboarding.service.ts';
import {ProfileController} from './profile.controller.ts';
import {ProfileService} from './profile.service.ts';
import {RetailersController} from './retailers.controller.ts';
import {RetailersService} from './retailers.service.ts';
import {UsersController} from './users.controller.ts';
import {UsersService} from './users.service.ts';

@Module({
  imports: [AuditModule, MediaModule, NotificationsModule],
  controllers: [UsersController, RetailersController, ProfileController],
  providers: [UsersService, OnboardingService, RetailersService, ProfileService],
  exports: [UsersService, ProfileService],
})
export class UsersModule {}
