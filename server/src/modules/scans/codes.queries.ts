import type {LabelRange} from '@brakeline/contract';
import {and, between, eq, exists, isNull, sql} from 'drizzle-orm';
import {prepared, type Slots} from '../../database/prepared.ts';
import {products, qrBatches, qrCodes} from '../../database/schema/index.ts';
import {scannedProduct} from './scans.queries.ts';

const isItsBatch = eq(qrBatches.id, qrCodes.batchId);
const isItsProduct = eq(products.id, qrBatches.productId);

/**
 * Gives a row only to the first who asks while the batch is active. It holds the batch's key, so
 * a recall either comes first or waits for this scan, and then finds its mechanic.
 */
export const claimCode = prepared(
  (db, {code, ...claim}: Slots<{code: string; scannedBy: string; scannedAt: string}>) => {
    const activeBatch = db
      .select({id: qrBatches.id})
      .from(qrBatches)
      .where(and(isItsBatch, eq(qrBatches.status, sql`'active'`)))
      .for('key share');
    return db
      .update(qrCodes)
      .set(claim)
      .from(qrBatches)
      .innerJoin(products, isItsProduct)
      .where(
        and(eq(qrCodes.code, code), isNull(qrCodes.scannedBy), isItsBatch, exists(activeBatch)),
      )
      .returning({batchId: qrCodes.batchId, product: scannedProduct});
  },
);

export const findCode = prepared((db, {code}: Slots<{code: string}>) =>
  db
    .select({
      batchId: qrCodes.batchId,
      status: qrBatches.status,
      scannedBy: qrCodes.scannedBy,
      scannedAt: qrCodes.scannedAt,
      product: scannedProduct,
    })
    .from(qrCodes)
    .innerJoin(qrBatches, isItsBatch)
    .innerJoin(products, isItsProduct)
    .where(eq(qrCodes.code, code)),
);

export interface Label {
  serial: number;
  code: string;
}

export const findLabels = prepared(
  (db, {batchId, first, last}: Slots<LabelRange & {batchId: string}>) =>
    db
      .select({serial: qrCodes.serial, code: qrCodes.code})
      .from(qrCodes)
      .where(and(eq(qrCodes.batchId, batchId), between(qrCodes.serial, first, last)))
      .orderBy(qrCodes.serial),
);
