import {type LinkRequest, systemRoutes} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {
  AllowEveryRole,
  CurrentActor,
  Input,
  Public,
  Serves,
} from '../../platform/http/decorators.ts';
import {OpenApiService} from './open-api.service.ts';
import {SystemService} from './system.service.ts';

@Controller()
export class SystemController {
  constructor(
    private readonly system: SystemService,
    private readonly openApi: OpenApiService,
  ) {}

  @Serves(systemRoutes.health)
  @Public()
  health() {
    return this.system.health();
  }

  @Serves(systemRoutes.openApi)
  @Public()
  document() {
    return this.openApi.document();
  }

  @Serves(systemRoutes.link)
  @AllowEveryRole()
  link(@CurrentActor() actor: Actor, @Input() request: LinkRequest) {
    return this.system.link(actor, request);
  }
}
