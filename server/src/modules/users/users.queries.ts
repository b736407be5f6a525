import type {ById, UserFilters} from '@brakeline/contract';
import {and, eq, getTableColumns, ne, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {equals, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {ledgerEntries, orders, payments, regions, users} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {hasChanges, insertInto} from '../../database/writes.ts';

export type UserRow = typeof users.$inferSelect;

const salesmen = alias(users, 'salesmen');
const {searchKey, ...ownColumns} = getTableColumns(users);
const userColumns = {...ownColumns, regionName: regions.name};
const ownRegion = eq(regions.id, users.regionId);

const selectUsers = (db: Db) =>
  db
    .select({...userColumns, assignedSalesmanName: salesmen.name})
    .from(users)
    .leftJoin(regions, ownRegion)
    .leftJoin(salesmen, eq(salesmen.id, users.assignedSalesmanId))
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
  orderBy: {displayName: users.displayName, id: users.id},
});

export const findUser = prepared((db, {id}: Slots<ById>) =>
  selectUsers(db).where(eq(users.id, id)),
);

export const findProfile = prepared((db, {id}: Slots<ById>) =>
  db.select(userColumns).from(users).leftJoin(regions, ownRegion).where(eq(users.id, id)),
);

export const lockUser = ({db}: Transaction, id: string) =>
  db.select().from(users).where(eq(users.id, id)).for('no key update');

export const insertUser = insertInto(users);

export async function updateUser(
  {db}: Transaction,
  id: string,
  changes: Partial<typeof users.$inferInsert>,
) {
  if (hasChanges(changes)) await db.update(users).set(changes).where(eq(users.id, id));
}

export const countOtherActiveAdmins = ({db}: Transaction, id: string) =>
  db.$count(users, and(eq(users.role, 'admin'), eq(users.status, 'active'), ne(users.id, id)));

/** Whether any retailer, order or money hangs on the user's present role. */
export async function hasTrade({db}: Transaction, id: string): Promise<boolean> {
  const {rowCount} = await db.execute(sql`
    select from ${users} where ${users.assignedSalesmanId} = ${id}
    union all select from ${orders} where ${orders.retailerId} = ${id}
    union all select from ${payments} where ${payments.retailerId} = ${id}
    union all select from ${ledgerEntries} where ${ledgerEntries.retailerId} = ${id}
    limit 1`);
  return Boolean(rowCount);
}
