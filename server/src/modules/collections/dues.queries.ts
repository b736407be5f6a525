import type {AgeingBucket, CollectionFilters, DuesFilters, Paise} from '@brakeline/contract';
import {desc, eq, gt, lt, or, type SQL, type SQLWrapper, sql} from 'drizzle-orm';
import {equals, isAmong, matches} from '../../database/filters.ts';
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

/** As a sub-select, this is worked out only for the retailers on the page. */
function ageingOfListed(today: SQL) {
  const buckets = Object.entries(ageingSums(today)).map(
    ([name, sum]) => sql`${name}::text, ${sum}`,
  );
  return sql<Record<AgeingBucket, Paise>>`(
    select json_build_object(${sql.join(buckets, sql`, `)}) from ${openItems}
    where ${eq(openItems.retailerId, users.id)})`;
}

/** The sums of every retailer who owes, and the columns of a list that joins them to `users`. */
function debtors(db: Db, today: SQL) {
  const dues = db
    .select({
      retailerId: openItems.retailerId,
      owed: owedSum.as('owed'),
      overdue: overdueSum(today).as('overdue'),
      mostDaysLate: sql`max(${daysLate(today)})`.as('most_days_late'),
    })
    .from(openItems)
    .groupBy(openItems.retailerId)
    // Already in the order of Dues, so that only a page of them is joined.
    .orderBy(desc(owedSum), desc(openItems.retailerId))
    .as('dues');
  const columns = {
    retailerId: users.id,
    shopName: users.displayName,
    phone: users.phone,
    owed: orZero(dues.owed),
    overdue: orZero(dues.overdue),
    ageing: ageingOfListed(today),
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
      shopIds && isAmong(sql`dues.retailer_id`, shopIds),
      equals(users.regionId, regionId),
      lateBy && sql`most_days_late > ${lateBy}`,
    ],
    orderBy: {owed: sql`owed`, retailerId: sql`dues.retailer_id`},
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
