import {batchStatuses, scanResults} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {
  boolean,
  date,
  index,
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
    /** How many of its codes have been made so far. */
    generated: integer().notNull().default(0),
    status: batchStatus().notNull().default('active'),
    statusReason: text(),
    createdAt: instant().notNull(),
  },
  table => [
    uniqueIndex('qr_batches_by_number').on(table.number),
    ...allow({
      select: {
        admin: anyRow,
        // The row rule of scans narrows these to the mechanic's own.
        mechanic: sql`${table.status} = 'recalled' and (select true from scans where batch_id = ${table.id} limit 1)`,
        system: anyRow,
      },
      insert: {admin: anyRow},
      update: {
        admin: {rows: anyRow, columns: [table.status, table.statusReason]},
        system: {rows: anyRow, columns: [table.generated]},
      },
    }),
  ],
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
      insert: {system: anyRow},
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
    // Nulls never clash, so a code has one genuine scan and any number of others.
    uniqueIndex('scans_by_code').on(table.code, sql`nullif(${table.result} = 'genuine', false)`),
    index('scans_by_day').on(table.receivedOn, table.id),
    index('scans_by_region').on(table.regionId, table.receivedOn, table.id),
    index('scans_by_result').on(table.result, table.receivedOn, table.id, table.recalled),
    index('scans_by_batch').on(table.batchId, table.receivedOn, table.id, table.result),
    // The counterfeit watch reads these two alone, and a genuine scan writes to neither.
    index('scans_of_copies')
      .on(table.code, table.mechanicId, table.receivedOn, table.regionId)
      .where(sql`not ${table.firstScannedByYou}`),
    index('scans_unrecognised')
      .on(table.regionId, table.mechanicId, table.receivedOn)
      .where(sql`${table.result} = 'invalid' and not ${table.recalled}`),
    ...allow({
      select: {admin: anyRow, mechanic: isMe(table.mechanicId), system: anyRow},
      insert: {system: anyRow},
      // For erasure: text that is no pack code may be someone's payment address.
      update: {system: {rows: sql`${table.batchId} is null`, columns: [table.code]}},
    }),
  ],
);
