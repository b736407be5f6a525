import {
  type CollectionFilters,
  collectionRoutes,
  type DuesFilters,
  type FollowUpFilters,
  followUpRoutes,
  type NewFollowUp,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {CollectionsService} from './collections.service.ts';

@Controller()
export class CollectionsController {
  constructor(private readonly collections: CollectionsService) {}

  @Serves(collectionRoutes.list)
  @Allow('salesman')
  list(@CurrentActor() actor: Actor, @Input() filters: CollectionFilters) {
    return this.collections.list(actor, filters);
  }

  @Serves(collectionRoutes.dues)
  @Allow('admin')
  dues(@CurrentActor() actor: Actor, @Input() filters: DuesFilters) {
    return this.collections.dues(actor, filters);
  }

  @Serves(followUpRoutes.list)
  @Allow('admin', 'salesman')
  notes(@CurrentActor() actor: Actor, @Input() filters: FollowUpFilters) {
    return this.collections.notes(actor, filters);
  }

  @Serves(followUpRoutes.add)
  @Allow('salesman')
  addNote(@CurrentActor() actor: Actor, @Input() note: NewFollowUp) {
    return this.collections.addNote(actor, note);
  }
}
