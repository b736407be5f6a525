import type {ById} from '@brakeline/contract';
import {and, eq, not} from 'drizzle-orm';
import {prepared, type Slots} from '../../database/prepared.ts';
import {bills, orders} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {insertMany} from '../../database/writes.ts';

export type BillRow = typeof bills.$inferInsert;

export const findBill = ({db}: Transaction, id: string) =>
  db.select().from(bills).where(eq(bills.id, id));

export const findBillsOfOrder = prepared((db, {id}: Slots<ById>) =>
  db.select().from(bills).where(eq(bills.orderId, id)).orderBy(bills.billDate, bills.id),
);

export const insertBills = (tx: Transaction, rows: BillRow[]) => insertMany(tx, bills, rows);

/** The lock keeps the order from being cancelled while its bill is attached. */
export const lockOrderToBill = ({db}: Transaction, id: string) =>
  db
    .select({retailerId: orders.retailerId, status: orders.status})
    .from(orders)
    .where(eq(orders.id, id))
    .for('share');

export const markOrderBillsReversed = ({db}: Transaction, orderId: string) =>
  db
    .update(bills)
    .set({reversed: true})
    .where(and(eq(bills.orderId, orderId), not(bills.reversed)))
    .returning({id: bills.id});
