import {
  type NewUser,
  phone,
  type Role,
  type User,
  type UserChanges,
  type UserFilters,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {changedFields} from '../../platform/changed-fields.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {NotificationsService} from '../notifications/notifications.service.ts';
import {
  type AccountChanges,
  checkPlacement,
  checkStanding,
  lockAccount,
  lockAccounts,
} from './account-rules.ts';
import {
  endSignIns,
  findEmails,
  findUser,
  insertUser,
  listUsers,
  updateUser,
  upsertUsers,
  type UserRow,
} from './users.queries.ts';

export type UserDetails = {role: Exclude<Role, 'admin'>} & Pick<
  UserRow,
  | 'id'
  | 'name'
  | 'phone'
  | 'email'
  | 'regionId'
  | 'assignedSalesmanId'
  | 'shopName'
  | 'address'
  | 'taxId'
>;

function onboardedBy(salesman: Actor, {role, email, assignedSalesmanId}: NewUser) {
  if (role !== 'retailer' || email || (assignedSalesmanId ?? salesman.id) !== salesman.id) {
    throw new Refusal('admin_only_change');
  }
  return {status: 'pending', assignedSalesmanId: salesman.id} as const;
}

const activeFrom = (approvedAt: string) =>
  ({status: 'active', statusReason: null, approvedAt}) as const;

@Injectable()
export class UsersService {
  constructor(
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly notifications: NotificationsService,
  ) {}

  list({tx}: Actor, {q, ...filters}: UserFilters) {
    return listUsers(tx, {...filters, q: phone.safeParse(q).data ?? q});
  }

  async get({tx}: Actor, id: string): Promise<User> {
    return found(await findUser(tx, {id}));
  }

  async create(actor: Actor, input: NewUser): Promise<User> {
    const userId = await once(actor, 'user', input, async id => {
      const {clientId, ...user} = input;
      const createdAt = this.clock.now();
      const standing = actor.role === 'admin' ? activeFrom(createdAt) : onboardedBy(actor, input);
      await checkPlacement(actor.tx, user, user);
      await insertUser(actor.tx, {...user, ...standing, id, createdBy: actor.id, createdAt});
      await this.audit.record(actor, 'create', 'user', id, user);
    });
    return this.get(actor, userId);
  }

  async update(admin: Actor, {id, ...asked}: UserChanges): Promise<User> {
    const user = await lockAccount(admin, id);
    const changes = changedFields(user, asked);
    if (Object.keys(changes).length > 0) {
      await this.change(admin, user, changes);
      await this.audit.record(admin, 'update', 'user', id, changes);
    }
    return this.get(admin, id);
  }

  /** Changes an account that `lockAccount` gave. The caller writes the audit row. */
  async change(
    admin: Actor,
    user: UserRow,
    changes: AccountChanges & {statusReason?: string | null},
  ): Promise<void> {
    const {id, approvedAt} = user;
    const {role, status, assignedSalesmanId = user.assignedSalesmanId} = changes;
    await checkStanding(admin, user, changes);
    await checkPlacement(admin.tx, user, changes);
    // Or whoever signed in with a mistyped or lost number or address would keep the account.
    const replacesContact = changes.phone || (user.email && changes.email !== undefined);
    if (replacesContact && id !== admin.id) await endSignIns(admin.tx, id);
    await updateUser(admin.tx, id, {
      ...(role && {assignedSalesmanId: null}),
      ...(status && {statusReason: null}),
      ...changes,
      ...(status === 'active' && activeFrom(approvedAt ?? this.clock.now())),
    });
    if (approvedAt || !status || status === 'pending') return;
    await this.notifications.notify(admin, {
      kind: status === 'active' ? 'account_approved' : 'account_rejected',
      recordId: id,
      subjectId: id,
      to: [assignedSalesmanId],
    });
  }

  /**
   * Creates or changes many users at once, by id. New ones are active, and known ones keep their
   * status and phone. The caller checks each row's `placementFault` and writes the audit row.
   */
  async saveMany({id: createdBy, tx}: Actor, users: UserDetails[]): Promise<void> {
    const createdAt = this.clock.now();
    const rows = users.map(user => ({...user, ...activeFrom(createdAt), createdBy, createdAt}));
    // A new salesman must be stored before the retailers who name him.
    rows.sort((one, other) => Number(other.role === 'salesman') - Number(one.role === 'salesman'));
    await lockAccounts(tx);
    const before = await findEmails(
      tx,
      users.map(({id}) => id),
    );
    await upsertUsers(tx, rows);
    const emailOf = new Map(users.map(({id, email}) => [id, email]));
    for (const {id, email} of before)
      if (email && email !== emailOf.get(id)) await endSignIns(tx, id);
  }
}
