import {type Audience, broadcastRoutes, type NewBroadcast, type Paging} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {
  Allow,
  AllowEveryRole,
  CurrentActor,
  Input,
  Serves,
} from '../../platform/http/decorators.ts';
import {BroadcastsService} from './broadcasts.service.ts';

@Controller()
export class BroadcastsController {
  constructor(private readonly broadcasts: BroadcastsService) {}

  @Serves(broadcastRoutes.list)
  @AllowEveryRole()
  list(@CurrentActor() actor: Actor, @Input() paging: Paging) {
    return this.broadcasts.list(actor, paging);
  }

  @Serves(broadcastRoutes.audience)
  @Allow('admin')
  audience(@CurrentActor() actor: Actor, @Input() audience: Audience) {
    return this.broadcasts.sizeOf(actor, audience);
  }

  @Serves(broadcastRoutes.send)
  @Allow('admin')
  send(@CurrentActor() actor: Actor, @Input() broadcast: NewBroadcast) {
    return this.broadcasts.send(actor, broadcast);
  }
}
