import type {ById, ClaimFilters, ClaimStatus} from '@brakeline/contract';
import {and, eq, getTableColumns, type SQL, sql} from 'drizzle-orm';
import {equals, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {claimPhotos, claims, incentives, users} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {insertInto, insertMany} from '../../database/writes.ts';

const selectClaims = (db: Db) =>
  db
    .select({
      ...getTableColumns(claims),
      user: {name: users.displayName, role: users.role},
      incentiveImageUrl: incentives.imageUrl,
      photoUrls: sql<string[]>`array(
        select ${claimPhotos.photoUrl} from ${claimPhotos}
        where ${claimPhotos.claimId} = ${claims.id} order by ${claimPhotos.position})`,
    })
    .from(claims)
    .innerJoin(users, eq(users.id, claims.userId))
    .leftJoin(incentives, eq(incentives.id, claims.incentiveId))
    .$dynamic();

// `is true` keeps this a hashed look-up. As a join it reads a user for every claim that it passes.
const ownerMatches = (q: SQL) =>
  sql`(${claims.userId} in (select ${users.id} from ${users} where ${matches(users.searchKey, q)})) is true`;

const claimList = {
  select: selectClaims,
  where: ({q, userId, status}: Slots<ClaimFilters>) => [
    q && ownerMatches(q),
    equals(claims.userId, userId),
    equals(claims.status, status),
  ],
  orderBy: {createdAt: claims.createdAt, id: claims.id},
};

export const listOldestClaims = paged(claimList);
export const listNewestClaims = paged({...claimList, descending: true});

export const findClaim = prepared((db, {id}: Slots<ById>) =>
  selectClaims(db).where(eq(claims.id, id)),
);

export const insertClaim = insertInto(claims);

export const insertClaimPhotos = (tx: Transaction, claimId: string, urls: readonly string[]) =>
  insertMany(
    tx,
    claimPhotos,
    [...new Set(urls)].map((photoUrl, position) => ({claimId, position, photoUrl})),
  );

/** Says whether the claim still had that status, so that of two moves at once only one counts. */
export async function moveClaimFrom(
  {db}: Transaction,
  id: string,
  status: ClaimStatus,
  changes: Partial<typeof claims.$inferInsert>,
): Promise<boolean> {
  const {rowCount} = await db
    .update(claims)
    .set(changes)
    .where(and(eq(claims.id, id), eq(claims.status, status)));
  return rowCount === 1;
}
