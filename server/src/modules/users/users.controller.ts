import {
  type ById,
  type NewUser,
  type UserChanges,
  type UserFilters,
  userRoutes,
} from '@brakeline/contract';
import {Controller} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Allow, CurrentActor, Input, Serves} from '../../platform/http/decorators.ts';
import {UsersService} from './users.service.ts';

@Controller()
export class UsersController {
  constructor(private readonly users: UsersService) {}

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
  @Allow('admin')
  update(@CurrentActor() actor: Actor, @Input() changes: UserChanges) {
    return this.users.update(actor, changes);
  }
}
