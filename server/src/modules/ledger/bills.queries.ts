import type {ById} from '@brakeline/contract';
import {and, eq, getTableColumns, not, sql} from 'drizzle-orm';
import {prepared, type Slots} from '../../database/prepared.ts';
import {bills, media, orders} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {insertMany} from '../../database/writes.ts';

export type BillRow = typeof bills.$inferInsert;

export const billFileType = sql<string | null>`
  (select ${media.type} from ${media} where ${eq(media.url, bills.fileUrl)})`;

const selectBills = (db: Db) =>
  db.select({...getTableColumns(bills), fileType: billFileType}).from(bills);

export const findBill = ({db}: Transaction, id: string) => selectBills(db).where(eq(bills.id, id));

export const findBillsOfOrder = prepared((db, {id}: Slots<ById>) =>
  selectBills(db).where(eq(bills.orderId, id)).orderBy(bills.billDate, bills.id),
);

export const anyStands = (some: {reversed: boolean}[]) => some.some(({reversed}) => !reversed);

export const insertBills = (tx: Transaction, rows: BillRow[]) => insertMany(tx, bills, rows);

/** The lock keeps the order from being cancelled while its bill is attached. */
export const lockOrderToBill = ({db}: Transaction, id: string) =>
  db
    .select({retailerId: orders.retailerId, status: orders.status})
    .from(orders)
    .where(eq(orders.id, id))
    .for('share');

/** Gives only the bills that still stood. */
export const markBillsReversed = ({db}: Transaction, by: 'id' | 'orderId', id: string) =>
  db
    .update(bills)
    .set({reversed: true})
    .where(and(eq(bills[by], id), not(bills.reversed)))
    .returning({id: bills.id});
