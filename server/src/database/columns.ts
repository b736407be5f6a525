import {sql} from 'drizzle-orm';
import {bigint, customType, text} from 'drizzle-orm/pg-core';

/** Whole paise, so that sums in SQL and in code have the same unit. */
export const paise = (name: string) => bigint(`${name}_paise`, {mode: 'number'});

/** An instant, which code holds as ISO 8601 text. */
export const instant = customType<{data: string; driverData: string}>({
  dataType: () => 'timestamp with time zone',
  fromDriver: value => new Date(value).toISOString(),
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
