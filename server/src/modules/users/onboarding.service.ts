import type {Decision, Paging, User, UserChanges} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {changedFields} from '../../platform/changed-fields.ts';
import {Refusal} from '../../platform/refusal.ts';
import {AuditService} from '../audit/audit.service.ts';
import {type AccountChanges, checkPlacement, checkStanding, lockAccount} from './account-rules.ts';
import {endSignIns, listApplicants, updateUser, type UserRow} from './users.queries.ts';
import {UsersService} from './users.service.ts';

const CONTACT_DETAILS = ['name', 'shopName', 'address'];
const APPLICATION = [...CONTACT_DETAILS, 'phone', 'regionId', 'taxId', 'status'];

function isOpenToSalesman({approvedAt}: UserRow, changes: AccountChanges): boolean {
  const open = approvedAt ? CONTACT_DETAILS : APPLICATION;
  const {status = 'pending'} = changes;
  return status === 'pending' && Object.keys(changes).every(field => open.includes(field));
}

@Injectable()
export class OnboardingService {
  constructor(
    private readonly users: UsersService,
    private readonly audit: AuditService,
  ) {}

  awaiting({tx}: Actor, paging: Paging) {
    return listApplicants(tx, paging);
  }

  async decide(admin: Actor, {id, decision, reason}: Decision): Promise<User> {
    const user = await lockAccount(admin, id);
    if (user.status !== 'pending') throw new Refusal('already_decided');
    const status = decision === 'approve' ? 'active' : 'suspended';
    await this.users.change(admin, user, {status, statusReason: reason});
    await this.audit.record(admin, decision, 'user', id, {status, reason});
    return this.users.get(admin, id);
  }

  /** A salesman's change to his retailer. One that was never approved goes back to the admins. */
  async correct(salesman: Actor, {id, ...asked}: UserChanges): Promise<User> {
    const {tx} = salesman;
    const user = await lockAccount(salesman, id);
    const changes = changedFields(user, asked);
    await checkStanding(salesman, user, changes);
    if (user.role !== 'retailer' || !isOpenToSalesman(user, changes))
      throw new Refusal('admin_only_change');
    await checkPlacement(tx, user, changes);

    const {phone, regionId, status, ...details} = changes;
    await updateUser(tx, id, details);
    // Or whoever signed in with the first number would hold the account once it is approved.
    if (phone) await endSignIns(tx, id);
    if (!user.approvedAt) {
      await tx.asSystem(() =>
        updateUser(tx, id, {phone, regionId, status: 'pending', statusReason: null}),
      );
    }
    return this.users.get(salesman, id);
  }
}
