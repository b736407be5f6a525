import {
  type ById,
  type DeletionFilters,
  deletionRoutes,
  type NewDeletionRequest,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {
  Allow,
  AllowAnyAccount,
  CurrentActor,
  Input,
  Serves,
} from '../../platform/http/decorators.ts';
import {DeletionsService} from './deletions.service.ts';

@Controller()
export class DeletionsController {
  constructor(private readonly deletions: DeletionsService) {}

  @Serves(deletionRoutes.request)
  @AllowAnyAccount()
  request(@CurrentActor() actor: Actor, @Input() request: NewDeletionRequest) {
    return this.deletions.request(actor, request);
  }

  @Serves(deletionRoutes.list)
  @Allow('admin')
  list(@CurrentActor() actor: Actor, @Input() filters: DeletionFilters) {
    return this.deletions.list(actor, filters);
  }

  @Serves(deletionRoutes.complete)
  @Allow('admin')
  complete(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.deletions.complete(actor, id);
  }
}
