import {type ProfileChanges, profileRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {
  AllowAnyAccount,
  AllowEveryRole,
  CurrentActor,
  Input,
  Serves,
} from '../../platform/http/decorators.ts';
import {ProfileService} from './profile.service.ts';

@Controller()
export class ProfileController {
  constructor(private readonly profiles: ProfileService) {}

  @Serves(profileRoutes.get)
  @AllowAnyAccount()
  get(@CurrentActor() actor: Actor) {
    return this.profiles.get(actor);
  }

  @Serves(profileRoutes.update)
  @AllowEveryRole()
  update(@CurrentActor() actor: Actor, @Input() changes: ProfileChanges) {
    return this.profiles.update(actor, changes);
  }
}
