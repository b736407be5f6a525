import type {ById, PaymentFilters} from '@brakeline/contract';
import {and, eq, getTableColumns} from 'drizzle-orm';
import {equals, matches, within} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {payments, users} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';

const selectPayments = (db: Db) =>
  db
    .select({...getTableColumns(payments), shopName: users.displayName})
    .from(payments)
    .innerJoin(users, eq(users.id, payments.retailerId))
    .$dynamic();

export const listPayments = paged({
  select: selectPayments,
  where: (filters: Slots<PaymentFilters>) => [
    matches(users.searchKey, filters.q),
    equals(payments.retailerId, filters.retailerId),
    equals(payments.regionId, filters.regionId),
    equals(payments.status, filters.status),
    within(payments.paidOn, filters),
  ],
  orderBy: {createdAt: payments.createdAt, id: payments.id},
  descending: true,
});

export const findPayment = prepared((db, {id}: Slots<ById>) =>
  selectPayments(db).where(eq(payments.id, id)),
);

export const insertPayment = insertInto(payments);

type Verdict = Pick<typeof payments.$inferInsert, 'status' | 'decisionReason' | 'decidedBy'>;

/** False if the payment was decided already, even by a transaction that was running beside this one. */
export async function decideIfPending(
  {db}: Transaction,
  id: string,
  verdict: Verdict,
): Promise<boolean> {
  const {rowCount} = await db
    .update(payments)
    .set(verdict)
    .where(and(eq(payments.id, id), eq(payments.status, 'pending_verification')));
  return Boolean(rowCount);
}
