import {bigint, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow} from '../access.ts';
import {instant} from '../columns.ts';
import {userRef} from './users.ts';

const system = {system: anyRow};

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey(),
    userId: userRef().notNull(),
    codeHash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    index('sign_in_codes_by_user').on(table.userId),
    ...allow({select: system, insert: system, delete: system}),
  ],
);

/** One sign-in on one device. Deleting the row ends it. */
export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: userRef().notNull(),
    /** How many times the refresh token has rotated. */
    generation: integer().notNull().default(0),
    refreshedAt: instant().notNull(),
  },
  table => [
    index('sessions_by_user').on(table.userId),
    ...allow({select: system, insert: system, update: system, delete: system}),
  ],
);

/** In the shape that rate-limiter-flexible expects. Only the database's owner reaches it. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({mode: 'number'}),
}).enableRLS();
