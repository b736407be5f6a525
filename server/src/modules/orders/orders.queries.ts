import type {ById, OrderFilters, OrderStatus, Paise} from '@brakeline/contract';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';
import {equals, isAnyOf, within} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {
  dispatches,
  orderHistory,
  orderLines,
  orders,
  products,
  users,
} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';
import {type OfShops, searchedByShop} from '../trade/shop-search.queries.ts';

export type OrderRow = typeof orders.$inferSelect;

const selectOrders = (db: Db) =>
  db
    .select({...getTableColumns(orders), shopName: users.displayName})
    .from(orders)
    .innerJoin(users, eq(users.id, orders.retailerId))
    .$dynamic();

type OrderSearch = Omit<OrderFilters, 'status'> & {
  number?: string;
  status?: OrderStatus;
  otherThan?: OrderStatus;
};

export const listOrders = searchedByShop(
  paged({
    select: selectOrders,
    where: (filters: Slots<OrderSearch & OfShops>) => [
      filters.shopIds && isAnyOf(orders.retailerId, filters.shopIds),
      equals(orders.number, filters.number),
      equals(orders.retailerId, filters.retailerId),
      equals(orders.regionId, filters.regionId),
      filters.otherThan && sql`${orders.status} <> ${filters.otherThan}`,
      within(orders.placedOn, filters),
    ],
    byIndex: {filter: 'status', column: orders.status},
    orderBy: {placedOn: orders.placedOn, number: orders.number},
    descending: true,
  }),
);

export const findOrder = prepared((db, {id}: Slots<ById>) =>
  selectOrders(db).where(eq(orders.id, id)),
);

export const findLines = prepared((db, {id}: Slots<ById>) =>
  db
    .select({...getTableColumns(orderLines), partNumber: products.partNumber, name: products.name})
    .from(orderLines)
    .innerJoin(products, eq(products.id, orderLines.productId))
    .where(eq(orderLines.orderId, id))
    .orderBy(orderLines.position),
);

// Statuses sort in the order in which they can happen.
export const findHistory = prepared((db, {id}: Slots<ById>) =>
  db.select().from(orderHistory).where(eq(orderHistory.orderId, id)).orderBy(orderHistory.status),
);

export const findDispatch = prepared((db, {id}: Slots<ById>) =>
  db.select().from(dispatches).where(eq(dispatches.orderId, id)),
);

export const insertOrder = prepared((db, order: Slots<Omit<OrderRow, 'number'>>) =>
  db.insert(orders).values(order).returning({number: orders.number}),
);

export const insertHistory = insertInto(orderHistory);
export const insertDispatch = insertInto(dispatches);

interface LineColumns {
  orderId: string;
  productIds: string[];
  quantities: number[];
  unitPrices: Paise[];
}

export const insertLines = prepared(
  (db, {orderId, productIds, quantities, unitPrices}: Slots<LineColumns>) =>
    db.insert(orderLines).select(sql`
    select ${orderId}::uuid, position, product_id, qty, qty, unit_price
    from unnest(${productIds}::uuid[], ${quantities}::int[], ${unitPrices}::bigint[])
      with ordinality as line(product_id, qty, unit_price, position)`),
);

export const updateOrder = (
  {db}: Transaction,
  id: string,
  changes: Partial<Pick<OrderRow, 'status' | 'total'>>,
) => db.update(orders).set(changes).where(eq(orders.id, id));

export const updateLineQuantity = prepared(
  (db, {orderId, productId, qty}: Slots<{orderId: string; productId: string; qty: number}>) =>
    db
      .update(orderLines)
      .set({qty})
      .where(and(eq(orderLines.orderId, orderId), eq(orderLines.productId, productId))),
);

/** Holds off other moves, and new bills, until this transaction ends. */
export const lockOrder = prepared((db, {id}: Slots<ById>) =>
  db.select({id: orders.id}).from(orders).where(eq(orders.id, id)).for('no key update'),
);
