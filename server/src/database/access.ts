import {SQL, sql} from 'drizzle-orm';
import {type AnyPgColumn, type PgPolicy, pgPolicy} from 'drizzle-orm/pg-core';
import {type DatabaseRole, databaseRoles, roleName, USER_SETTING} from './roles.ts';

const commands = ['select', 'insert', 'update', 'delete'] as const;

/** The rows that a role may touch. An update may also limit the columns, and what a row becomes. */
type Rule = SQL | {rows: SQL; becoming?: SQL; columns?: AnyPgColumn[]};
type Rules = Partial<Record<(typeof commands)[number], Partial<Record<DatabaseRole, Rule>>>>;

export const columnLimits = new WeakMap<PgPolicy, AnyPgColumn[]>();

/** A table's row-level policies. Its grants follow from them, so what is not listed is denied. */
export function allow(rules: Rules): PgPolicy[] {
  return commands.flatMap(command =>
    databaseRoles.flatMap(role => {
      const rule = rules[command]?.[role];
      if (!rule) return [];
      const {rows, becoming, columns}: Exclude<Rule, SQL> =
        rule instanceof SQL ? {rows: rule} : rule;
      const policy = pgPolicy(`${role}_${command}`, {
        for: command,
        to: roleName(role),
        ...(command === 'insert' ? {withCheck: rows} : {using: rows, withCheck: becoming}),
      });
      if (columns) columnLimits.set(policy, columns);
      return policy;
    }),
  );
}

export const anyRow = sql`true`;

// As sub-selects, these two are worked out once per statement instead of once per row.
const myId = sql.raw(`(select current_setting('${USER_SETTING}')::uuid)`);
const myRetailers = sql`array(select id from users where assigned_salesman_id = ${myId})`;

export const isMe = (userId: AnyPgColumn | SQL) => sql`${userId} = ${myId}`;
export const isMyRetailer = (retailerId: AnyPgColumn) => sql`${retailerId} = any(${myRetailers})`;

/** True where the caller may read the row of `table` that has this id. */
export const canRead = (table: string, id: AnyPgColumn) =>
  sql`(select true from ${sql.raw(table)} parent where parent.id = ${id})`;

export const everyUser = <R extends Rule>(rule: R) => ({
  admin: rule,
  salesman: rule,
  retailer: rule,
  mechanic: rule,
});

/** A retailer's trade is open to that retailer, their present salesman and admins. */
export const tradeOf = (retailerId: AnyPgColumn) => ({
  admin: anyRow,
  salesman: isMyRetailer(retailerId),
  retailer: isMe(retailerId),
});
