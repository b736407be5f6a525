import {hash} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {drizzle} from 'drizzle-orm/node-postgres';
import {migrate as applyMigrations} from 'drizzle-orm/node-postgres/migrator';
import {Logger, runMigrations as migrateJobQueue} from 'graphile-worker';
import pg from 'pg';
import {SetupError} from '../platform/settings.ts';
import {postgresError} from './errors.ts';
import {closeToOthers, createRoles, grantsFromPolicies} from './grants.ts';
import {routines} from './routines.ts';

const INSUFFICIENT_PRIVILEGE = '42501';
const UNDEFINED_FUNCTION = '42883';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Covers routines and grants too, since a release can change those without a migration. */
function schemaVersion(): string {
  const migrations = readMigrationFiles({migrationsFolder}).map(({folderMillis}) => folderMillis);
  return hash('sha256', migrations.join() + routines + grantsFromPolicies());
}

async function connected<Result>(
  connectionString: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({connectionString, connectionTimeoutMillis: 10_000});
  // A lost connection fails its query. Unheard, the event would end the process first.
  client.on('error', () => {});
  await client.connect().catch(({message, code}: NodeJS.ErrnoException) => {
    // A host with several addresses fails without a message.
    throw new SetupError(`The database at DATABASE_URL cannot be reached: ${message || code}.`);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

async function addRoles(client: pg.Client): Promise<void> {
  await client.query(createRoles + closeToOthers).catch((error: Error) => {
    if (postgresError(error)?.code !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new SetupError(
      `The database's roles cannot be set up: ${error.message}. See docs/operations.md.`,
    );
  });
}

/** Roles are the cluster's, so a database's backup needs them but does not hold them. */
export const migrateRoles = (connectionString: string) => connected(connectionString, addRoles);

/** Brings a database up to this release. Safe to run again, and from several machines at once. */
export const migrate = (connectionString: string) =>
  connected(connectionString, async client => {
    await client.query(`select pg_advisory_lock(hashtext('brakeline migrations'))`);
    await addRoles(client);
    await migrateJobQueue({connectionString, logger: new Logger(() => () => {})});
    await applyMigrations(drizzle(client), {migrationsFolder});
    // One query is one transaction, so a running server never sees the grants half replaced.
    await client.query(`
      ${routines}
      ${grantsFromPolicies()}
      create or replace function schema_version() returns text return '${schemaVersion()}';`);
  });

export const checkMigrated = (connectionString: string) =>
  connected(connectionString, async client => {
    const stored = await client
      .query<{version: string}>('select schema_version() as version')
      .catch((error: unknown) => {
        if (postgresError(error)?.code !== UNDEFINED_FUNCTION) throw error;
      });
    if (stored?.rows[0]?.version !== schemaVersion())
      throw new SetupError('The database is not migrated for this release. Run `npm run migrate`.');
  });
