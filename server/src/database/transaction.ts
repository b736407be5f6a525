import {drizzle, type NodePgDatabase} from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import {type DatabaseRole, roleName} from './roles.ts';

export type Db = NodePgDatabase;

export const drizzleOn = (client: pg.Pool | pg.PoolClient): Db =>
  drizzle({client, casing: 'snake_case'});

// Prepared statements hang on a connection's Drizzle instance, so it lives as long as that does.
const dbOfConnection = new WeakMap<pg.PoolClient, Db>();

/** An open transaction, and the database role that it is acting as. */
export class Transaction {
  readonly db: Db;

  constructor(
    private readonly connection: pg.PoolClient,
    private currentRole: DatabaseRole,
  ) {
    this.db = dbOfConnection.get(connection) ?? drizzleOn(connection);
    dbOfConnection.set(connection, this.db);
  }

  get role(): DatabaseRole {
    return this.currentRole;
  }

  /**
   * Runs a step that must cross the row rules, such as claiming a code or notifying others.
   * The role is the whole transaction's, so nothing else may run on it meanwhile.
   */
  async asSystem<Result>(step: () => Promise<Result>): Promise<Result> {
    const ownRole = this.currentRole;
    if (ownRole === 'system') return step();
    this.switchTo('system');
    try {
      return await step();
    } finally {
      this.switchTo(ownRole);
    }
  }

  /** Waits for any other transaction that holds this key, and holds it until this one ends. */
  async lock(key: string): Promise<void> {
    await this.connection.query({
      name: 'lock',
      text: 'select pg_advisory_xact_lock(hashtextextended($1, 0))',
      values: [key],
    });
  }

  // Statements run in order, so there is no need to wait. If this one fails, so does the commit.
  private switchTo(role: DatabaseRole): void {
    this.currentRole = role;
    this.connection
      .query({name: `become_${role}`, text: `set local role ${roleName(role)}`})
      .catch(() => {});
  }
}
