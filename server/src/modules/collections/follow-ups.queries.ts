import type {ById, FollowUpFilters} from '@brakeline/contract';
import {eq, getTableColumns} from 'drizzle-orm';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {followUps, users} from '../../database/schema/index.ts';
import type {Db} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';

const selectFollowUps = (db: Db) =>
  db
    .select({...getTableColumns(followUps), salesmanName: users.name})
    .from(followUps)
    .leftJoin(users, eq(users.id, followUps.salesmanId))
    .$dynamic();

export const listFollowUps = paged({
  select: selectFollowUps,
  where: ({retailerId}: Slots<FollowUpFilters>) => [eq(followUps.retailerId, retailerId)],
  orderBy: {createdAt: followUps.createdAt, id: followUps.id},
  descending: true,
});

export const findFollowUp = prepared((db, {id}: Slots<ById>) =>
  selectFollowUps(db).where(eq(followUps.id, id)),
);

export const insertFollowUp = insertInto(followUps);
