import type {WatchFilters} from '@brakeline/contract';
import {and, count, countDistinct, eq, not, sql} from 'drizzle-orm';
import {equals, isAnyOf, within} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {claims, products, qrBatches, qrCodes, regions, scans} from '../../database/schema/index.ts';
import {isComplaint} from './scans.queries.ts';

const isWatched = (filters: Slots<WatchFilters>) =>
  and(equals(scans.regionId, filters.regionId), within(scans.receivedOn, filters));

const lastSeenOn = sql<string>`max(${scans.receivedOn})`.as('last_seen_on');

/** Each list is ranked by the count that its sub-select gives this name. */
const RANK = 'rank';
const rank = sql`${sql.identifier(RANK)}`;

export const listCopiedCodes = paged({
  select: (db, filters: Slots<WatchFilters>) => {
    const seen = db
      .select({
        code: scans.code,
        mechanics: sql`${countDistinct(scans.mechanicId)} + 1`.mapWith(Number).as(RANK),
        lastSeenOn,
      })
      .from(scans)
      .where(and(not(scans.firstScannedByYou), isWatched(filters)))
      .groupBy(scans.code)
      .as('seen');
    return db.select().from(seen).$dynamic();
  },
  where: () => [],
  orderBy: {mechanics: rank, lastSeenOn: sql`${lastSeenOn}`, code: sql`code`},
  descending: true,
});

export const findBatchesOfCodes = prepared((db, {codes}: Slots<{codes: string[]}>) =>
  db
    .select({
      code: qrCodes.code,
      batchId: qrBatches.id,
      batchNumber: qrBatches.number,
      partNumber: products.partNumber,
    })
    .from(qrCodes)
    .innerJoin(qrBatches, eq(qrBatches.id, qrCodes.batchId))
    .innerJoin(products, eq(products.id, qrBatches.productId))
    .where(isAnyOf(qrCodes.code, codes)),
);

export const listSuspectRegions = paged({
  select: (db, filters: Slots<WatchFilters>) => {
    const seen = db
      .select({
        regionId: scans.regionId,
        scans: count().as(RANK),
        mechanics: countDistinct(scans.mechanicId).as('mechanics'),
        lastSeenOn,
      })
      .from(scans)
      .where(and(eq(scans.result, sql`'invalid'`), not(scans.recalled), isWatched(filters)))
      .groupBy(scans.regionId)
      .as('seen');
    return db
      .select({
        regionId: regions.id,
        regionName: regions.name,
        scans: seen.scans,
        mechanics: seen.mechanics,
        lastSeenOn: seen.lastSeenOn,
      })
      .from(seen)
      .innerJoin(regions, eq(regions.id, seen.regionId))
      .$dynamic();
  },
  where: () => [],
  orderBy: {scans: rank, regionId: regions.id},
  descending: true,
});

export const listReportedBatches = paged({
  select: (db, filters: Slots<WatchFilters>) => {
    const seen = db
      .select({batchId: scans.batchId, complaints: count().as(RANK), lastSeenOn})
      .from(claims)
      .innerJoin(scans, eq(scans.id, claims.scanId))
      .where(and(isComplaint, isWatched(filters)))
      .groupBy(scans.batchId)
      .as('seen');
    return db
      .select({
        batchId: qrBatches.id,
        batchNumber: qrBatches.number,
        partNumber: products.partNumber,
        status: qrBatches.status,
        complaints: seen.complaints,
        lastSeenOn: seen.lastSeenOn,
      })
      .from(seen)
      .innerJoin(qrBatches, eq(qrBatches.id, seen.batchId))
      .innerJoin(products, eq(products.id, qrBatches.productId))
      .$dynamic();
  },
  where: () => [],
  orderBy: {complaints: rank, batchNumber: qrBatches.number},
  descending: true,
});
