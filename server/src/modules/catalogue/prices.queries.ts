import type {Price, PriceFilters, PriceKey} from '@brakeline/contract';
import {and, eq, sql} from 'drizzle-orm';
import {equals} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import type {Slots} from '../../database/prepared.ts';
import {prices} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {insertMany} from '../../database/writes.ts';

export const listPrices = paged({
  select: db => db.select().from(prices).$dynamic(),
  where: ({productId, regionId}: Slots<PriceFilters>) => [
    equals(prices.productId, productId),
    equals(prices.regionId, regionId),
  ],
  orderBy: {productId: prices.productId, regionId: prices.regionId},
});

export const upsertPrices = (tx: Transaction, rows: Price[]) =>
  insertMany(
    tx,
    prices,
    rows,
    sql`on conflict (product_id, region_id) do update
    set unit_price_paise = excluded.unit_price_paise, mrp_paise = excluded.mrp_paise,
      updated_at = excluded.updated_at`,
  );

export const deletePrice = ({db}: Transaction, {productId, regionId}: PriceKey) =>
  db.delete(prices).where(and(eq(prices.productId, productId), eq(prices.regionId, regionId)));
