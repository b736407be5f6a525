import type {ById, Scan, ScanFilters} from '@brakeline/contract';
import {and, count, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';
import {equals, matches, within} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {claims, products, qrBatches, regions, scans, users} from '../../database/schema/index.ts';
import type {Db} from '../../database/transaction.ts';

export const scannedProduct = {
  id: products.id,
  partNumber: products.partNumber,
  name: products.name,
  vehicleFit: products.vehicleFit,
  imageUrl: products.imageUrl,
};

const scanFields = {...getTableColumns(scans), product: scannedProduct};

export const findScan = prepared((db, {id}: Slots<ById>) =>
  db
    .select(scanFields)
    .from(scans)
    .leftJoin(products, eq(products.id, scans.productId))
    .where(eq(scans.id, id)),
);

export const isComplaint = sql`${claims.kind} = 'product_issue' and ${claims.scanId} is not null`;
const isReported = sql`exists (
  select from ${claims} where ${claims.scanId} = ${scans.id} and ${isComplaint})`;

type ScanSearch = Omit<ScanFilters, 'result'> & Partial<Pick<Scan, 'code' | 'result' | 'recalled'>>;

export const listScans = paged({
  select: db =>
    db
      .select({
        ...scanFields,
        mechanicName: users.name,
        regionName: regions.name,
        batchRecalled: sql<boolean>`(
          select ${qrBatches.status} = 'recalled' from ${qrBatches}
          where ${qrBatches.id} = ${scans.batchId}) is true`,
      })
      .from(scans)
      .innerJoin(users, eq(users.id, scans.mechanicId))
      .innerJoin(regions, eq(regions.id, scans.regionId))
      .leftJoin(products, eq(products.id, scans.productId))
      .$dynamic(),
  where: (filters: Slots<ScanSearch>) => [
    matches(products.searchKey, filters.q),
    equals(scans.code, filters.code),
    equals(scans.mechanicId, filters.mechanicId),
    equals(scans.regionId, filters.regionId),
    equals(scans.batchId, filters.batchId),
    equals(scans.recalled, filters.recalled),
    filters.reported && isReported,
    within(scans.receivedOn, filters),
  ],
  byIndex: {filter: 'result', column: scans.result},
  orderBy: {receivedOn: scans.receivedOn, id: scans.id},
  descending: true,
});

const selectDayCount = (db: Db, {mechanicId, receivedOn}: {mechanicId: SQL; receivedOn: SQL}) =>
  db
    .select({count: count()})
    .from(scans)
    .where(and(eq(scans.mechanicId, mechanicId), eq(scans.receivedOn, receivedOn)));

export const countScansOfDay = prepared(
  (db, day: Slots<{mechanicId: string; receivedOn: string}>) => selectDayCount(db, day),
);

/** Numbers the scan after the mechanic's others of that day, so it needs the mechanic's lock. */
export const insertScan = prepared(
  (db, scan: Slots<Omit<typeof scans.$inferSelect, 'numberInDay'>>) =>
    db
      .insert(scans)
      .values({...scan, numberInDay: sql`${selectDayCount(db, scan)} + 1`})
      .returning({numberInDay: scans.numberInDay}),
);
