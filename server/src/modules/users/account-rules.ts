import type {ErrorCode, Role, UserChanges} from '@brakeline/contract';
import type {Transaction} from '../../database/transaction.ts';
import type {Actor} from '../../platform/actor.ts';
import {found, Refusal} from '../../platform/refusal.ts';
import {findRegion} from '../catalogue/regions.queries.ts';
import {
  countOtherActiveAdmins,
  findTrading,
  findUser,
  lockUser,
  type UserRow,
} from './users.queries.ts';

export type AccountChanges = Omit<UserChanges, 'id'>;

const STANDING = ['role', 'status', 'regionId', 'assignedSalesmanId'] as const;

/** Admins change accounts one at a time, or two could suspend each other and leave none. */
export const lockAccounts = (tx: Transaction) => tx.lock('accounts');

export async function lockAccount({role, tx}: Actor, id: string): Promise<UserRow> {
  if (role === 'admin') await lockAccounts(tx);
  const user = found(await lockUser(tx, id));
  if (user.erasedAt) throw new Refusal('account_erased');
  return user;
}

/** The role that an account is to have, with whatever else about it is new. */
interface Placement {
  role: Role;
  newRegion?: {active: boolean};
  newSalesman?: Pick<UserRow, 'role' | 'status'>;
  /** Its role is changing, and `findTrading` names it. */
  leavesTrade?: boolean;
}

export function placementFault(placement: Placement): ErrorCode | undefined {
  const {role, newRegion, newSalesman, leavesTrade} = placement;
  if (leavesTrade) return 'role_in_use';
  if (newRegion && !newRegion.active) return 'region_inactive';
  if (!newSalesman) return undefined;
  const isSelling = newSalesman.role === 'salesman' && newSalesman.status === 'active';
  return role === 'retailer' && isSelling ? undefined : 'salesman_invalid';
}

export async function checkPlacement(
  tx: Transaction,
  account: {id?: string; role: Role},
  {role = account.role, regionId, assignedSalesmanId}: AccountChanges,
): Promise<void> {
  const changingRole = account.id && role !== account.role ? [account.id] : undefined;
  const fault = placementFault({
    role,
    newRegion: regionId ? found(await findRegion(tx, regionId)) : undefined,
    newSalesman: assignedSalesmanId
      ? found(await findUser(tx, {id: assignedSalesmanId}))
      : undefined,
    leavesTrade: changingRole && (await findTrading(tx, changingRole)).size > 0,
  });
  if (fault) throw new Refusal(fault);
}

export async function checkStanding(
  {id, tx}: Actor,
  user: UserRow,
  changes: AccountChanges,
): Promise<void> {
  const losesAdmin =
    user.role === 'admin' && user.status === 'active' && (changes.role || changes.status);
  if (losesAdmin && (await countOtherActiveAdmins(tx, user.id)) === 0)
    throw new Refusal('last_admin');
  if (user.id === id && STANDING.some(field => field in changes)) throw new Refusal('own_standing');
}
