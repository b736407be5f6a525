import {and, eq, gt, lt} from 'drizzle-orm';
import {rateLimits, sessions, signInCodes, users} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';

export type Account = Pick<typeof users.$inferSelect, 'id' | 'phone' | 'email' | 'language'>;

export const findAccount = ({db}: Transaction, identifier: string): Promise<Account[]> =>
  db
    .select({id: users.id, phone: users.phone, email: users.email, language: users.language})
    .from(users)
    .where(eq(identifier.includes('@') ? users.email : users.phone, identifier));

export const insertCode = insertInto(signInCodes);

export async function spendCode(
  {db}: Transaction,
  userId: string,
  codeHash: string,
  now: string,
): Promise<boolean> {
  const {rowCount} = await db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.userId, userId),
        eq(signInCodes.codeHash, codeHash),
        gt(signInCodes.expiresAt, now),
      ),
    );
  return Boolean(rowCount);
}

export const insertSession = insertInto(sessions);

export const lockSession = ({db}: Transaction, id: string) =>
  db.select().from(sessions).where(eq(sessions.id, id)).for('update');

export const updateSession = (
  {db}: Transaction,
  id: string,
  changes: {generation: number; refreshedAt: string},
) => db.update(sessions).set(changes).where(eq(sessions.id, id));

export const deleteSession = ({db}: Transaction, id: string) =>
  db.delete(sessions).where(eq(sessions.id, id));

export async function deleteExpired(db: Db, now: string, lapsedBefore: string): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.refreshedAt, lapsedBefore));
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.parse(now)));
}
