import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

/** Drizzle's wrapper quotes a query's values in its message, so it must stay out of logs. */
export const withoutQuery = (error: unknown) =>
  error instanceof DrizzleQueryError ? error.cause : error;

export class DatabaseUnavailable extends Error {
  constructor(cause: unknown) {
    super(`The database cannot be reached: ${String(withoutQuery(cause))}`);
  }
}

export function postgresError(error: unknown): pg.DatabaseError | undefined {
  const cause = withoutQuery(error);
  return cause instanceof pg.DatabaseError ? cause : undefined;
}
