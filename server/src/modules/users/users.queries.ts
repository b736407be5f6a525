import type {ById, Paging, UserFilters} from '@brakeline/contract';
import {and, eq, getTableColumns, isNull, ne, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {equals, isAnyOf, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {
  deletionRequests,
  ledgerEntries,
  orders,
  payments,
  regions,
  sessions,
  signInCodes,
  users,
} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {hasChanges, insertInto, insertMany} from '../../database/writes.ts';
import {activeSalesmanId} from '../trade/retailer.queries.ts';

export type UserRow = typeof users.$inferSelect;
export type NewUserRow = typeof users.$inferInsert;

export const salesmen = alias(users, 'salesmen');
export const ownSalesman = eq(salesmen.id, users.assignedSalesmanId);
export const ownRegion = eq(regions.id, users.regionId);

const {searchKey, ...ownColumns} = getTableColumns(users);
const profileColumns = {...ownColumns, regionName: regions.name};
export const userColumns = {...profileColumns, assignedSalesmanName: salesmen.name};
export const byName = {displayName: users.displayName, id: users.id};

const selectUsers = (db: Db) =>
  db
    .select(userColumns)
    .from(users)
    .leftJoin(regions, ownRegion)
    .leftJoin(salesmen, ownSalesman)
    .$dynamic();

export const listUsers = paged({
  select: selectUsers,
  where: (filters: Slots<UserFilters>) => [
    matches(searchKey, filters.q),
    equals(users.role, filters.role),
    equals(users.status, filters.status),
    equals(users.regionId, filters.regionId),
    equals(users.assignedSalesmanId, filters.assignedSalesmanId),
  ],
  orderBy: byName,
});

const sameTaxIdAs = sql<string[]>`array(
  select other.display_name from ${users} other
  where other.tax_id = ${users.taxId} and other.id <> ${users.id} order by other.created_at limit 3)`;

export const listApplicants = paged({
  select: db =>
    db
      .select({...userColumns, sameTaxIdAs})
      .from(users)
      .leftJoin(regions, ownRegion)
      .leftJoin(salesmen, ownSalesman)
      .$dynamic(),
  where: (_paging: Slots<Paging>) => [eq(users.status, 'pending')],
  orderBy: {createdAt: users.createdAt, id: users.id},
});

export const findUser = prepared((db, {id}: Slots<ById>) =>
  selectUsers(db).where(eq(users.id, id)),
);

export const findProfile = prepared((db, {id}: Slots<ById>) =>
  db
    .select({...profileColumns, activeSalesmanId, deletionRequestedAt: deletionRequests.createdAt})
    .from(users)
    .leftJoin(regions, ownRegion)
    .leftJoin(deletionRequests, eq(deletionRequests.userId, users.id))
    .where(eq(users.id, id)),
);

/** As strong as a change of phone needs. Strengthening it later could deadlock with a posting. */
export const lockUser = ({db}: Transaction, id: string) =>
  db.select().from(users).where(eq(users.id, id)).for('update');

export const insertUser = insertInto(users);

export const upsertUsers = (tx: Transaction, rows: NewUserRow[]) =>
  insertMany(
    tx,
    users,
    rows,
    sql`on conflict (id) do update
    set role = excluded.role, name = excluded.name, email = excluded.email,
      region_id = excluded.region_id, assigned_salesman_id = excluded.assigned_salesman_id,
      shop_name = excluded.shop_name, address = excluded.address, tax_id = excluded.tax_id
    where users.role <> 'admin' and users.erased_at is null`,
  );

/** Leaves an erased account alone, so that a change already under way cannot bring a name back. */
export async function updateUser({db}: Transaction, id: string, changes: Partial<NewUserRow>) {
  if (!hasChanges(changes)) return;
  await db
    .update(users)
    .set(changes)
    .where(and(eq(users.id, id), isNull(users.erasedAt)));
}

export const findEmails = ({db}: Transaction, ids: string[]) =>
  db.select({id: users.id, email: users.email}).from(users).where(isAnyOf(users.id, ids));

export const endSignIns = (tx: Transaction, userId: string) =>
  tx.asSystem(async () => {
    // Codes first: that waits for a sign-in which is spending one, and whose session then goes too.
    await tx.db.delete(signInCodes).where(eq(signInCodes.userId, userId));
    await tx.db.delete(sessions).where(eq(sessions.userId, userId));
  });

export const countOtherActiveAdmins = ({db}: Transaction, id: string) =>
  db.$count(users, and(eq(users.role, 'admin'), eq(users.status, 'active'), ne(users.id, id)));

/** Those of the users on whose present role a retailer, an order or money hangs. */
export async function findTrading({db}: Transaction, ids: string[]): Promise<Set<string>> {
  const accounts = alias(users, 'accounts');
  const ties = [
    users.assignedSalesmanId,
    orders.retailerId,
    payments.retailerId,
    ledgerEntries.retailerId,
  ].map(column => sql`(select true from ${column.table} where ${column} = ${accounts.id} limit 1)`);
  const trading = await db
    .select({id: accounts.id})
    .from(accounts)
    .where(and(isAnyOf(accounts.id, ids), or(...ties)));
  return new Set(trading.map(({id}) => id));
}
