import {and, eq, inArray, or, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {isAnyOf} from '../../database/filters.ts';
import {
  bills,
  ledgerEntries,
  orders,
  prices,
  products,
  regions,
  users,
} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {ownSalesman, salesmen} from '../users/users.queries.ts';

const KEYS_PER_READ = 1000;

/** A look-up by many keys, made in small reads so that none holds up other requests. */
const inBatches =
  <Row>(read: (tx: Transaction, keys: string[]) => Promise<Row[]>) =>
  async (tx: Transaction, wanted: (string | undefined)[]): Promise<Row[]> => {
    const keys = [...new Set(wanted)].filter(key => key !== undefined);
    const batches: Row[][] = [];
    for (let start = 0; start < keys.length; start += KEYS_PER_READ)
      batches.push(await read(tx, keys.slice(start, start + KEYS_PER_READ)));
    return batches.flat();
  };

export const findRegions = ({db}: Transaction) => db.select().from(regions);

export function findProducts({db}: Transaction) {
  const {id, partNumber, name, category, vehicleFit} = products;
  return db.select({id, partNumber, name, category, vehicleFit}).from(products);
}

export const findPricesOf = inBatches(({db}, productIds) => {
  const {productId, regionId, unitPrice, mrp} = prices;
  return db
    .select({productId, regionId, unitPrice, mrp})
    .from(prices)
    .where(isAnyOf(productId, productIds));
});

export const findAccounts = inBatches(({db}, phonesAndEmails) => {
  const {id, role, status, name, phone, email, regionId, assignedSalesmanId} = users;
  const {shopName, address, taxId} = users;
  return db
    .select({
      ...{id, role, status, name, phone, email, regionId, assignedSalesmanId},
      ...{shopName, address, taxId, salesmanPhone: salesmen.phone},
    })
    .from(users)
    .leftJoin(salesmen, ownSalesman)
    .where(or(isAnyOf(phone, phonesAndEmails), isAnyOf(email, phonesAndEmails)));
});
export type StoredAccount = Awaited<ReturnType<typeof findAccounts>>[number];

export const findRetailers = ({db}: Transaction) =>
  db
    .select({id: users.id, shopName: users.displayName, phone: users.phone, taxId: users.taxId})
    .from(users)
    .where(eq(users.role, 'retailer'));

const selectBills = ({db}: Transaction) => {
  const {retailerId, billNo, billDate, dueDate, amount} = bills;
  return db
    .select({retailerId, billNo, billDate, dueDate, amount, shopName: users.displayName})
    .from(bills)
    .innerJoin(users, eq(users.id, retailerId));
};

export const findStandingBills = inBatches((tx, numbers) =>
  selectBills(tx).where(sql`not ${bills.reversed} and lower(${bills.billNo}) = any(array(
    select lower(number) from unnest(${sql.param(numbers)}::text[]) as number))`),
);

export const findReversedBills = inBatches((tx, retailerIds) =>
  selectBills(tx).where(and(isAnyOf(bills.retailerId, retailerIds), eq(bills.reversed, true))),
);

/** The lock keeps the orders from being cancelled while their bills are attached. */
export const lockOrders = inBatches(({db}, numbers) => {
  const {id, number, retailerId, status} = orders;
  return db
    .select({id, number, retailerId, status})
    .from(orders)
    .where(isAnyOf(number, numbers))
    .for('share');
});

export const findAdjustments = inBatches(({db}, retailerIds) => {
  const {retailerId, type, refId, reference, date, debit, credit} = ledgerEntries;
  const reversals = alias(ledgerEntries, 'reversals');
  const amount = sql`${debit} - ${credit}`.mapWith(Number);
  return db
    .select({retailerId, reference, date, amount, reversalId: reversals.id})
    .from(ledgerEntries)
    .leftJoin(reversals, and(eq(reversals.refId, refId), eq(reversals.type, 'reversal')))
    .where(and(isAnyOf(retailerId, retailerIds), inArray(type, ['advance', 'charge'])));
});

/** An entry and its reversal count as none. */
export const countStandingEntries = inBatches(({db}, retailerIds) => {
  const {retailerId, reversesId} = ledgerEntries;
  return db
    .select({retailerId, count: sql`count(*) - 2 * count(${reversesId})`.mapWith(Number)})
    .from(ledgerEntries)
    .where(isAnyOf(retailerId, retailerIds))
    .groupBy(retailerId);
});
