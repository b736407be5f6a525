import type {ById, PointsEntry} from '@brakeline/contract';
import {and, eq, not, type SQL, sql} from 'drizzle-orm';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {pointsEntries, users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';

const sumOf = (entries: SQL) =>
  sql`coalesce(sum(${pointsEntries.delta}) filter (where ${entries}), 0)`;

export const findAccount = prepared((db, {id}: Slots<ById>) =>
  db
    .select({
      userId: users.id,
      userName: users.displayName,
      role: users.role,
      balance: sumOf(sql`${pointsEntries.status} <> 'reversed'`).mapWith(Number),
      pending: sql`-${sumOf(sql`${pointsEntries.status} = 'pending'`)}`.mapWith(Number),
    })
    .from(users)
    .leftJoin(pointsEntries, eq(pointsEntries.userId, users.id))
    .where(eq(users.id, id))
    .groupBy(users.id),
);

export const listEntries = paged({
  select: db => db.select().from(pointsEntries).$dynamic(),
  where: ({userId}: Slots<{userId: string}>) => [eq(pointsEntries.userId, userId)],
  orderBy: {createdAt: pointsEntries.createdAt, id: pointsEntries.id},
  descending: true,
});

export const findEntry = ({db}: Transaction, id: string) =>
  db.select().from(pointsEntries).where(eq(pointsEntries.id, id));

type Source = Pick<PointsEntry, 'userId' | 'refId'>;

const isFrom = ({userId, refId}: Source) =>
  and(eq(pointsEntries.userId, userId), eq(pointsEntries.refId, refId));

/** What an order earned on delivery, and what its returns so far have left of that. */
export const findOrderPoints = ({db}: Transaction, order: Source) =>
  db
    .select({
      earned: sumOf(not(pointsEntries.forReturn)).mapWith(Number),
      left: sumOf(sql`true`).mapWith(Number),
    })
    .from(pointsEntries)
    .where(isFrom(order));

export const insertEntry = insertInto(pointsEntries);

export const endHold = ({db}: Transaction, claim: Source, status: 'posted' | 'reversed') =>
  db.update(pointsEntries).set({status}).where(isFrom(claim));
