import {claimKinds, claimStatuses} from '@brakeline/contract';
import {type SQL, sql} from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {allow, anyRow, canRead, isMe} from '../access.ts';
import {instant, searchKeyOf} from '../columns.ts';
import {upload, uploadIndex} from './media.ts';
import {scans} from './scans.ts';
import {userRef} from './users.ts';

const claimants = (rows: SQL) => ({retailer: rows, mechanic: rows});

export const incentives = pgTable(
  'incentives',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    pointsCost: integer().notNull(),
    stock: integer().notNull(),
    imageUrl: upload(),
    active: boolean().notNull().default(true),
    searchKey: searchKeyOf('title'),
  },
  table => [
    index('incentives_by_cost').on(table.pointsCost, table.id),
    uploadIndex('incentives_by_image', table.imageUrl),
    check('stock_not_negative', sql`${table.stock} >= 0`),
    ...allow({
      select: {admin: anyRow, ...claimants(anyRow), system: anyRow},
      insert: {admin: anyRow},
      update: {admin: anyRow, system: {rows: anyRow, columns: [table.stock]}},
    }),
  ],
);

export const claimKind = pgEnum('claim_kind', claimKinds);
export const claimStatus = pgEnum('claim_status', claimStatuses);

export const claims = pgTable(
  'claims',
  {
    id: uuid().primaryKey(),
    userId: userRef().notNull(),
    kind: claimKind().notNull(),
    incentiveId: uuid().references(() => incentives.id),
    /** Copied from the incentive, so that editing it changes no past redemption. */
    incentiveTitle: text(),
    pointsCost: integer(),
    scanId: uuid().references(() => scans.id),
    // Copied from the scan, where they never change, so that counting complaints reads no scans.
    scanBatchId: uuid(),
    scanRegionId: uuid(),
    scanReceivedOn: date(),
    description: text().notNull(),
    status: claimStatus().notNull().default('submitted'),
    decisionReason: text(),
    decidedBy: userRef(),
    createdAt: instant().notNull(),
    decidedAt: instant(),
    fulfilledAt: instant(),
  },
  table => [
    index('claims_by_time').on(table.createdAt, table.id),
    index('claims_by_scan')
      .on(table.scanId)
      .where(sql`${table.scanId} is not null`),
    index('claims_by_user').on(table.userId, table.createdAt, table.id),
    index('claims_by_status').on(table.status, table.createdAt, table.id),
    ...allow({
      select: {admin: anyRow, ...claimants(isMe(table.userId))},
      insert: claimants(sql`${isMe(table.userId)} and ${table.status} = 'submitted'`),
      update: {admin: anyRow},
    }),
  ],
);

export const claimPhotos = pgTable(
  'claim_photos',
  {
    claimId: uuid()
      .notNull()
      .references(() => claims.id),
    position: integer().notNull(),
    photoUrl: upload().notNull(),
  },
  table => [
    primaryKey({name: 'claim_photos_pkey', columns: [table.claimId, table.position]}),
    uploadIndex('claim_photos_by_photo', table.photoUrl),
    ...allow({
      select: {admin: anyRow, ...claimants(canRead('claims', table.claimId))},
      insert: claimants(canRead('claims', table.claimId)),
      delete: {admin: anyRow},
    }),
  ],
);
