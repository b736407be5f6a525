import type {BatchFilters, ById, ScanResult} from '@brakeline/contract';
import {eq, getTableColumns, sql} from 'drizzle-orm';
import {equals, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {products, qrBatches, scans} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';

const selectBatches = (db: Db) =>
  db
    .select({
      ...getTableColumns(qrBatches),
      partNumber: products.partNumber,
      productName: products.name,
      imageUrl: products.imageUrl,
    })
    .from(qrBatches)
    .innerJoin(products, eq(products.id, qrBatches.productId))
    .$dynamic();

export const listBatches = paged({
  select: selectBatches,
  where: ({q, status}: Slots<BatchFilters>) => [
    matches(sql`(${qrBatches.number} || ' ' || ${products.searchKey})`, q),
    equals(qrBatches.status, status),
  ],
  orderBy: {number: qrBatches.number},
  descending: true,
});

export const findBatch = prepared((db, {id}: Slots<ById>) =>
  selectBatches(db).where(eq(qrBatches.id, id)),
);

const countOf = (result: ScanResult) =>
  sql`count(*) filter (where ${eq(scans.result, result)})`.mapWith(Number);

export const countScansOfBatch = prepared((db, {id}: Slots<ById>) =>
  db
    .select({scanned: countOf('genuine'), duplicates: countOf('duplicate')})
    .from(scans)
    .where(eq(scans.batchId, id)),
);

export const findMechanicsOfBatch = ({db}: Transaction, id: string) =>
  db.selectDistinct({id: scans.mechanicId}).from(scans).where(eq(scans.batchId, id));

/** A lock for `update` waits for the batch's scans and holds new ones off. The other lets them pass. */
export const lockBatch = ({db}: Transaction, id: string, strength: 'update' | 'no key update') =>
  db.select().from(qrBatches).where(eq(qrBatches.id, id)).for(strength);

export const insertBatch = insertInto(qrBatches);

export const updateBatch = (
  {db}: Transaction,
  id: string,
  changes: Pick<typeof qrBatches.$inferInsert, 'status' | 'statusReason' | 'generated'>,
) => db.update(qrBatches).set(changes).where(eq(qrBatches.id, id));
