import {bigint, date, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow} from '../access.ts';
import {paise} from '../columns.ts';
import type {RankingKind, TotalKind} from '../summary-facts.ts';

// No key in these tables is unique. A correction is one more row, so writers never wait for each other.
const adminsRead = () => allow({select: {admin: anyRow}});

export const dailyTotals = pgTable(
  'daily_totals',
  {
    kind: text().$type<TotalKind>().notNull(),
    day: date().notNull(),
    regionId: uuid().notNull(),
    status: text().notNull(),
    count: integer().notNull(),
    amount: paise('amount').notNull(),
  },
  table => [index('daily_totals_by_day').on(table.day), ...adminsRead()],
);

/** What each part or retailer came to in a block of days, as three arrays of one length. */
export const rankingBlocks = pgTable(
  'ranking_blocks',
  {
    kind: text().$type<RankingKind>().notNull(),
    days: integer().notNull(),
    firstDay: date().notNull(),
    /** Null for the whole company. */
    regionId: uuid(),
    ids: uuid().array().notNull(),
    counts: bigint({mode: 'number'}).array().notNull(),
    amounts: paise('amounts').array().notNull(),
  },
  table => [
    index('ranking_blocks_by_day').on(table.kind, table.days, table.firstDay, table.regionId),
    ...adminsRead(),
  ],
);

/** Its one row holds the last day that the summaries cover. Later days are read from the records. */
export const summaryProgress = pgTable(
  'summary_progress',
  {through: date().primaryKey()},
  adminsRead,
);
