import type {ActiveFilters, RegionChanges} from '@brakeline/contract';
import {eq, sql} from 'drizzle-orm';
import {equals, isAnyOf, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import type {Slots} from '../../database/prepared.ts';
import {regions} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {hasChanges, insertInto} from '../../database/writes.ts';

export const listRegions = paged({
  select: db => db.select().from(regions).$dynamic(),
  where: ({q, active}: Slots<ActiveFilters>) => [
    matches(regions.searchKey, q),
    equals(regions.active, active),
  ],
  orderBy: {name: regions.name},
});

export const findRegion = ({db}: Transaction, id: string) =>
  db.select().from(regions).where(eq(regions.id, id));

export const insertRegion = insertInto(regions);

export async function updateRegion({db}: Transaction, {id, ...changes}: RegionChanges) {
  if (hasChanges(changes)) await db.update(regions).set(changes).where(eq(regions.id, id));
}

/** Tells the phones of these regions, or of all, that their copy of the catalogue is out of date. */
export const raiseCatalogueVersion = ({db}: Transaction, regionIds?: string[]) =>
  db
    .update(regions)
    .set({catalogueVersion: sql`${regions.catalogueVersion} + 1`})
    .where(regionIds && isAnyOf(regions.id, regionIds));
