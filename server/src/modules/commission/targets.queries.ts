import type {NewTarget, Paise, TargetFilters, TargetKey} from '@brakeline/contract';
import {and, eq, type SQL, sql} from 'drizzle-orm';
import {matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {commissions, targets, users} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {isSalesman, salesmanByName} from './salesmen.queries.ts';

const month = sql<string>`shown.month`;

const achieved = sql`(
  select coalesce(sum(${commissions.orderTotal}), 0) from ${commissions}
  where ${commissions.salesmanId} = ${users.id} and ${commissions.returned} is null
    and ${commissions.date} >= ${month}
    and ${commissions.date} < (${month} + interval '1 month')::date)`.mapWith(Number);

const earlierTarget: SQL<Paise | null> = sql`(
  select ${targets.amount} from ${targets}
  where ${targets.salesmanId} = ${users.id} and ${targets.month} < ${month}
  order by ${targets.month} desc limit 1)`.mapWith(Number);

/** A row for each user in each of `months`, an array of first days. */
const selectProgress = (db: Db, months: SQL) =>
  db
    .select({...salesmanByName, month, target: targets.amount, earlierTarget, achieved})
    .from(users)
    .crossJoin(sql`unnest(${months}::date[]) shown(month)`)
    .leftJoin(targets, and(eq(targets.salesmanId, users.id), eq(targets.month, month)))
    .$dynamic();

export const listTargets = paged({
  select: (db, filters: Slots<TargetFilters>) => selectProgress(db, sql`array[${filters.month}]`),
  where: ({q}) => [isSalesman, matches(users.searchKey, q)],
  orderBy: salesmanByName,
});

export const findProgress = prepared(
  (db, {salesmanId, months}: Slots<{salesmanId: string; months: string[]}>) =>
    selectProgress(db, months).where(eq(users.id, salesmanId)).orderBy(month),
);

export const upsertTarget = ({db}: Transaction, target: NewTarget) =>
  db
    .insert(targets)
    .values(target)
    .onConflictDoUpdate({
      target: [targets.salesmanId, targets.month],
      set: {amount: target.amount},
    });

export const deleteTarget = ({db}: Transaction, key: TargetKey) =>
  db
    .delete(targets)
    .where(and(eq(targets.salesmanId, key.salesmanId), eq(targets.month, key.month)));
