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

const AS_USER = `from signed_in_user($1, $2),
  set_config('${USER_SETTING}', id::text, true) as identity,
  set_config('role', '${ROLE_PREFIX}' || role, true) as database_role`;
const LOOK_UP = `select id, role, status, region_id as "regionId" ${AS_USER}`;
const CONFIRM = `select ${AS_USER}`;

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
    const text = readOnly ? 'begin read only' : 'begin';
    const begin = () => connection.query({name: text, text});
    const workAs = async (user?: SignedInUser) =>
      work(new Transaction(connection, user?.role ?? 'nobody'), user);

    // To save a round trip, the work starts at once with the user as last seen. If they have
    // changed, the look-up fails the transaction before any of the work's statements can run.
    const known = mayRunTwice && this.lastSeen.get(sessionId);
    if (known) {
      try {
        const expected = [known.role, known.status, known.regionId];
        const [, , result] = await together([
          begin(),
          connection.query({name: 'confirm_user', text: CONFIRM, values: [sessionId, expected]}),
          workAs(known),
        ]);
        return result;
      } catch (error) {
        if (postgresError(error)?.code !== USER_HAS_CHANGED) throw error;
        this.lastSeen.delete(sessionId);
        await connection.query('rollback');
      }
    }
    const [, {rows}] = await together([
      begin(),
      connection.query<SignedInUser>({
        name: 'look_up_user',
        text: LOOK_UP,
        values: [sessionId, null],
      }),
    ]);
    const [user] = rows;
    if (user) this.lastSeen.set(sessionId, user);
    return workAs(user);
  }
}
