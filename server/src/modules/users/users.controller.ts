import {
  type ById,
  type Decision,
  type NewUser,
  type Paging,
  type UserChanges,
  type UserFilters,
  userRoutes,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {OnboardingService} from './onboarding.service.ts';
import {UsersService} from './users.service.ts';

@Controller()
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly onboarding: OnboardingService,
  ) {}

  @Serves(userRoutes.list)
  @Allow('admin', 'salesman')
  list(@CurrentActor() actor: Actor, @Input() filters: UserFilters) {
    return this.users.list(actor, filters);
  }

  @Serves(userRoutes.get)
  @Allow('admin', 'salesman')
  get(@CurrentActor() actor: Actor, @Input() {id}: ById) {
    return this.users.get(actor, id);
  }

  @Serves(userRoutes.create)
  @Allow('admin', 'salesman')
  create(@CurrentActor() actor: Actor, @Input() user: NewUser) {
    return this.users.create(actor, user);
  }

  @Serves(userRoutes.update)
  @Allow('admin', 'salesman')
  update(@CurrentActor() actor: Actor, @Input() changes: UserChanges) {
    return actor.role === 'admin'
      ? this.users.update(actor, changes)
      : this.onboarding.correct(actor, changes);
  }

  @Serves(userRoutes.awaiting)
  @Allow('admin')
  awaiting(@CurrentActor() actor: Actor, @Input() paging: Paging) {
    return this.onboarding.awaiting(actor, paging);
  }

  @Serves(userRoutes.decide)
  @Allow('admin')
  decide(@CurrentActor() actor: Actor, @Input() decision: Decision) {
    return this.onboarding.decide(actor, decision);
  }
}
