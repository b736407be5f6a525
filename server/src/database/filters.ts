import {searchWords} from '@brakeline/contract';
import {and, eq, gte, lte, type SQL, type SQLWrapper, sql} from 'drizzle-orm';

export function likePatterns(q = ''): string[] | undefined {
  const patterns = searchWords(q).map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return patterns.length > 0 ? patterns : undefined;
}

// Each of these is no condition at all when its value was not given.

export const equals = (column: SQLWrapper, slot?: SQL) => slot && eq(column, slot);

/**
 * `q` is the slot that `paged` makes of a search text. The planner expects a bare LIKE to match
 * almost nothing, and would read every row where it can stop at a full page.
 */
export const matches = (searchKey: SQLWrapper, q?: SQL) =>
  q && sql`coalesce(${searchKey} like all(${q}), false)`;

export const within = (day: SQLWrapper, {from, to}: {from?: SQL | string; to?: SQL | string}) =>
  and(from ? gte(day, from) : undefined, to ? lte(day, to) : undefined);

/** Takes the list as one parameter, so it may be of any length. */
export const isAnyOf = (column: SQLWrapper, list: SQL | readonly string[]) =>
  sql`${column} = any(${Array.isArray(list) ? sql.param(list) : list})`;

/** `isAnyOf` for ids. The sub-select hides how many there are, which would have each call planned afresh. */
export const isAmong = (column: SQLWrapper, ids: SQL) =>
  isAnyOf(column, sql`(select ${ids}::uuid[])::uuid[]`);
