import type {ById, CommissionFilters, UnpaidFilters} from '@brakeline/contract';
import {and, count, eq, getTableColumns, sql} from 'drizzle-orm';
import {equals, within} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {commissions, users} from '../../database/schema/index.ts';
import type {Db} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';

const selectCommissions = (db: Db) =>
  db
    .select({...getTableColumns(commissions), salesmanName: users.name})
    .from(commissions)
    .innerJoin(users, eq(users.id, commissions.salesmanId))
    .$dynamic();

const passing = (filters: Slots<Partial<UnpaidFilters>>) =>
  and(
    equals(commissions.salesmanId, filters.salesmanId),
    equals(commissions.regionId, filters.regionId),
    within(commissions.date, filters),
  );

const isUnpaid = sql`${commissions.status} = 'accrued'`;

export const listCommissions = paged({
  select: selectCommissions,
  where: (filters: Slots<CommissionFilters>) => [
    passing(filters),
    equals(commissions.status, filters.status),
  ],
  orderBy: {date: commissions.date, id: commissions.id},
  descending: true,
});

export const findCommission = prepared((db, {id}: Slots<ById>) =>
  selectCommissions(db).where(eq(commissions.id, id)),
);

export const findCommissionsOf = prepared((db, {orderId}: Slots<{orderId: string}>) =>
  db.select().from(commissions).where(eq(commissions.orderId, orderId)),
);

export const findUnpaid = prepared((db, filters: Slots<UnpaidFilters>) =>
  db
    .select({count: count(), amount: sql`coalesce(sum(${commissions.amount}), 0)`.mapWith(Number)})
    .from(commissions)
    .where(and(passing(filters), isUnpaid)),
);

export const findShopName = prepared((db, {retailerId}: Slots<{retailerId: string}>) =>
  db.select({shopName: users.shopName}).from(users).where(eq(users.id, retailerId)),
);

export const insertCommission = insertInto(commissions);

/** Leaves out what was paid already, even by a transaction that was running beside this one. */
export const markUnpaidAsPaid = prepared(
  (db, filters: Slots<UnpaidFilters & {id?: string; today: string}>) =>
    db
      .update(commissions)
      .set({status: 'paid', paidOn: filters.today})
      .where(and(passing(filters), equals(commissions.id, filters.id), isUnpaid))
      .returning({amount: commissions.amount}),
);
