import {orderStatuses} from '@brakeline/contract';
import {type SQL, sql} from 'drizzle-orm';
import {
  type AnyPgColumn,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {allow, anyRow, canRead, isMe, tradeOf} from '../access.ts';
import {instant, paise} from '../columns.ts';
import {productRef} from './catalogue.ts';
import {regionRef, userRef, userRole} from './users.ts';

export const orderStatus = pgEnum('order_status', orderStatuses);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    clientId: uuid().notNull(),
    number: integer().generatedAlwaysAsIdentity({startWith: 1001}),
    retailerId: userRef().notNull(),
    salesmanId: userRef().notNull(),
    bookedBy: userRef().notNull(),
    regionId: regionRef().notNull(),
    status: orderStatus().notNull().default('placed'),
    total: paise('total').notNull(),
    placedOn: date().notNull(),
    createdAt: instant().notNull(),
  },
  table => {
    const trade = tradeOf(table.retailerId);
    const place = (rows: SQL) =>
      sql`${rows} and ${isMe(table.bookedBy)} and ${table.status} = 'placed'`;
    const cancel = (rows: SQL) => ({
      rows: sql`${rows} and ${table.status} = 'placed'`,
      becoming: sql`${table.status} = 'cancelled'`,
      columns: [table.status],
    });
    return [
      uniqueIndex('orders_by_number').on(table.number),
      index('orders_by_retailer').on(table.retailerId, table.placedOn, table.number),
      index('orders_by_salesman').on(table.salesmanId),
      index('orders_by_status').on(table.status, table.placedOn, table.number),
      index('orders_by_day').on(table.placedOn, table.number),
      ...allow({
        select: trade,
        insert: {admin: anyRow, salesman: place(trade.salesman), retailer: place(trade.retailer)},
        update: {admin: anyRow, salesman: cancel(trade.salesman), retailer: cancel(trade.retailer)},
      }),
    ];
  },
);

export const orderRef = () => uuid().references(() => orders.id);

const buyers = (rows: SQL) => ({admin: anyRow, salesman: rows, retailer: rows});
const withOrder = (orderId: AnyPgColumn) => buyers(canRead('orders', orderId));

export const orderLines = pgTable(
  'order_lines',
  {
    orderId: orderRef().notNull(),
    position: integer().notNull(),
    productId: productRef().notNull(),
    qty: integer().notNull(),
    orderedQty: integer().notNull(),
    unitPrice: paise('unit_price').notNull(),
  },
  table => [
    primaryKey({name: 'order_lines_pkey', columns: [table.orderId, table.position]}),
    check('qty_within_ordered', sql`${table.qty} between 0 and ${table.orderedQty}`),
    ...allow({
      select: withOrder(table.orderId),
      insert: withOrder(table.orderId),
      update: {admin: {rows: anyRow, columns: [table.qty]}},
    }),
  ],
);

export const orderHistory = pgTable(
  'order_history',
  {
    orderId: orderRef().notNull(),
    status: orderStatus().notNull(),
    byUser: userRef().notNull(),
    byRole: userRole().notNull(),
    total: paise('total').notNull(),
    reason: text(),
    at: instant().notNull(),
  },
  table => [
    primaryKey({name: 'order_history_pkey', columns: [table.orderId, table.status]}),
    index('order_reasons_by_user')
      .on(table.byUser)
      .where(sql`${table.reason} is not null`),
    ...allow({
      select: {...withOrder(table.orderId), system: anyRow},
      insert: buyers(sql`${canRead('orders', table.orderId)} and ${isMe(table.byUser)}`),
      update: {system: {rows: anyRow, columns: [table.reason]}},
    }),
  ],
);

export const dispatches = pgTable(
  'dispatches',
  {
    orderId: orderRef().primaryKey(),
    carrier: text().notNull(),
    trackingNo: text().notNull(),
    dispatchedAt: instant().notNull(),
  },
  table =>
    allow({
      select: {...withOrder(table.orderId), system: anyRow},
      insert: {admin: anyRow},
      update: {system: {rows: anyRow, columns: [table.carrier, table.trackingNo]}},
    }),
);
