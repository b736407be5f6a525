import type {AgeingBucket, OpenItemFilters} from '@brakeline/contract';
import {eq, type SQL, type SQLWrapper, sql} from 'drizzle-orm';
import {equals, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {ledgerEntries, openItems} from '../../database/schema/index.ts';

interface RetailerToday {
  retailerId: string;
  today: string;
}

export const daysLate = (today: SQLWrapper) => sql<number>`(${today}::date - ${openItems.dueDate})`;

/** Sums of open items by age, as columns for any query that groups them. */
export function ageingSums(today: SQLWrapper) {
  const late = (days: SQL) =>
    sql`coalesce(sum(${openItems.open}) filter (where ${daysLate(today)} ${days}), 0)`.mapWith(
      Number,
    );
  return {
    notDue: late(sql`<= 0`),
    days1To30: late(sql`between 1 and 30`),
    days31To60: late(sql`between 31 and 60`),
    days61To90: late(sql`between 61 and 90`),
    over90: late(sql`> 90`),
  } satisfies Record<AgeingBucket, SQL>;
}

export const findAgeing = prepared((db, {retailerId, today}: Slots<RetailerToday>) =>
  db.select(ageingSums(today)).from(openItems).where(eq(openItems.retailerId, retailerId)),
);

export const listOpenItems = paged({
  select(db, {today}: Slots<OpenItemFilters & RetailerToday>) {
    const {id, sequence, type, refId, reference, reason, date, debit} = ledgerEntries;
    return db
      .select({
        id,
        sequence,
        type,
        refId,
        reference,
        reason,
        date,
        debit,
        dueDate: openItems.dueDate,
        open: openItems.open,
        daysLate: sql<number>`greatest(${daysLate(today)}, 0)`,
      })
      .from(openItems)
      .innerJoin(ledgerEntries, eq(id, openItems.entryId))
      .$dynamic();
  },
  where: filters => [
    eq(openItems.retailerId, filters.retailerId),
    equals(ledgerEntries.type, filters.type),
    matches(sql`lower(translate(${ledgerEntries.reference}, ' -', ''))`, filters.q),
  ],
  orderBy: {dueDate: openItems.dueDate, date: ledgerEntries.date, sequence: ledgerEntries.sequence},
});
