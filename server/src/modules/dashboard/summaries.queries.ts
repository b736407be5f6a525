import {sql} from 'drizzle-orm';
import {summaryProgress} from '../../database/schema/index.ts';
import {
  addToDailyTotals,
  addToRanking,
  allTotalFacts,
  earliestDayAt,
  EPOCH,
  rankingFacts,
  type RankingKind,
} from '../../database/summary-facts.ts';
import type {Db} from '../../database/transaction.ts';

export async function findSummarisedThrough(db: Db): Promise<string> {
  const [progress] = await db.select().from(summaryProgress);
  return progress?.through ?? EPOCH;
}

/** Holds off another run, but no reader. */
export const lockSummaries = (db: Db) => db.execute(sql`lock ${summaryProgress} in exclusive mode`);

export async function saveSummarisedThrough(db: Db, through: string): Promise<void> {
  await db.delete(summaryProgress);
  await db.insert(summaryProgress).values({through});
}

/**
 * By the database's clock, which the triggers go by. The hour lets a transaction finish that began
 * while its day was still today, and so wrote no correction.
 */
export const findLastClosedDay = async (db: Db) =>
  (
    await db.execute<{day: string}>(
      `select ${earliestDayAt(`now() - interval '1 hour'`)} - 1 as day`,
    )
  ).rows;

// Each of these two is one statement, and so one snapshot: a change is either in the records that
// it reads, with its correction deleted, or commits later and keeps its correction.

export const summariseTotals = (db: Db, after: string, through: string) =>
  db.execute(sql`
    with outdated as (delete from daily_totals where day > ${after} and day <= ${through}),
      closed as (select * from (${sql.raw(allTotalFacts)}) fact
        where day > ${after} and day <= ${through})
    ${sql.raw(addToDailyTotals('table closed'))}`);

export const summariseRanking = (
  db: Db,
  {kind, days}: {kind: RankingKind; days: number},
  after: string,
  through: string,
) =>
  db.execute(sql`
    with outdated as (delete from ranking_blocks
        where kind = ${kind} and days = ${days} and first_day > ${after} and first_day <= ${through}),
      closed as (select * from (${sql.raw(rankingFacts(kind))}) fact
        where day > ${after} and day <= ${through})
    ${sql.raw(addToRanking(kind, 'table closed', [days]))}`);

export const mergeCorrections = (db: Db) =>
  db.execute(`
    with corrected as (
      delete from daily_totals where day in (
        select day from daily_totals group by day, kind, region_id, status having count(*) > 1)
      returning *)
    ${addToDailyTotals('table corrected')}`);
