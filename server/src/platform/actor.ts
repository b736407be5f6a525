import type {SignedInUser} from '../database/sign-ins.ts';
import type {Transaction} from '../database/transaction.ts';

/** The user behind a request, with the transaction that runs under their row rules. */
export interface Actor extends SignedInUser {
  sessionId: string;
  tx: Transaction;
}

/**
 * What an upload or download gets instead of an actor. It opens short transactions of its own,
 * so that a slow phone never holds a database connection.
 */
export interface Caller extends SignedInUser {
  transact<Result>(work: (actor: Actor) => Promise<Result>): Promise<Result>;
}
