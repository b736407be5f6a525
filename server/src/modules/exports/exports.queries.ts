import {desc, eq} from 'drizzle-orm';
import {isAnyOf} from '../../database/filters.ts';
import {orderLines, orders, prices, products, regions, users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {salesmen} from '../users/users.queries.ts';

const {partNumber, name, category, vehicleFit, active} = products;

/** A row for each price, and one for a part that has none. */
export const findPriceRows = ({db}: Transaction, productIds: string[]) =>
  db
    .select({
      part: {partNumber, name, category, vehicleFit, active},
      region: regions.name,
      unitPrice: prices.unitPrice,
      mrp: prices.mrp,
    })
    .from(products)
    .leftJoin(prices, eq(prices.productId, products.id))
    .leftJoin(regions, eq(regions.id, prices.regionId))
    .where(isAnyOf(products.id, productIds))
    .orderBy(partNumber, regions.name);
export type PriceRow = Awaited<ReturnType<typeof findPriceRows>>[number];

export const findLineRows = ({db}: Transaction, orderIds: string[]) =>
  db
    .select({
      order: {number: orders.number, placedOn: orders.placedOn, status: orders.status},
      shop: {name: users.displayName, taxId: users.taxId},
      region: regions.name,
      salesman: salesmen.name,
      part: {partNumber, name},
      qty: orderLines.qty,
      unitPrice: orderLines.unitPrice,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.retailerId))
    .innerJoin(salesmen, eq(salesmen.id, orders.salesmanId))
    .innerJoin(regions, eq(regions.id, orders.regionId))
    .innerJoin(orderLines, eq(orderLines.orderId, orders.id))
    .innerJoin(products, eq(products.id, orderLines.productId))
    .where(isAnyOf(orders.id, orderIds))
    .orderBy(desc(orders.number), orderLines.position);
export type LineRow = Awaited<ReturnType<typeof findLineRows>>[number];
