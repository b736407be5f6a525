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
 * Runs `create` with a new id the first time that a user sends a `clientId`, and `find` with that
 * id ever after. A twin that arrives meanwhile waits on the key until the first one has committed.
 */
export async function createOnce<Created>(
  actor: Actor,
  kind: string,
  input: {clientId: string},
  {create, find}: Record<'create' | 'find', (id: string) => Promise<Created>>,
): Promise<Created> {
  const write = {
    userId: actor.id,
    clientId: input.clientId,
    // Parsing has put the fields in the schema's order and spelling.
    bodyHash: hash('sha256', JSON.stringify([kind, input]), 'base64url'),
    recordId: newId(),
  };
  const {rowCount} = await claim(actor.tx, write);
  if (rowCount) return create(write.recordId);
  const [earlier] = await findEarlier(actor.tx, write);
  if (earlier?.bodyHash !== write.bodyHash) throw new Refusal('client_id_reused');
  return find(earlier.recordId);
}

/** `createOnce` for a caller that reads the record back either way. Gives its id. */
export const once = (
  actor: Actor,
  kind: string,
  input: {clientId: string},
  create: (id: string) => Promise<unknown>,
): Promise<string> =>
  createOnce(actor, kind, input, {create: id => create(id).then(() => id), find: async id => id});
