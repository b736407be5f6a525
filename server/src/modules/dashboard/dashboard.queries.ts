import type {DashboardFilters, Trend} from '@brakeline/contract';
import {desc, eq, sql} from 'drizzle-orm';
import {products, users} from '../../database/schema/index.ts';
import {
  allTotalFacts,
  rankingFacts,
  type RankingKind,
  type TotalKind,
} from '../../database/summary-facts.ts';
import type {Transaction} from '../../database/transaction.ts';
import {blocksCovering} from './blocks.ts';

const TOP_PLACES = 5;

/** Days up to `summarised` are read from the summaries, and later ones from the records. */
export type Period = DashboardFilters & {summarised: string};

const inPeriod = ({from, to, regionId}: Period) =>
  sql`day between ${from} and ${to} ${sql`and region_id = ${regionId}`.if(regionId)}`;

/** Only orders have a trend, so only their sums are split by `step`. */
export const findSums = ({db}: Transaction, period: Period, step: Trend['step']) =>
  db
    .select({
      kind: sql<TotalKind>`kind`,
      status: sql<string>`status`,
      stepStart: sql<string | null>`date_trunc(${step}, order_day::timestamp)::date`,
      count: sql`sum(count)`.mapWith(Number),
      amount: sql`sum(amount_paise)`.mapWith(Number),
    })
    .from(
      sql`(
        select kind, day, status, count, amount_paise from daily_totals
        where ${inPeriod(period)} and day <= ${period.summarised}
        union all
        select kind, day, status, count, amount_paise from (${sql.raw(allTotalFacts)}) fact
        where ${inPeriod(period)} and day > ${period.summarised}
      ) sums, lateral (select case when kind = 'orders' then day end as order_day) trend`,
    )
    .groupBy(sql`1, 2, 3`);

export type Sum = Awaited<ReturnType<typeof findSums>>[number];

/** The planner cannot see how long the arrays are, and would spill to disk or sum them twice. */
export const planForRanking = ({db}: Transaction) =>
  db.execute(`set local work_mem = '32MB'; set local max_parallel_workers_per_gather = 0`);

/** Doubles add up faster than numerics, and hold whole paise exactly as far as JavaScript does. */
function leaders(kind: RankingKind, period: Period) {
  const {from, to, regionId, summarised} = period;
  const blocks = JSON.stringify(blocksCovering(from, to < summarised ? to : summarised));
  return sql`(
    select id, sum(count::float8) as count, sum(amount::float8) as amount from (
      select unnest(ids) as id, unnest(counts) as count, unnest(amounts_paise) as amount
      from json_to_recordset(${blocks}) wanted(days int, "firstDay" date)
        join ranking_blocks block on block.days = wanted.days and first_day = "firstDay"
      where kind = ${kind} and region_id ${regionId ? sql`= ${regionId}` : sql`is null`}
      union all
      select id, count, amount from (${sql.raw(rankingFacts(kind))}) fact
      where ${inPeriod(period)} and day > ${summarised}
    ) sales
    group by id having sum(amount::float8) > 0 order by amount desc, id limit ${TOP_PLACES}
  ) leader`;
}

const leader = {
  id: sql<string>`leader.id`,
  count: sql`leader.count`.mapWith(Number),
  amount: sql`leader.amount`.mapWith(Number),
};

export const findTopParts = ({db}: Transaction, period: Period) =>
  db
    .select({
      id: leader.id,
      partNumber: products.partNumber,
      name: products.name,
      units: leader.count,
      amount: leader.amount,
    })
    .from(products)
    .innerJoin(leaders('parts', period), eq(products.id, leader.id))
    .orderBy(desc(leader.amount), leader.id);

export const findTopRetailers = ({db}: Transaction, period: Period) =>
  db
    .select({
      id: leader.id,
      shopName: users.displayName,
      orders: leader.count,
      amount: leader.amount,
    })
    .from(users)
    .innerJoin(leaders('retailers', period), eq(users.id, leader.id))
    .orderBy(desc(leader.amount), leader.id);
