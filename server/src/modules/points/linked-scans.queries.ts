import {eq} from 'drizzle-orm';
import {isAnyOf} from '../../database/filters.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {products, scans} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';

const findScans = prepared((db, {ids}: Slots<{ids: string[]}>) =>
  db
    .select({
      id: scans.id,
      code: scans.code,
      result: scans.result,
      recalled: scans.recalled,
      scannedAt: scans.scannedAt,
      batchId: scans.batchId,
      regionId: scans.regionId,
      receivedOn: scans.receivedOn,
      product: {partNumber: products.partNumber, name: products.name},
    })
    .from(scans)
    .leftJoin(products, eq(products.id, scans.productId))
    .where(isAnyOf(scans.id, ids)),
);

/** Those of the scans that the caller may read. Retailers have no grant on them, so lists cannot join. */
export async function findLinkedScans(tx: Transaction, scanIds: readonly (string | null)[]) {
  const ids = scanIds.filter(id => id !== null);
  const rows = tx.role === 'retailer' || ids.length === 0 ? [] : await findScans(tx, {ids});
  return new Map<string | null, (typeof rows)[number]>(rows.map(scan => [scan.id, scan]));
}
