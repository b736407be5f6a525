import {authRoutes, type CodeEntry, type CodeRequest, type HeldToken} from '@brakeline/contract';
import {Controller, Ip} from '@nestjs/common';
import {Input, Public, Serves} from '../../platform/http/decorators.ts';
import {SessionsService} from './sessions.service.ts';
import {SignInService} from './sign-in.service.ts';

@Controller()
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Serves(authRoutes.requestCode)
  @Public()
  requestCode(@Input() request: CodeRequest, @Ip() address: string) {
    return this.signIn.requestCode(request, address);
  }

  @Serves(authRoutes.verifyCode)
  @Public()
  verifyCode(@Input() entry: CodeEntry, @Ip() address: string) {
    return this.signIn.verifyCode(entry, address);
  }

  @Serves(authRoutes.refresh)
  @Public()
  refresh(@Input() {refreshToken}: HeldToken) {
    return this.sessions.refresh(refreshToken);
  }

  @Serves(authRoutes.signOut)
  @Public()
  signOut(@Input() {refreshToken}: HeldToken) {
    return this.sessions.end(refreshToken);
  }
}
