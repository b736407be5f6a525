import type {WatchFilters} from '@brakeline/contract';
import {and, count, countDistinct, eq, not, sql, type SQLWrapper} from 'drizzle-orm';
import {equals, isAnyOf, within} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {claims, products, qrBatches, qrCodes, regions, scans} from '../../database/schema/index.ts';
import {isComplaint} from './scans.queries.ts';

const isWatched = (
  filters: Slots<WatchFilters>,
  regionId: SQLWrapper = scans.regionId,
  day: SQLWrapper = scans.receivedOn,
) => and(equals(regionId, filters.regionId), within(day, filters));

const latest = (day: SQLWrapper) => sql<string>`max(${day})`.as('last_seen_on');
const lastSeenOn = latest(scans.receivedOn);

/** Each list is ranked by the count that its sub-select gives this name. */
const RANK = 'rank';
const rank = sql`${sql.identifier(RANK)}`;

export const listCopiedCodes = paged({
  select: (db, filters: Slots<WatchFilters>) => {
    // Grouping twice follows the index, where a distinct count would sort each code's rows.
    const byMechanic = db
      .select({code: scans.code, lastSeenOn})
      .from(scans)
      .where(and(not(scans.firstScannedByYou), isWatched(filters)))
      .groupBy(scans.code, scans.mechanicId)
      .as('by_mechanic');
    const seen = db
      .select({
        code: byMechanic.code,
        mechanics: sql`${count()} + 1`.mapWith(Number).as(RANK),
        lastSeenOn: latest(byMechanic.lastSeenOn),
      })
      .from(byMechanic)
      .groupBy(byMechanic.code)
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
      .select({
        batchId: claims.scanBatchId,
        complaints: count().as(RANK),
        lastSeenOn: latest(claims.scanReceivedOn),
      })
      .from(claims)
      .where(and(isComplaint, isWatched(filters, claims.scanRegionId, claims.scanReceivedOn)))
      .groupBy(claims.scanBatchId)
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
