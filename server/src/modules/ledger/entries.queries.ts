import type {LedgerEntryType} from '@brakeline/contract';
import {and, eq, getTableColumns, lt, type SQL, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {within} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {
  bills,
  ledgerEntries,
  openItems,
  orders,
  payments,
  users,
} from '../../database/schema/index.ts';
import type {Db} from '../../database/transaction.ts';
import {billFileType} from './bills.queries.ts';

interface OfRetailer {
  retailerId: string;
}

const reversals = alias(ledgerEntries, 'reversals');
const undone = alias(ledgerEntries, 'undone');

const selectEntries = (db: Db) =>
  db
    .select({
      ...getTableColumns(ledgerEntries),
      open: sql`coalesce(${openItems.open}, 0)`.mapWith(Number),
      reversed: sql<boolean>`${reversals.id} is not null`,
      reverses: undone.type,
      bounced: sql<boolean>`${payments.bounced} is true`,
      orderNumber: orders.number,
      fileUrl: bills.fileUrl,
      fileType: billFileType,
    })
    .from(ledgerEntries)
    .leftJoin(openItems, eq(openItems.entryId, ledgerEntries.id))
    .leftJoin(
      reversals,
      and(eq(reversals.refId, ledgerEntries.refId), eq(reversals.reversesId, ledgerEntries.id)),
    )
    .leftJoin(undone, eq(undone.id, ledgerEntries.reversesId))
    .leftJoin(payments, eq(payments.id, ledgerEntries.refId))
    .leftJoin(orders, eq(orders.id, ledgerEntries.orderId))
    .leftJoin(bills, eq(bills.id, ledgerEntries.refId))
    .$dynamic();

const ofRetailer = (retailerId: SQL) => eq(ledgerEntries.retailerId, retailerId);

export const listEntries = paged({
  select: selectEntries,
  where: ({retailerId}: Slots<OfRetailer>) => [ofRetailer(retailerId)],
  orderBy: {date: ledgerEntries.date, sequence: ledgerEntries.sequence},
  descending: true,
});

export const findEntry = prepared(
  (db, {refId, type}: Slots<{refId: string; type: LedgerEntryType}>) =>
    selectEntries(db).where(and(eq(ledgerEntries.refId, refId), eq(ledgerEntries.type, type))),
);

export const findEntriesBetween = prepared(
  (db, slots: Slots<OfRetailer & {from: string; to: string}>) =>
    selectEntries(db)
      .where(and(ofRetailer(slots.retailerId), within(ledgerEntries.date, slots)))
      .orderBy(ledgerEntries.date, ledgerEntries.sequence),
);

/** The balance at the start of a day or, given its `sequence`, just before one of its entries. */
export const findBalanceBefore = prepared(
  (
    db,
    {retailerId, date, sequence = sql`0`}: Slots<OfRetailer & {date: string; sequence?: number}>,
  ) =>
    db
      .select({
        balance: sql`coalesce(sum(${ledgerEntries.debit} - ${ledgerEntries.credit}), 0)`.mapWith(
          Number,
        ),
      })
      .from(ledgerEntries)
      .where(
        and(
          ofRetailer(retailerId),
          lt(sql`${[ledgerEntries.date, ledgerEntries.sequence]}`, sql`${[date, sequence]}`),
        ),
      ),
);

export const findShop = prepared((db, {retailerId}: Slots<OfRetailer>) =>
  db
    .select({shopName: users.displayName, address: users.address, taxId: users.taxId})
    .from(users)
    .where(eq(users.id, retailerId)),
);
