import {limits, type Page, type Paging} from '@brakeline/contract';
import {
  and,
  asc,
  Column,
  desc,
  is,
  type Placeholder,
  type SQL,
  type SQLWrapper,
  sql,
} from 'drizzle-orm';
import type {PgSelect} from 'drizzle-orm/pg-core';
import {Refusal} from '../platform/refusal.ts';
import {postgresError} from './errors.ts';
import {likePatterns} from './filters.ts';
import {prepared, type Slots} from './prepared.ts';
import type {Db, Transaction} from './transaction.ts';

const DEFAULT_PAGE_SIZE = 50;
/** Each has a statement of its own, and a page is cut from the next largest. */
const PLANNED_SIZES = [20, DEFAULT_PAGE_SIZE, limits.pageSize];
const DATA_EXCEPTION = '22';

// No stored text holds a NUL, so it can part a cursor's values.
export const writeCursor = (values: unknown[]) =>
  Buffer.from(values.join('\0')).toString('base64url');
const readCursor = (cursor: string) => Buffer.from(cursor, 'base64url').toString().split('\0');

// Drizzle takes SQL for a limit, though its types do not say so, and makes a number a parameter.
const writtenIn = (rows: number) => sql`${rows}`.inlineParams() as unknown as Placeholder;

const typeOf = (column: Column) => sql.raw(column.getSQLType());

/** A planner that sees where a page starts makes a new plan for every call. */
const unseen = (value: Placeholder, column: SQLWrapper) =>
  is(column, Column) ? sql`(select ${value}::${typeOf(column)})` : value;

type RowOf<Query extends PgSelect> = Query['_']['result'][number];

interface List<Filters, Query extends PgSelect> {
  select(db: Db, slots: Slots<Filters>): Query;
  where(slots: Slots<Filters>): (SQL | undefined)[];
  /** Selected fields, never null, that together tell any two rows apart. */
  orderBy: Record<string, SQLWrapper>;
  descending?: boolean;
  /**
   * Writes the limit into the statement, which lets PostgreSQL keep one plan. That saves a busy
   * list a third of its cost, but suits only one whose best plan is the same for any filter value.
   */
  samePlanForAll?: true;
  /**
   * A filter on a column that leads an index of its own, such as a status. Most rows share one
   * value, so the planner would walk the whole list for a rare one unless held to that index.
   */
  byIndex?: {filter: keyof Filters; column: Column};
}

/** A list that is read from where its last page ended, so that a late page costs what the first does. */
export function paged<Filters extends object, Query extends PgSelect>(list: List<Filters, Query>) {
  const fields = Object.keys(list.orderBy);
  const columns = Object.values(list.orderBy);
  const lastSeen = columns.map((column, index) => unseen(sql.placeholder(`last${index}`), column));
  const afterLastSeen = sql`${columns} ${sql.raw(list.descending ? '<' : '>')} ${lastSeen}`;

  const readUpTo = (rows: number) =>
    prepared((db, slots: Slots<Filters>) => {
      const {filter, column} = list.byIndex ?? {};
      const value = filter && slots[filter];
      const leading = column && value ? [column] : [];
      return list
        .select(db, slots)
        .where(
          and(
            ...list.where(slots),
            // After a plain `=` the planner would drop the column from the order.
            ...leading.map(led => sql`${led} = any(array[${value}::${typeOf(led)}])`),
            'last0' in slots ? afterLastSeen : undefined,
          ),
        )
        .orderBy(...[...leading, ...columns].map(list.descending ? desc : asc))
        .limit(list.samePlanForAll ? writtenIn(rows) : rows);
    });
  const readers = new Map<number, ReturnType<typeof readUpTo>>();

  return async (
    tx: Transaction,
    request: Filters & Paging & {q?: string},
  ): Promise<Page<RowOf<Query>>> => {
    const {limit = DEFAULT_PAGE_SIZE, cursor} = request;
    const last = cursor ? readCursor(cursor) : [];
    if (cursor && last.length !== fields.length) throw new Refusal('bad_cursor');

    const size = PLANNED_SIZES.find(planned => planned >= limit) ?? limit;
    const read = readers.get(size) ?? readUpTo(size + 1);
    readers.set(size, read);
    const after = Object.fromEntries(last.map((value, index) => [`last${index}`, value]));
    const values = Object.assign(after, request, {q: likePatterns(request.q)});
    const rows = await read(tx, values).catch((error: unknown) => {
      const unreadable = cursor && postgresError(error)?.code?.startsWith(DATA_EXCEPTION);
      throw unreadable ? new Refusal('bad_cursor') : error;
    });

    const items = rows.slice(0, limit);
    const end = rows.length > limit ? items.at(-1) : undefined;
    return {items, nextCursor: end ? writeCursor(fields.map(field => end[field])) : null};
  };
}
