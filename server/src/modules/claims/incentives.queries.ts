import type {Incentive, IncentiveFilters} from '@brakeline/contract';
import {eq, sql} from 'drizzle-orm';
import {equals, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import type {Slots} from '../../database/prepared.ts';
import {incentives} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {hasChanges, insertInto} from '../../database/writes.ts';

export const listIncentives = paged({
  select: db => db.select().from(incentives).$dynamic(),
  where: ({q, active}: Slots<IncentiveFilters>) => [
    matches(incentives.searchKey, q),
    equals(incentives.active, active),
  ],
  orderBy: {pointsCost: incentives.pointsCost, id: incentives.id},
});

export const findIncentive = ({db}: Transaction, id: string) =>
  db.select().from(incentives).where(eq(incentives.id, id));

/** Reads it, and holds off other redemptions and edits until this transaction ends. */
export const lockIncentive = (tx: Transaction, id: string) =>
  findIncentive(tx, id).for('no key update');

export const insertIncentive = insertInto(incentives);

export async function updateIncentive({db}: Transaction, id: string, changes: Partial<Incentive>) {
  if (hasChanges(changes)) await db.update(incentives).set(changes).where(eq(incentives.id, id));
}

export const addStock = ({db}: Transaction, id: string, units: number) =>
  db
    .update(incentives)
    .set({stock: sql`${incentives.stock} + ${units}`})
    .where(eq(incentives.id, id));
