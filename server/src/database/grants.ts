import {is} from 'drizzle-orm';
import {CasingCache} from 'drizzle-orm/casing';
import {getTableConfig, PgTable} from 'drizzle-orm/pg-core';
import {columnLimits} from './access.ts';
import {databaseRoles, roleName} from './roles.ts';
import * as schema from './schema/index.ts';

const everyRole = databaseRoles.map(roleName).join(', ');

/** Roles belong to the whole cluster, so another database may be creating them at this moment. */
export const createRoles = databaseRoles
  .map(roleName)
  .flatMap(role => [
    `if to_regrole('${role}') is null then create role ${role}; end if`,
    `if not pg_has_role('${role}', 'usage') then grant ${role} to current_user; end if`,
  ])
  .map(
    step =>
      `do $$ begin ${step}; exception when duplicate_object or unique_violation then null; end $$;`,
  )
  .join('\n');

/** The owner of another installation on the cluster holds the same roles, and must stay out. */
export const closeToOthers = `do $$ begin
  execute format('revoke connect on database %I from public', current_database());
end $$;`;

/** Grants each role exactly the commands, and columns, that it has a policy for. */
export function grantsFromPolicies(): string {
  const casing = new CasingCache('snake_case');
  const grants = Object.values(schema)
    .filter(item => is(item, PgTable))
    .map(table => getTableConfig(table))
    .flatMap(({name, policies}) =>
      policies.map(policy => {
        const columns = columnLimits
          .get(policy)
          ?.map(column => `"${casing.getColumnCasing(column)}"`);
        return `grant ${policy.for} ${columns ? `(${columns.join(', ')})` : ''} on ${name} to ${policy.to};`;
      }),
    );
  return [
    `grant usage on schema public to ${everyRole};`,
    `revoke all on all tables in schema public from ${everyRole};`,
    ...grants.sort(),
  ].join('\n');
}
