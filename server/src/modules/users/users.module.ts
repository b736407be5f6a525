import {Module} from '@nestjs/common';
import {AuditModule} from '../audit/audit.module.ts';
import {MediaModule} from '../media/media.module.ts';
import {ProfileController} from './profile.controller.ts';
import {ProfileService} from './profile.service.ts';
import {UsersController} from './users.controller.ts';
import {UsersService} from './users.service.ts';

@Module({
  imports: [AuditModule, MediaModule],
  controllers: [UsersController, ProfileController],
  providers: [UsersService, ProfileService],
  exports: [UsersService, ProfileService],
})
export class UsersModule {}
