import {and, eq, isNotNull, lt, type SQLWrapper, sql} from 'drizzle-orm';
import {isAnyOf} from '../../database/filters.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {ledgerEntries, openItems, orders, users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {insertMany} from '../../database/writes.ts';

export type NewEntry = typeof ledgerEntries.$inferInsert;

/** A retailer's balance and overdue amount, as columns for any query. */
export const duesOf = (retailerId: SQLWrapper, today: SQLWrapper) => ({
  balance: sql`(select coalesce(sum(${ledgerEntries.debit} - ${ledgerEntries.credit}), 0)
    from ${ledgerEntries} where ${eq(ledgerEntries.retailerId, retailerId)})`.mapWith(Number),
  overdue: sql`(select coalesce(sum(${openItems.open}), 0) from ${openItems}
    where ${and(eq(openItems.retailerId, retailerId), lt(openItems.dueDate, today))})`.mapWith(
    Number,
  ),
});

export const findDues = prepared((db, {id, today}: Slots<{id: string; today: string}>) =>
  db.select(duesOf(users.id, today)).from(users).where(eq(users.id, id)),
);

/** Always in the order of their ids, so that two postings cannot deadlock. */
export const lockRetailers = ({db}: Transaction, ids: string[]) =>
  db
    .select({id: users.id})
    .from(users)
    .where(isAnyOf(users.id, ids))
    .orderBy(users.id)
    .for('no key update');

export const insertEntries = (tx: Transaction, entries: NewEntry[]) =>
  insertMany(tx, ledgerEntries, entries);

export const findEntriesOf = ({db}: Transaction, refIds: string[]) =>
  db.select().from(ledgerEntries).where(isAnyOf(ledgerEntries.refId, refIds));

export const findPostings = prepared((db, {retailerId}: Slots<{retailerId: string}>) => {
  const {id, refId, debit, credit, date, dueDate, billId, reversesId, sequence} = ledgerEntries;
  return db
    .select({id, refId, debit, credit, date, dueDate, billId, reversesId})
    .from(ledgerEntries)
    .where(eq(ledgerEntries.retailerId, retailerId))
    .orderBy(date, sequence);
});

export async function replaceOpenItems(
  tx: Transaction,
  retailerIds: string[],
  items: (typeof openItems.$inferInsert)[],
) {
  await tx.db.delete(openItems).where(isAnyOf(openItems.retailerId, retailerIds));
  await insertMany(tx, openItems, items);
}

/** The lock makes the returns against one order take turns. */
export const lockOrderToReturn = ({db}: Transaction, id: string) =>
  db.select().from(orders).where(eq(orders.id, id)).for('no key update');

export const findReturned = ({db}: Transaction, orderId: string) =>
  db
    .select({returnedInAll: sql`coalesce(sum(${ledgerEntries.returnedValue}), 0)`.mapWith(Number)})
    .from(ledgerEntries)
    .where(and(eq(ledgerEntries.orderId, orderId), isNotNull(ledgerEntries.returnedValue)));
