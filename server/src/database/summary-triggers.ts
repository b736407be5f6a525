import {
  addToDailyTotals,
  addToRanking,
  earliestDayAt,
  rankingFacts,
  rankingKinds,
  totalFacts,
  totalKinds,
  totalSources,
} from './summary-facts.ts';

interface Correction {
  name: string;
  table: string;
  /** The column that dates a new row. Without one, only updates are followed. */
  day?: string;
  /** What of a row matters to the summary. */
  watched(row: string): string[];
  facts(rows: string, sign: number): string;
  add(facts: string): string;
}

function triggersOf({name, table, day, watched, facts, add}: Correction): string {
  const added = facts('(select new.*)', 1);
  const removed = facts('(select old.*)', -1);
  const onUpdate = `
    create or replace function ${name}() returns trigger
      language plpgsql security definer set search_path = '' as $$
    begin
      if tg_op = 'INSERT' then ${add(added)};
      else ${add(`${removed} union all ${added}`)};
      end if;
      return null;
    end $$;
    revoke all on function ${name} from public;
    create or replace trigger ${name}_changed after update on ${table} for each row
      when ((${watched('old').join()}) is distinct from (${watched('new').join()}))
      execute function ${name}();`;
  // Today's rows are read live, so placing an order or scanning runs none of this.
  // It waits for the commit, by when an order has its lines.
  const onBackdatedInsert = `
    drop trigger if exists ${name}_backdated on ${table};
    create constraint trigger ${name}_backdated after insert on ${table}
      initially deferred for each row
      when (new.${day} < ${earliestDayAt('now()')}) execute function ${name}();`;
  return day ? onUpdate + onBackdatedInsert : onUpdate;
}

const columnsOf = (row: string, columns: (string | null)[]) =>
  columns.filter(Boolean).map(column => `${row}.${column}`);

const corrections: Correction[] = [
  ...totalKinds.map((kind): Correction => ({
    name: `correct_total_of_${kind}`,
    table: kind,
    day: totalSources[kind].day,
    watched: row => columnsOf(row, ['region_id', ...Object.values(totalSources[kind])]),
    facts: (rows, sign) => totalFacts(kind, rows, sign),
    add: addToDailyTotals,
  })),
  ...rankingKinds.map((kind): Correction => ({
    name: `correct_ranking_of_${kind}`,
    table: 'orders',
    day: 'placed_on',
    watched: row =>
      columnsOf(row, ['placed_on', 'region_id', 'total_paise', `status = 'cancelled'`]),
    facts: (orders, sign) => rankingFacts(kind, {orders, sign}),
    add: facts => addToRanking(kind, facts),
  })),
  {
    name: 'correct_ranking_for_line',
    table: 'order_lines',
    watched: row => columnsOf(row, ['qty', 'unit_price_paise']),
    facts: (lines, sign) => rankingFacts('parts', {lines, sign}),
    add: facts => addToRanking('parts', facts),
  },
];

/** Keep the dashboard's summaries exact: a change adds its difference, in its own transaction. */
export const summaryTriggers = corrections.map(triggersOf).join('\n');
