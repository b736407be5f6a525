import {type PushRegistration, pushRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {AllowEveryRole, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {RegistrationsService} from './registrations.service.ts';

@Controller()
export class RegistrationsController {
  constructor(private readonly registrations: RegistrationsService) {}

  @Serves(pushRoutes.status)
  @AllowEveryRole()
  status(@CurrentActor() actor: Actor) {
    return this.registrations.status(actor);
  }

  @Serves(pushRoutes.register)
  @AllowEveryRole()
  register(@CurrentActor() actor: Actor, @Input() {token}: PushRegistration) {
    return this.registrations.register(actor, token);
  }
}
