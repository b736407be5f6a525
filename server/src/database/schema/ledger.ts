import {ledgerEntryTypes, paymentModes, paymentStatuses} from '@brakeline/contract';
import {type SQL, sql} from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {allow, anyRow, isMe, tradeOf} from '../access.ts';
import {instant, paise} from '../columns.ts';
import {upload, uploadIndex} from './media.ts';
import {orderRef} from './orders.ts';
import {regionRef, userRef} from './users.ts';

export const bills = pgTable(
  'bills',
  {
    id: uuid().primaryKey(),
    retailerId: userRef().notNull(),
    orderId: orderRef(),
    billNo: text().notNull(),
    amount: paise('amount').notNull(),
    billDate: date().notNull(),
    dueDate: date().notNull(),
    /** The year in whose April it began. */
    financialYear: integer()
      .notNull()
      .generatedAlwaysAs(sql`extract(year from bill_date - interval '3 months')`),
    fileUrl: upload(),
    reversed: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('bill_number_in_use')
      .on(sql`lower(${table.billNo})`, table.financialYear)
      .where(sql`not ${table.reversed}`),
    index('bills_by_order').on(table.orderId),
    index('bills_by_retailer').on(table.retailerId),
    uploadIndex('bills_by_file', table.fileUrl),
    ...allow({
      select: tradeOf(table.retailerId),
      insert: {admin: anyRow},
      update: {admin: {rows: anyRow, columns: [table.reversed]}},
    }),
  ],
);

export const paymentMode = pgEnum('payment_mode', paymentModes);
export const paymentStatus = pgEnum('payment_status', paymentStatuses);

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey(),
    clientId: uuid().notNull(),
    retailerId: userRef().notNull(),
    regionId: regionRef().notNull(),
    amount: paise('amount').notNull(),
    mode: paymentMode().notNull(),
    reference: text().notNull().default(''),
    paidOn: date().notNull(),
    billId: uuid().references(() => bills.id),
    receiptUrl: upload(),
    status: paymentStatus().notNull().default('pending_verification'),
    bounced: boolean().notNull().default(false),
    decisionReason: text(),
    decidedBy: userRef(),
    recordedBy: userRef().notNull(),
    createdAt: instant().notNull(),
  },
  table => {
    const trade = tradeOf(table.retailerId);
    const inOrder = [table.paidOn, table.createdAt, table.id] as const;
    const record = (rows: SQL) =>
      sql`${rows} and ${isMe(table.recordedBy)} and ${table.status} = 'pending_verification'`;
    return [
      index('payments_by_retailer').on(table.retailerId, ...inOrder),
      index('payments_by_status').on(table.status, ...inOrder),
      index('payments_by_day').on(...inOrder),
      index('payments_by_amount').on(table.retailerId, table.amount),
      index('payment_reasons_by_user')
        .on(table.decidedBy)
        .where(sql`${table.decisionReason} is not null`),
      uploadIndex('payments_by_receipt', table.receiptUrl),
      check('payment_is_positive', sql`${table.amount} > 0`),
      check('bounced_is_rejected', sql`not ${table.bounced} or ${table.status} = 'rejected'`),
      ...allow({
        select: trade,
        insert: {admin: anyRow, salesman: record(trade.salesman), retailer: record(trade.retailer)},
        update: {
          admin: {
            rows: anyRow,
            columns: [table.status, table.bounced, table.decisionReason, table.decidedBy],
          },
        },
      }),
    ];
  },
);

export const ledgerEntryType = pgEnum('ledger_entry_type', ledgerEntryTypes);

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey(),
    /** Orders the entries of one day. */
    sequence: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
    retailerId: userRef().notNull(),
    type: ledgerEntryType().notNull(),
    refId: uuid().notNull(),
    reference: text().notNull().default(''),
    mode: paymentMode(),
    debit: paise('debit').notNull().default(0),
    credit: paise('credit').notNull().default(0),
    date: date().notNull(),
    dueDate: date(),
    /** The bill that a credit goes to first. */
    billId: uuid().references(() => bills.id),
    orderId: orderRef(),
    /** Goods returned from the order, before tax. A reversal holds the negative. */
    returnedValue: paise('returned_value'),
    reversesId: uuid().references((): AnyPgColumn => ledgerEntries.id),
    reason: text(),
  },
  table => [
    // With the amounts, a balance adds up from the index alone.
    index('ledger_by_retailer').on(
      table.retailerId,
      table.date,
      table.sequence,
      table.debit,
      table.credit,
    ),
    index('ledger_returns_by_order')
      .on(table.orderId)
      .where(sql`${table.returnedValue} is not null`),
    uniqueIndex('ledger_once_per_record').on(table.refId, table.type),
    check(
      'debit_or_credit',
      sql`least(${table.debit}, ${table.credit}) = 0 and ${table.debit} <> ${table.credit}`,
    ),
    ...allow({select: tradeOf(table.retailerId), insert: {admin: anyRow}}),
  ],
);

/** What is still unpaid of each debit. Derived from the ledger whenever an entry is posted. */
export const openItems = pgTable(
  'open_items',
  {
    entryId: uuid()
      .primaryKey()
      .references(() => ledgerEntries.id),
    retailerId: uuid().notNull(),
    dueDate: date().notNull(),
    open: paise('open').notNull(),
  },
  table => [
    index('open_items_by_retailer').on(table.retailerId, table.dueDate, table.open),
    ...allow({select: tradeOf(table.retailerId), insert: {admin: anyRow}, delete: {admin: anyRow}}),
  ],
);
