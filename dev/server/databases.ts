import {randomBytes} from 'node:crypto';
import os from 'node:os';
import pg from 'pg';

const localUser = encodeURIComponent(process.env.PGUSER ?? os.userInfo().username);

export const devDatabaseUrl =
  process.env.DATABASE_URL || `postgres://${localUser}@127.0.0.1:5432/brakeline_dev`;

const nameOf = (url: string) => decodeURIComponent(new URL(url).pathname.slice(1));

/** The address of another database on the same PostgreSQL server. */
export function databaseUrl(name: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

export const scratchDatabaseUrl = () =>
  databaseUrl(`brakeline_test_${randomBytes(6).toString('hex')}`);

async function onServer(statement: string, values?: string[]) {
  const client = new pg.Client(databaseUrl('postgres'));
  await client.connect().catch((error: Error) => {
    throw new Error(
      `PostgreSQL cannot be reached (${error.message}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/brakeline_dev`,
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function databaseExists(url: string): Promise<boolean> {
  const {rowCount} = await onServer('select from pg_database where datname = $1', [nameOf(url)]);
  return Boolean(rowCount);
}

export async function createDatabase(url: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? `template ${pg.escapeIdentifier(nameOf(templateUrl))}` : '';
  await onServer(`create database ${pg.escapeIdentifier(nameOf(url))} ${template}`);
}

export async function dropDatabase(url: string): Promise<void> {
  await onServer(`drop database if exists ${pg.escapeIdentifier(nameOf(url))} with (force)`);
}
