import {type SQL, sql} from 'drizzle-orm';
import type {Db, Transaction} from './transaction.ts';

/** Stand for a query's values while it is built. A value that was not given has no slot. */
export type Slots<Values> = {
  [Name in keyof Values]: undefined extends Values[Name] ? SQL | undefined : SQL;
};

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

let statementCount = 0;

/**
 * A query that is built and planned once per connection, role and set of given values.
 * Building costs more than running a simple query, so every busy path uses this.
 */
export function prepared<Values extends object, Result>(
  build: (db: Db, slots: Slots<Values>) => {prepare(name: string): Statement<Result>},
) {
  const statementsOf = new WeakMap<Db, Map<string, Statement<Result>>>();

  return ({db, role}: Transaction, values: Values): Promise<Result> => {
    const given = values as Record<string, unknown>;
    const names = Object.keys(given)
      .filter(name => given[name] !== undefined)
      .sort();
    const variant = `${role} ${names.join()}`;
    const statements = statementsOf.get(db) ?? new Map<string, Statement<Result>>();
    let statement = statements.get(variant);
    if (!statement) {
      const slots = Object.fromEntries(names.map(name => [name, sql`${sql.placeholder(name)}`]));
      statement = build(db, slots as Slots<Values>).prepare(`statement_${++statementCount}`);
      statementsOf.set(db, statements.set(variant, statement));
    }
    return statement.execute(given);
  };
}
