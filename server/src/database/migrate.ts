import {fileURLToPath} from 'node:url';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate as applyMigrations} from 'drizzle-orm/node-postgres/migrator';
import {Logger, runMigrations as migrateJobQueue} from 'graphile-worker';
import pg from 'pg';
import {createRoles, grantsFromPolicies} from './grants.ts';
import {routines} from './routines.ts';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Brings a database up to this release. Safe to run again, and from several machines at once. */
export async function migrate(connectionString: string): Promise<void> {
  const client = new pg.Client({connectionString});
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('brakeline migrations'))`);
    await client.query(createRoles);
    await migrateJobQueue({connectionString, logger: new Logger(() => () => {})});
    await applyMigrations(drizzle(client), {migrationsFolder});
    // One query is one transaction, so a running server never sees the grants half replaced.
    await client.query(routines + grantsFromPolicies());
  } finally {
    await client.end();
  }
}
