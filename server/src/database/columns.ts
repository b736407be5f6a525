import {sql} from 'drizzle-orm';
import {bigint, customType, text} from 'drizzle-orm/pg-core';

/** Whole paise, so that sums in SQL and in code have the same unit. */
export const paise = (name: string) => bigint(`${name}_paise`, {mode: 'number'});

const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;

/** A `Date` reads any zone, but costs a twentieth of a list's time. */
function toIso(stored: string): string {
  const [, day, time, fraction = ''] = IN_UTC.exec(stored) ?? [];
  return day ? `${day}T${time}.${fraction.padEnd(3, '0')}Z` : new Date(stored).toISOString();
}

/** An instant, which code holds as ISO 8601 text. */
export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: toIso,
});

/** The contract's `searchKey` of these columns, kept current by the database. */
export const searchKeyOf = (...columns: string[]) =>
  text()
    .notNull()
    .generatedAlwaysAs(
      sql.raw(
        columns
          .map(column => `lower(regexp_replace(coalesce(${column}, ''), '[[:space:]-]', '', 'g'))`)
          .join(` || ' ' || `),
      ),
    );
