import {batchStatuses, scanResults} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {allow, anyRow, isMe} from '../access.ts';
import {instant} from '../columns.ts';
import {productRef} from './catalogue.ts';
import {regionRef, userRef} from './users.ts';

export const batchStatus = pgEnum('batch_status', batchStatuses);

export const qrBatches = pgTable(
  'qr_batches',
  {
    id: uuid().primaryKey(),
    number: integer().generatedAlwaysAsIdentity(),
    productId: productRef().notNull(),
    quantity: integer().notNull(),
    status: batchStatus().notNull().default('active'),
    createdAt: instant().notNull(),
  },
  () =>
    allow({
      select: {admin: anyRow, system: anyRow},
      insert: {admin: anyRow},
      update: {admin: anyRow},
    }),
);

export const qrCodes = pgTable(
  'qr_codes',
  {
    code: text().primaryKey(),
    batchId: uuid()
      .notNull()
      .references(() => qrBatches.id),
    /** Its place in the batch, from 1. */
    serial: integer().notNull(),
    scannedBy: userRef(),
    scannedAt: instant(),
  },
  table => [
    uniqueIndex('qr_codes_by_batch').on(table.batchId, table.serial),
    ...allow({
      select: {admin: anyRow, system: anyRow},
      insert: {admin: anyRow},
      update: {
        system: {
          rows: sql`${table.scannedBy} is null`,
          becoming: anyRow,
          columns: [table.scannedBy, table.scannedAt],
        },
      },
    }),
  ],
);

export const scanResult = pgEnum('scan_result', scanResults);

export const scans = pgTable(
  'scans',
  {
    id: uuid().primaryKey(),
    clientId: uuid().notNull(),
    mechanicId: userRef().notNull(),
    regionId: regionRef().notNull(),
    code: text().notNull(),
    result: scanResult().notNull(),
    recalled: boolean().notNull().default(false),
    points: integer().notNull().default(0),
    productId: productRef(),
    batchId: uuid().references(() => qrBatches.id),
    firstScannedAt: instant(),
    firstScannedByYou: boolean(),
    receivedOn: date().notNull(),
    numberInDay: integer().notNull(),
    scannedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('scans_by_mechanic_day').on(table.mechanicId, table.receivedOn, table.numberInDay),
    uniqueIndex('scans_one_genuine')
      .on(table.code)
      .where(sql`${table.result} = 'genuine'`),
    ...allow({select: {admin: anyRow, mechanic: isMe(table.mechanicId)}, insert: {system: anyRow}}),
  ],
);
