import {ERASED_NAME, type PushTopic} from '@brakeline/contract';
import {and, eq, ne, sql} from 'drizzle-orm';
import {isAnyOf} from '../../database/filters.ts';
import {announcements, pushRegistrations, users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';

export const isRegistered = async ({db}: Transaction, sessionId: string) =>
  (await db.$count(pushRegistrations, eq(pushRegistrations.sessionId, sessionId))) > 0;

/** Replaces the sign-in's token, taking it from whoever used that phone before. */
export async function saveRegistration(
  {db}: Transaction,
  {token, ...owner}: typeof pushRegistrations.$inferSelect,
) {
  await db.delete(pushRegistrations).where(eq(pushRegistrations.sessionId, owner.sessionId));
  await db
    .insert(pushRegistrations)
    .values({token, ...owner})
    .onConflictDoUpdate({target: pushRegistrations.token, set: owner});
}

export const deleteRegistrations = ({db}: Transaction, tokens: string[]) =>
  db.delete(pushRegistrations).where(isAnyOf(pushRegistrations.token, tokens));

export const wantsPush = (topic: PushTopic | undefined) =>
  and(eq(users.status, 'active'), topic && sql`${topic} <> all(${users.mutedTopics})`);

export const findDevices = ({db}: Transaction, sessionIds: string[], topic?: PushTopic) =>
  db
    .select({
      sessionId: pushRegistrations.sessionId,
      token: pushRegistrations.token,
      userId: users.id,
      language: users.language,
    })
    .from(pushRegistrations)
    .innerJoin(users, eq(users.id, pushRegistrations.userId))
    .where(and(isAnyOf(pushRegistrations.sessionId, sessionIds), wantsPush(topic)));
export type PushDevice = Awaited<ReturnType<typeof findDevices>>[number];

export const findAnnouncement = ({db}: Transaction, id: string) =>
  db.select().from(announcements).where(eq(announcements.id, id));

/** One that is known only by the English for an erased person goes unnamed. */
export const findShop = ({db}: Transaction, id: string) =>
  db
    .select({id: users.id, name: users.displayName})
    .from(users)
    .where(and(eq(users.id, id), eq(users.role, 'retailer'), ne(users.displayName, ERASED_NAME)));
