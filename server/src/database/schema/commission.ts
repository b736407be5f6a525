import {commissionStatuses} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {allow, anyRow, isMe} from '../access.ts';
import {paise} from '../columns.ts';
import {orderRef} from './orders.ts';
import {regionRef, userRef} from './users.ts';

const admin = {admin: anyRow};

export const commissionRates = pgTable(
  'commission_rates',
  {
    id: uuid().primaryKey(),
    /** Null for the company's rate. */
    salesmanId: userRef(),
    /** Hundredths of a percent. */
    rate: integer().notNull(),
  },
  table => [
    unique('one_rate_each').on(table.salesmanId).nullsNotDistinct(),
    ...allow({select: admin, insert: admin, update: admin, delete: admin}),
  ],
);

export const commissionStatus = pgEnum('commission_status', commissionStatuses);

/** Holds copies of the order's facts, so that moving a retailer changes nobody's past. */
export const commissions = pgTable(
  'commissions',
  {
    id: uuid().primaryKey(),
    salesmanId: userRef().notNull(),
    orderId: orderRef().notNull(),
    regionId: regionRef().notNull(),
    /** Null for a shop without a name. The owner's is never copied, since it can be erased. */
    shopName: text(),
    orderNumber: integer().notNull(),
    orderTotal: paise('order_total').notNull(),
    /** The value of the returned goods whose commission this row takes back. Null for a delivery. */
    returned: paise('returned'),
    rate: integer().notNull(),
    amount: paise('amount').notNull(),
    status: commissionStatus().notNull().default('accrued'),
    date: date().notNull(),
    paidOn: date(),
  },
  table => [
    index('commissions_by_day').on(table.date, table.id),
    index('commissions_by_salesman').on(table.salesmanId, table.date, table.id),
    index('commissions_by_region').on(table.regionId, table.date, table.id),
    index('commissions_by_status').on(table.status, table.date, table.id),
    index('commissions_unpaid')
      .on(table.salesmanId, table.date, table.id)
      .where(sql`${table.status} = 'accrued'`),
    index('commissions_by_order').on(table.orderId),
    uniqueIndex('commission_once_per_delivery')
      .on(table.orderId)
      .where(sql`${table.returned} is null`),
    ...allow({
      select: {...admin, salesman: isMe(table.salesmanId)},
      insert: admin,
      update: {admin: {rows: anyRow, columns: [table.status, table.paidOn]}},
    }),
  ],
);

export const targets = pgTable(
  'targets',
  {
    salesmanId: userRef().notNull(),
    /** The month's first day. */
    month: date().notNull(),
    amount: paise('amount').notNull(),
  },
  table => [
    primaryKey({name: 'targets_pkey', columns: [table.salesmanId, table.month]}),
    ...allow({
      select: {...admin, salesman: isMe(table.salesmanId)},
      insert: admin,
      update: admin,
      delete: admin,
    }),
  ],
);
