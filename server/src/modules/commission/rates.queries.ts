import type {NewRate, RateFilters, RateKey} from '@brakeline/contract';
import {eq, isNull, or} from 'drizzle-orm';
import {equals, matches} from '../../database/filters.ts';
import {newId} from '../../database/ids.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {commissionRates, regions, users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {isSalesman, salesmanByName} from './salesmen.queries.ts';

/** The salesman's own rate, if he has one, and then the company's. */
export const findRatesFor = prepared((db, {salesmanId}: Slots<Partial<RateKey>>) =>
  db
    .select({rate: commissionRates.rate})
    .from(commissionRates)
    .where(or(equals(commissionRates.salesmanId, salesmanId), isNull(commissionRates.salesmanId)))
    .orderBy(commissionRates.salesmanId),
);

export const listRates = paged({
  select: db =>
    db
      .select({...salesmanByName, regionName: regions.name, rate: commissionRates.rate})
      .from(users)
      .innerJoin(regions, eq(regions.id, users.regionId))
      .leftJoin(commissionRates, eq(commissionRates.salesmanId, users.id))
      .$dynamic(),
  where: ({q}: Slots<RateFilters>) => [isSalesman, matches(users.searchKey, q)],
  orderBy: salesmanByName,
});

export const upsertRate = ({db}: Transaction, {salesmanId, rate}: NewRate) =>
  db
    .insert(commissionRates)
    .values({id: newId(), salesmanId, rate})
    .onConflictDoUpdate({target: commissionRates.salesmanId, set: {rate}})
    .returning({id: commissionRates.id});

export const deleteRate = ({db}: Transaction, salesmanId: string) =>
  db.delete(commissionRates).where(eq(commissionRates.salesmanId, salesmanId));
