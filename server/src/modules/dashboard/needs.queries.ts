import type {InRegion, Needs} from '@brakeline/contract';
import {and, count, eq, inArray, lt, sql} from 'drizzle-orm';
import {equals} from '../../database/filters.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {
  campaigns,
  claims,
  deletionRequests,
  openItems,
  orders,
  payments,
  users,
} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';

export const findWaitingOrders = prepared((db, {regionId}: Slots<InRegion>) =>
  db
    .select({
      status: sql<Needs['orders'][number]['status']>`${orders.status}`,
      count: count(),
      oldestPlacedOn: sql<string>`min(${orders.placedOn})`,
    })
    .from(orders)
    .where(and(inArray(orders.status, ['placed', 'confirmed']), equals(orders.regionId, regionId)))
    .groupBy(orders.status)
    .orderBy(orders.status),
);

export const findDuesBefore = prepared((db, {day, regionId}: Slots<InRegion & {day: string}>) => {
  const late = db
    .select({retailerId: openItems.retailerId, open: sql`sum(${openItems.open})`.as('open')})
    .from(openItems)
    .where(lt(openItems.dueDate, day))
    .groupBy(openItems.retailerId)
    .as('late');
  return db
    .select({amount: sql`coalesce(sum(${late.open}), 0)`.mapWith(Number), retailers: count()})
    .from(late)
    .innerJoin(users, eq(users.id, late.retailerId))
    .where(equals(users.regionId, regionId));
});

export const countDeletionRequests = ({db}: Transaction) =>
  db.$count(deletionRequests, eq(deletionRequests.status, 'open'));

export const countApprovals = async ({db}: Transaction) => ({
  accounts: await db.$count(users, eq(users.status, 'pending')),
  claims: await db.$count(claims, eq(claims.status, 'submitted')),
  payments: await db.$count(payments, eq(payments.status, 'pending_verification')),
  campaigns: await db.$count(campaigns, eq(campaigns.status, 'pending')),
});
