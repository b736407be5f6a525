import type {ActiveFilters, ProductChanges} from '@brakeline/contract';
import {eq, sql} from 'drizzle-orm';
import {equals, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import type {Slots} from '../../database/prepared.ts';
import {products} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {hasChanges, insertInto, insertMany} from '../../database/writes.ts';

export type ProductText = Pick<
  typeof products.$inferSelect,
  'id' | 'partNumber' | 'name' | 'category' | 'vehicleFit'
>;

export const listProducts = paged({
  select: db => db.select().from(products).$dynamic(),
  where: ({q, active}: Slots<ActiveFilters>) => [
    matches(products.searchKey, q),
    equals(products.active, active),
  ],
  orderBy: {partNumber: products.partNumber},
});

export const findProduct = ({db}: Transaction, id: string) =>
  db.select().from(products).where(eq(products.id, id));

export const insertProduct = insertInto(products);

export async function updateProduct({db}: Transaction, {id, ...changes}: ProductChanges) {
  if (hasChanges(changes)) await db.update(products).set(changes).where(eq(products.id, id));
}

export const upsertProducts = (tx: Transaction, rows: ProductText[]) =>
  insertMany(
    tx,
    products,
    rows,
    sql`on conflict (id) do update
    set name = excluded.name, category = excluded.category, vehicle_fit = excluded.vehicle_fit`,
  );
