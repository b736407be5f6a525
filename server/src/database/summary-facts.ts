/**
 * What each record adds to the dashboard, as SQL over a table or over one changed row. Live reads,
 * the nightly summaries and their triggers are all built from these, so they cannot disagree.
 */

export const totalSources = {
  orders: {day: 'placed_on', status: 'status', amount: 'total_paise'},
  payments: {day: 'paid_on', status: 'status', amount: 'amount_paise'},
  scans: {day: 'received_on', status: 'result', amount: null},
  commissions: {day: 'date', status: 'status', amount: 'amount_paise'},
};
export const totalKinds = ['orders', 'payments', 'scans', 'commissions'] as const;
export type TotalKind = (typeof totalKinds)[number];

/** Has the columns of `daily_totals`. */
export function totalFacts(kind: TotalKind, rows = `public.${kind}`, sign = 1) {
  const {day, status, amount} = totalSources[kind];
  return `
    select '${kind}'::text as kind, ${day} as day, region_id, ${status}::text as status,
      ${sign} as count, ${sign} * ${amount ?? 0}::bigint as amount_paise
    from ${rows} record`;
}

export const allTotalFacts = totalKinds.map(kind => totalFacts(kind)).join(' union all ');

export const addToDailyTotals = (facts: string) => `
  insert into public.daily_totals (kind, day, region_id, status, count, amount_paise)
  select kind, day, region_id, status, sum(count), sum(amount_paise) from (${facts}) fact
  group by day, kind, region_id, status order by day`;

export const rankingKinds = ['parts', 'retailers'] as const;
export type RankingKind = (typeof rankingKinds)[number];

export const rankingFacts = (
  kind: RankingKind,
  {orders = 'public.orders', lines = 'public.order_lines', sign = 1} = {},
) =>
  ({
    parts: `
      select placed_on as day, region_id, product_id as id,
        ${sign} * qty::bigint as count, ${sign} * qty * unit_price_paise as amount
      from ${orders} sale join ${lines} line on line.order_id = sale.id
      where status <> 'cancelled'`,
    retailers: `
      select placed_on as day, region_id, retailer_id as id,
        ${sign}::bigint as count, ${sign} * total_paise as amount
      from ${orders} sale where status <> 'cancelled'`,
  })[kind];

/**
 * Thousands of parts sell each day, so a year of daily sums is too much to add up. Rankings are
 * kept in blocks of these many days, counted from `EPOCH`. About ten make up any year.
 */
export const BLOCK_LENGTHS = [128, 64, 32, 16, 8, 4, 1];
export const EPOCH = '1970-01-01';

export const addToRanking = (kind: RankingKind, facts: string, lengths = BLOCK_LENGTHS) => `
  insert into public.ranking_blocks (kind, days, first_day, region_id, ids, counts, amounts_paise)
  select '${kind}', days, first_day, region_id, array_agg(id), array_agg(count), array_agg(amount)
  from (
    select days, first_day, region_id, id, sum(count)::bigint as count, sum(amount)::bigint as amount
    from (${facts}) fact, unnest(array[${lengths.join()}]) days,
      lateral (select day - (day - date '${EPOCH}') % days as first_day) block
    group by days, first_day, id, rollup (region_id)
  ) summed
  group by days, first_day, region_id`;

/** The day that it is in the last time zone on Earth. Every earlier day has ended everywhere. */
export const earliestDayAt = (instant: string) => `((${instant}) at time zone 'Etc/GMT+12')::date`;
