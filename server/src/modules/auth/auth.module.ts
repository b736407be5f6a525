import {Module} from '@nestjs/common';
import {UsersModule} from '../users/users.module.ts';
import {AuthController} from './auth.controller.ts';
import {CodeDelivery} from './code-delivery.ts';
import {SessionsService} from './sessions.service.ts';
import {SignInLimits} from './sign-in-limits.ts';
import {SignInService} from './sign-in.service.ts';

@Module({
  imports: [UsersModule],
  controllers: [AuthController],
  providers: [SignInService, SessionsService, SignInLimits, CodeDelivery],
})
export class AuthModule {}
