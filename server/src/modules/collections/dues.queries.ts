import type {CollectionFilters, DuesFilters} from '@brakeline/contract';
import {desc, eq, gt, lt, or, type SQL, type SQLWrapper, sql} from 'drizzle-orm';
import {equals, isAnyOf, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {followUps, openItems, users} from '../../database/schema/index.ts';
import type {Db} from '../../database/transaction.ts';
import {ageingSums, daysLate} from '../ledger/open-items.queries.ts';
import {type OfShops, searchedByShop} from '../trade/shop-search.queries.ts';

interface Today {
  today: string;
}

const orZero = (sum: SQLWrapper) => sql`coalesce(${sum}, 0)`.mapWith(Number);
const owedSum = orZero(sql`sum(${openItems.open})`);
const overdueSum = (today: SQL) =>
  orZero(sql`sum(${openItems.open}) filter (where ${lt(openItems.dueDate, today)})`);

/** The sums of every retailer who owes, and the columns of a list that joins them to `users`. */
function debtors(db: Db, today: SQL) {
  const ageing = ageingSums(today);
  const dues = db
    .select({
      retailerId: openItems.retailerId,
      owed: owedSum.as('owed'),
      overdue: overdueSum(today).as('overdue'),
      mostDaysLate: sql`max(${daysLate(today)})`.as('most_days_late'),
      notDue: ageing.notDue.as('not_due'),
      days1To30: ageing.days1To30.as('days_1_to_30'),
      days31To60: ageing.days31To60.as('days_31_to_60'),
      days61To90: ageing.days61To90.as('days_61_to_90'),
      over90: ageing.over90.as('over_90'),
    })
    .from(openItems)
    .groupBy(openItems.retailerId)
    .as('dues');
  const columns = {
    retailerId: users.id,
    shopName: users.displayName,
    phone: users.phone,
    owed: orZero(dues.owed),
    overdue: orZero(dues.overdue),
    ageing: {
      notDue: orZero(dues.notDue),
      days1To30: orZero(dues.days1To30),
      days31To60: orZero(dues.days31To60),
      days61To90: orZero(dues.days61To90),
      over90: orZero(dues.over90),
    },
  };
  return {dues, columns};
}

// A list's order is fixed before its sub-selects are built, so it goes by their columns' names.
const owed = orZero(sql`owed`);
const overdue = orZero(sql`overdue`);
const dueToday = sql<boolean>`(due_today is true)`;

export const listDues = searchedByShop(
  paged({
    select(db, {today}: Slots<DuesFilters & Today & OfShops>) {
      const {dues, columns} = debtors(db, today);
      return db
        .select(columns)
        .from(users)
        .innerJoin(dues, eq(dues.retailerId, users.id))
        .$dynamic();
    },
    where: ({shopIds, regionId, lateBy}) => [
      shopIds && isAnyOf(sql`dues.retailer_id`, shopIds),
      equals(users.regionId, regionId),
      lateBy && sql`most_days_late > ${lateBy}`,
    ],
    orderBy: {owed, retailerId: users.id},
    descending: true,
  }),
);

export const listCollections = paged({
  select(db, {today}: Slots<CollectionFilters & Today>) {
    const {dues, columns} = debtors(db, today);
    const {note, nextDate} = followUps;
    const latest = db
      .select({
        note,
        nextDate,
        dueToday: sql`${nextDate} = ${today} or (${nextDate} < ${today} and ${overdue} > 0)`.as(
          'due_today',
        ),
      })
      .from(followUps)
      .where(eq(followUps.retailerId, users.id))
      .orderBy(desc(followUps.createdAt), desc(followUps.id))
      .limit(1)
      .as('latest');
    return db
      .select({...columns, note: latest.note, nextDate: latest.nextDate, dueToday})
      .from(users)
      .leftJoin(dues, eq(dues.retailerId, users.id))
      .leftJoinLateral(latest, sql`true`)
      .$dynamic();
  },
  where: ({q}) => [matches(users.searchKey, q), or(gt(owed, 0), dueToday)],
  orderBy: {dueToday, overdue, owed, retailerId: users.id},
  descending: true,
});

/** The dues of every retailer whom the caller may read. */
export const findTotalDues = prepared((db, {today, regionId}: Slots<Today & {regionId?: string}>) =>
  db
    .select({owed: owedSum, overdue: overdueSum(today), ageing: ageingSums(today)})
    .from(openItems)
    .leftJoin(users, eq(users.id, openItems.retailerId))
    .where(equals(users.regionId, regionId)),
);
