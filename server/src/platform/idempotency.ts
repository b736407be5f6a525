import {hash} from 'node:crypto';
import {and, eq} from 'drizzle-orm';
import {newId} from '../database/ids.ts';
import {prepared, type Slots} from '../database/prepared.ts';
import {clientWrites} from '../database/schema/index.ts';
import type {Actor} from './actor.ts';
import {Refusal} from './refusal.ts';

type ClientWrite = typeof clientWrites.$inferSelect;

const claim = prepared((db, write: Slots<ClientWrite>) =>
  db.insert(clientWrites).values(write).onConflictDoNothing(),
);

const findEarlier = prepared((db, {userId, clientId}: Slots<ClientWrite>) =>
  db
    .select()
    .from(clientWrites)
    .where(and(eq(clientWrites.userId, userId), eq(clientWrites.clientId, clientId))),
);

/**
 * Runs `create` with a new id the first time that a user sends a `clientId`, and gives that id
 * every time. A twin that arrives meanwhile waits on the key until the first one has committed.
 */
export async function once(
  actor: Actor,
  kind: string,
  input: {clientId: string},
  create: (id: string) => Promise<unknown>,
): Promise<string> {
  const write = {
    userId: actor.id,
    clientId: input.clientId,
    // Parsing has put the fields in the schema's order and spelling.
    bodyHash: hash('sha256', JSON.stringify([kind, input]), 'base64url'),
    recordId: newId(),
  };
  const {rowCount} = await claim(actor.tx, write);
  if (rowCount) {
    await create(write.recordId);
    return write.recordId;
  }
  const [earlier] = await findEarlier(actor.tx, write);
  if (earlier?.bodyHash !== write.bodyHash) throw new Refusal('client_id_reused');
  return earlier.recordId;
}
