import type {DeletionFilters} from '@brakeline/contract';
import {eq, getTableColumns} from 'drizzle-orm';
import {equals} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import type {Slots} from '../../database/prepared.ts';
import {deletionRequests, users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {duesOf} from '../ledger/ledger.queries.ts';

const {role, name, phone, shopName, erasedAt} = users;
const listedColumns = {...getTableColumns(deletionRequests), role, name, phone, shopName, erasedAt};

export const listRequests = paged({
  select: (db, {today}: Slots<DeletionFilters & {today: string}>) =>
    db
      .select({...listedColumns, ...duesOf(users.id, today)})
      .from(deletionRequests)
      .innerJoin(users, eq(users.id, deletionRequests.userId))
      .$dynamic(),
  where: ({status}) => [equals(deletionRequests.status, status)],
  orderBy: {createdAt: deletionRequests.createdAt, id: deletionRequests.id},
});

export const insertFirstRequest = (
  {db}: Transaction,
  request: typeof deletionRequests.$inferInsert,
) => db.insert(deletionRequests).values(request).onConflictDoNothing();

export const findRequestOf = ({db}: Transaction, userId: string) =>
  db.select().from(deletionRequests).where(eq(deletionRequests.userId, userId));

export const lockRequest = ({db}: Transaction, id: string) =>
  db.select().from(deletionRequests).where(eq(deletionRequests.id, id)).for('update');

export const closeRequest = ({db}: Transaction, id: string) =>
  db.update(deletionRequests).set({status: 'done'}).where(eq(deletionRequests.id, id));
