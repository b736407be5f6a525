import type {NewUser, User, UserChanges, UserFilters} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {changedFields} from '../../platform/changed-fields.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {findRegion} from '../catalogue/regions.queries.ts';
import {
  countOtherActiveAdmins,
  findUser,
  hasTrade,
  insertUser,
  listUsers,
  lockUser,
  updateUser,
  type UserRow,
} from './users.queries.ts';

type Changes = Omit<UserChanges, 'id'>;

const STANDING = ['role', 'status', 'regionId', 'assignedSalesmanId'] as const;

@Injectable()
export class UsersService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
  ) {}

  list({tx}: Actor, filters: UserFilters) {
    return listUsers(tx, filters);
  }

  async get({tx}: Actor, id: string): Promise<User> {
    return found(await findUser(tx, {id}));
  }

  async create(actor: Actor, input: NewUser): Promise<User> {
    const userId = await once(actor, 'user', input, async id => {
      const {clientId, ...user} = input;
      const createdAt = this.clock.now();
      const standing =
        actor.role === 'admin'
          ? {status: 'active' as const, approvedAt: createdAt}
          : this.onboardedBy(actor, input);
      await this.checkPlacement(actor, user);
      await insertUser(actor.tx, {...user, ...standing, id, createdBy: actor.id, createdAt});
      await this.audit.record(actor, 'create', 'user', id, user);
    });
    return this.get(actor, userId);
  }

  async update(actor: Actor, {id, ...asked}: UserChanges): Promise<User> {
    // One at a time, or two admins could suspend each other and leave none.
    await actor.tx.lock('accounts');
    const user = found((await lockUser(actor.tx, id)).filter(({erasedAt}) => !erasedAt));
    const changes = changedFields(user, asked);
    await this.checkStanding(actor, user, changes);
    await this.checkPlacement(actor, changes);
    await updateUser(actor.tx, id, {
      ...(changes.role && {assignedSalesmanId: null}),
      ...(changes.status === 'active' && {
        statusReason: null,
        approvedAt: user.approvedAt ?? this.clock.now(),
      }),
      ...changes,
    });
    await this.audit.record(actor, 'update', 'user', id, changes);
    return this.get(actor, id);
  }

  private onboardedBy(salesman: Actor, {role, email, assignedSalesmanId}: NewUser) {
    if (role !== 'retailer' || email || (assignedSalesmanId ?? salesman.id) !== salesman.id) {
      throw new Refusal('admin_only_change');
    }
    return {status: 'pending' as const, assignedSalesmanId: salesman.id};
  }

  private async checkStanding({id, tx}: Actor, user: UserRow, changes: Changes): Promise<void> {
    if (user.id === id && STANDING.some(field => field in changes))
      throw new Refusal('own_standing');
    const losesAdmin =
      user.role === 'admin' && user.status === 'active' && (changes.role || changes.status);
    if (losesAdmin && (await countOtherActiveAdmins(tx, user.id)) === 0)
      throw new Refusal('last_admin');
    if (changes.role && (await hasTrade(tx, user.id))) throw new Refusal('role_in_use');
  }

  private async checkPlacement(
    {tx}: Actor,
    {regionId, assignedSalesmanId}: Changes,
  ): Promise<void> {
    if (regionId && !found(await findRegion(tx, regionId)).active)
      throw new Refusal('region_inactive');
    if (!assignedSalesmanId) return;
    const [salesman] = await findUser(tx, {id: assignedSalesmanId});
    if (salesman?.role !== 'salesman' || salesman.status !== 'active')
      throw new Refusal('salesman_invalid');
  }
}
