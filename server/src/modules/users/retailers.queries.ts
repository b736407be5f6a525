import type {RetailerFilters} from '@brakeline/contract';
import {and, eq, isNull, ne, or, sql} from 'drizzle-orm';
import {equals, isAnyOf, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import type {Slots} from '../../database/prepared.ts';
import {regions, users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {duesOf} from '../ledger/ledger.queries.ts';
import {byName, ownRegion, ownSalesman, salesmen, userColumns} from './users.queries.ts';

const isRetailer = eq(users.role, 'retailer');

export const listRetailers = paged({
  select: (db, {today}: Slots<RetailerFilters & {today: string}>) =>
    db
      .select({...userColumns, ...duesOf(users.id, today)})
      .from(users)
      .leftJoin(regions, ownRegion)
      .leftJoin(salesmen, ownSalesman)
      .$dynamic(),
  where: ({q, assignedSalesmanId, unassigned, today}) => [
    isRetailer,
    // A deleted shop stays on the list until its account is settled.
    or(isNull(users.erasedAt), ne(duesOf(users.id, today).balance, 0)),
    matches(users.searchKey, q),
    equals(users.assignedSalesmanId, assignedSalesmanId),
    equals(sql`(${salesmen.status} is distinct from 'active')`, unassigned),
  ],
  orderBy: byName,
});

/** In the order of their ids, as the ledger locks them. */
export const lockAssignments = ({db}: Transaction, ids: string[]) =>
  db
    .select({id: users.id, assignedSalesmanId: users.assignedSalesmanId})
    .from(users)
    .where(and(isAnyOf(users.id, ids), isRetailer))
    .orderBy(users.id)
    .for('no key update');

export const assignRetailers = ({db}: Transaction, ids: string[], assignedSalesmanId: string) =>
  db.update(users).set({assignedSalesmanId}).where(isAnyOf(users.id, ids));
