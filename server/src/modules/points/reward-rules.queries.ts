import type {EarningRole, RewardRuleChanges, RewardRuleFilters} from '@brakeline/contract';
import {and, desc, eq, gte, getTableColumns, isNull, lte, or} from 'drizzle-orm';
import {equals, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {products, rewardRules} from '../../database/schema/index.ts';
import type {Db, Transaction} from '../../database/transaction.ts';
import {hasChanges, insertInto} from '../../database/writes.ts';

const selectRules = (db: Db) =>
  db
    .select({
      ...getTableColumns(rewardRules),
      product: {partNumber: products.partNumber, name: products.name},
    })
    .from(rewardRules)
    .leftJoin(products, eq(products.id, rewardRules.productId))
    .$dynamic();

export const listRules = paged({
  select: selectRules,
  where: ({q, role, active}: Slots<RewardRuleFilters>) => [
    matches(products.searchKey, q),
    equals(rewardRules.role, role),
    equals(rewardRules.active, active),
  ],
  orderBy: {validFrom: rewardRules.validFrom, id: rewardRules.id},
  descending: true,
});

export const findRule = ({db}: Transaction, id: string) =>
  selectRules(db).where(eq(rewardRules.id, id));

/** The product's rule, else the default; among several, the latest start and then the newest. */
export const findRuleInForce = prepared(
  (db, {role, productId, day}: Slots<{role: EarningRole; productId: string; day: string}>) =>
    db
      .select({perScan: rewardRules.pointsPerScan, perOrderValue: rewardRules.pointsPerOrderValue})
      .from(rewardRules)
      .where(
        and(
          or(eq(rewardRules.productId, productId), isNull(rewardRules.productId)),
          eq(rewardRules.role, role),
          rewardRules.active,
          lte(rewardRules.validFrom, day),
          or(isNull(rewardRules.validTo), gte(rewardRules.validTo, day)),
        ),
      )
      .orderBy(isNull(rewardRules.productId), desc(rewardRules.validFrom), desc(rewardRules.id))
      .limit(1),
);

export const insertRule = insertInto(rewardRules);

export async function updateRule({db}: Transaction, {id, ...changes}: RewardRuleChanges) {
  if (hasChanges(changes)) await db.update(rewardRules).set(changes).where(eq(rewardRules.id, id));
}
