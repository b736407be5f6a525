import {type EarningRole, pointsReasons, pointsStatuses} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {allow, anyRow, isMe} from '../access.ts';
import {instant} from '../columns.ts';
import {productRef} from './catalogue.ts';
import {userRef, userRole} from './users.ts';

export const rewardRules = pgTable(
  'reward_rules',
  {
    id: uuid().primaryKey(),
    role: userRole().$type<EarningRole>().notNull(),
    /** Null for the default rule. */
    productId: productRef(),
    pointsPerScan: integer().notNull(),
    /** Hundredths of a point for each ₹100. */
    pointsPerOrderValue: integer(),
    validFrom: date().notNull(),
    validTo: date(),
    active: boolean().notNull().default(true),
  },
  table => [
    index('reward_rules_by_product').on(table.productId, table.role),
    index('reward_rules_by_start').on(table.validFrom, table.id),
    check('rule_days_in_order', sql`${table.validFrom} <= ${table.validTo}`),
    ...allow({
      select: {admin: anyRow, system: anyRow},
      insert: {admin: anyRow},
      update: {admin: anyRow},
    }),
  ],
);

export const pointsReason = pgEnum('points_reason', pointsReasons);
export const pointsStatus = pgEnum('points_status', pointsStatuses);

export const pointsEntries = pgTable(
  'points_entries',
  {
    id: uuid().primaryKey(),
    userId: userRef().notNull(),
    delta: bigint({mode: 'number'}).notNull(),
    reason: pointsReason().notNull(),
    forReturn: boolean().notNull().default(false),
    refId: uuid().notNull(),
    status: pointsStatus().notNull(),
    /** The order's number, the reward's title or the admin's reason. */
    note: text(),
    createdAt: instant().notNull(),
  },
  table => [
    // With the last two columns, a balance is added up from the index alone.
    index('points_by_user').on(table.userId, table.createdAt, table.id, table.status, table.delta),
    ...allow({
      select: {
        admin: anyRow,
        retailer: isMe(table.userId),
        mechanic: isMe(table.userId),
        system: anyRow,
      },
      insert: {admin: anyRow, system: anyRow},
      update: {
        admin: {rows: sql`${table.status} = 'pending'`, becoming: anyRow, columns: [table.status]},
        // Erasing an account strikes its owner's details out of notes.
        system: {rows: anyRow, columns: [table.note]},
      },
    }),
  ],
);
