import type {Role, UserStatus} from '@brakeline/contract';
import type pg from 'pg';
import {LruMap} from 'toad-cache';
import {postgresError} from './errors.ts';
import {ROLE_PREFIX, USER_SETTING} from './roles.ts';
import {USER_HAS_CHANGED} from './routines.ts';
import {together} from './together.ts';
import {Transaction} from './transaction.ts';

export interface SignedInUser {
  id: string;
  role: Role;
  status: UserStatus;
  regionId: string | null;
}

export type SignedInWork<Result> = (
  tx: Transaction,
  user: SignedInUser | undefined,
) => Promise<Result>;

export interface WorkTraits {
  readOnly?: boolean;
  /** It changes nothing outside the transaction until one of its statements has succeeded. */
  mayRunTwice?: boolean;
}

const REMEMBERED_SIGN_INS = 20_000;

const BECOME_USER = `
  select id, role, status, region_id as "regionId" from signed_in_user($1, $2),
    set_config('${USER_SETTING}', id::text, true) as identity,
    set_config('role', '${ROLE_PREFIX}' || role, true) as database_role`;

/**
 * Begins transactions as the user of a sign-in. The database looks that user up every time, so a
 * suspension applies to the very next request.
 */
export class SignIns {
  private readonly lastSeen = new LruMap<SignedInUser>(REMEMBERED_SIGN_INS);

  async begin<Result>(
    connection: pg.PoolClient,
    sessionId: string,
    work: SignedInWork<Result>,
    {readOnly, mayRunTwice}: WorkTraits,
  ): Promise<Result> {
    const begin = readOnly ? 'begin read only' : 'begin';
    const becomeUser = async (expected?: SignedInUser) => {
      const [, {rows}] = await together([
        connection.query({name: begin, text: begin}),
        connection.query<SignedInUser>({
          name: 'become_user',
          text: BECOME_USER,
          values: [sessionId, expected && [expected.role, expected.status, expected.regionId]],
        }),
      ]);
      return rows[0];
    };
    const workAs = async (user?: SignedInUser) =>
      work(new Transaction(connection, user?.role ?? 'nobody'), user);

    // To save a round trip, the work starts at once with the user as last seen. If they have
    // changed, the look-up fails the transaction before any of the work's statements can run.
    const known = mayRunTwice && this.lastSeen.get(sessionId);
    if (known) {
      try {
        const [, result] = await together([becomeUser(known), workAs(known)]);
        return result;
      } catch (error) {
        if (postgresError(error)?.code !== USER_HAS_CHANGED) throw error;
        this.lastSeen.delete(sessionId);
        await connection.query('rollback');
      }
    }
    const user = await becomeUser();
    if (user) this.lastSeen.set(sessionId, user);
    return workAs(user);
  }
}
