import pg from 'pg';
import {onTestFinished, vi} from 'vitest';

/** Runs a statement in a transaction that stays open, so that requests wait behind its locks. */
export async function holdLocks(databaseUrl, statement, values) {
  const client = new pg.Client(databaseUrl);
  client.on('error', () => {});
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query(statement, values);
  const waiting = `select from pg_locks
    where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  return {
    client,
    untilWaitedFor: () =>
      vi.waitUntil(async () => (await client.query(waiting)).rowCount, {timeout: 30_000}),
    release: () => client.query('commit'),
  };
}
