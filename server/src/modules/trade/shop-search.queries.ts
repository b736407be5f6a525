import {and, eq, sql} from 'drizzle-orm';
import {likePatterns, matches} from '../../database/filters.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {users} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';

export interface OfShops {
  shopIds?: string[];
}

const findShops = prepared((db, {q}: Slots<{q: string[]}>) =>
  db
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.role, sql`'retailer'`), matches(users.searchKey, q))),
);

/**
 * Gives a list the `shopIds` that its search text matches. The planner cannot guess how many shops
 * a text will match, and a wrong guess has it read every row once for each of them.
 */
export const searchedByShop =
  <Request extends OfShops & {q?: string}, Result>(
    list: (tx: Transaction, request: Request) => Promise<Result>,
  ) =>
  async (tx: Transaction, request: Request): Promise<Result> => {
    const q = likePatterns(request.q);
    if (!q) return list(tx, request);
    const shops = await findShops(tx, {q});
    return list(tx, {...request, shopIds: shops.map(({id}) => id)});
  };
