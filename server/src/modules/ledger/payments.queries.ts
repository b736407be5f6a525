import {type ById, limits, type PaymentFilters, type PaymentStatus} from '@brakeline/contract';
import {and, desc, eq, getTableColumns, ne, notExists, type SQLWrapper, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {equals, isAnyOf, within} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {bills, ledgerEntries, payments, users} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';
import {type OfShops, searchedByShop} from '../trade/shop-search.queries.ts';

const REPEAT_DAYS = sql`3`;

const twins = alias(payments, 'twins');
const recorders = alias(users, 'recorders');

/** Case, spaces, dashes and a cheque number's leading zeros do not tell references apart. */
const bare = (reference: SQLWrapper) =>
  sql`nullif(ltrim(lower(translate(${reference}, ' -', '')), '0'), '')`;

// Worked out on reading, so that it holds for two sent at once and ends when one is rejected.
const likelyRepeatOf = sql<string | null>`(
  select ${twins.id} from ${payments} ${twins}
  where ${twins.retailerId} = ${payments.retailerId} and ${twins.amount} = ${payments.amount}
    and 'rejected' not in (${twins.status}, ${payments.status})
    and ((${twins.createdAt}, ${twins.id}) < (${payments.createdAt}, ${payments.id})
      or (${twins.status} = 'verified' and ${payments.status} <> 'verified'))
    and (${bare(twins.reference)} = ${bare(payments.reference)}
      or abs(${twins.paidOn} - ${payments.paidOn}) <= ${REPEAT_DAYS})
  order by ${twins.paidOn} desc limit 1)`;

const selectPayments = (db: Db) =>
  db
    .select({
      ...getTableColumns(payments),
      shopName: users.displayName,
      recordedByName: recorders.name,
      billNo: bills.billNo,
      likelyRepeatOf,
    })
    .from(payments)
    .innerJoin(users, eq(users.id, payments.retailerId))
    .leftJoin(recorders, eq(recorders.id, payments.recordedBy))
    .leftJoin(bills, eq(bills.id, payments.billId))
    .$dynamic();

export const listPayments = searchedByShop(
  paged({
    select: selectPayments,
    where: (filters: Slots<PaymentFilters & OfShops>) => [
      filters.shopIds && isAnyOf(payments.retailerId, filters.shopIds),
      equals(payments.retailerId, filters.retailerId),
      equals(payments.regionId, filters.regionId),
      within(payments.paidOn, filters),
    ],
    byIndex: {filter: 'status', column: payments.status},
    orderBy: {paidOn: payments.paidOn, createdAt: payments.createdAt, id: payments.id},
    descending: true,
  }),
);

export const findPayment = prepared((db, {id}: Slots<ById>) =>
  selectPayments(db).where(eq(payments.id, id)),
);

export const findUncredited = prepared((db, {retailerId}: Slots<{retailerId: string}>) =>
  selectPayments(db)
    .where(
      and(
        eq(payments.retailerId, retailerId),
        ne(payments.status, 'verified'),
        notExists(db.select().from(ledgerEntries).where(eq(ledgerEntries.refId, payments.id))),
      ),
    )
    .orderBy(desc(payments.paidOn), desc(payments.id))
    .limit(limits.pageSize),
);

export const insertPayment = insertInto(payments);

type Verdict = Pick<
  typeof payments.$inferInsert,
  'status' | 'bounced' | 'decisionReason' | 'decidedBy'
>;

/** False if the payment has left that status, even by a transaction running beside this one. */
export async function decideIf(
  {db}: Transaction,
  id: string,
  status: PaymentStatus,
  verdict: Verdict,
): Promise<boolean> {
  const {rowCount} = await db
    .update(payments)
    .set(verdict)
    .where(and(eq(payments.id, id), eq(payments.status, status)));
  return Boolean(rowCount);
}
