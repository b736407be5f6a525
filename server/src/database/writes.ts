import {getTableColumns, type SQL, sql} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import {prepared, type Slots} from './prepared.ts';
import type {Transaction} from './transaction.ts';

const ROWS_PER_STATEMENT = 5000;

/** A prepared insert of one row. */
export function insertInto<Table extends PgTable>(table: Table) {
  const insert = prepared((db, slots: Slots<object>) =>
    db.insert<PgTable>(table).values({...slots}),
  );
  return async (tx: Transaction, row: Table['$inferInsert']): Promise<void> => {
    await insert(tx, row);
  };
}

const nameOf = (column: PgColumn) =>
  sql.identifier(column.keyAsName ? toSnakeCase(column.name) : column.name);
const list = (items: SQL[]) => sql.join(items, sql`, `);

/** Inserts any number of rows. They travel as JSON, which is far quicker than a parameter per cell. */
export async function insertMany<Table extends PgTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  onConflict: SQL = sql``,
): Promise<void> {
  const given = Object.entries<PgColumn>(getTableColumns(table))
    .filter(([key]) => rows.some(row => Reflect.get(row, key) !== undefined))
    .map(([key, column]) => ({field: sql.identifier(key), column}));
  const targets = list(given.map(({column}) => sql`${nameOf(column)}`));
  const shape = list(given.map(({field, column}) => sql`${field} ${sql.raw(column.getSQLType())}`));
  const values = list(
    given.map(({field, column}) =>
      column.default === undefined
        ? sql`${field}`
        : sql`coalesce(${field}, ${sql.param(column.default, column)})`,
    ),
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT));
    await tx.db.execute(sql`
      insert into ${table} (${targets})
      select ${values} from json_to_recordset(${json}) as given(${shape}) ${onConflict}`);
  }
}

/** Drizzle refuses an update that sets nothing. */
export const hasChanges = (changes: object) =>
  Object.values(changes).some(value => value !== undefined);
