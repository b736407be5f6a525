import {and, eq, sql} from 'drizzle-orm';
import {isAmong, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import {prepared, type Slots} from '../../database/prepared.ts';
import {prices, products, users} from '../../database/schema/index.ts';

export const listCatalogue = paged({
  select: db =>
    db
      .select({
        id: products.id,
        partNumber: products.partNumber,
        name: products.name,
        category: products.category,
        vehicleFit: products.vehicleFit,
        imageUrl: products.imageUrl,
        unitPrice: prices.unitPrice,
        mrp: prices.mrp,
      })
      .from(products)
      .innerJoin(prices, eq(prices.productId, products.id))
      .$dynamic(),
  where: ({regionId, q, category}: Slots<{regionId: string; q?: string; category?: string}>) => [
    sql`${products.active}`,
    eq(prices.regionId, regionId),
    matches(products.searchKey, q),
    category && sql`lower(${products.category}) = lower(${category})`,
  ],
  orderBy: {partNumber: products.partNumber},
  samePlanForAll: true,
});

/** The named parts with their prices in a retailer's region. One that is not on sale there has no price. */
export const findOffers = prepared(
  (db, {retailerId, productIds}: Slots<{retailerId: string; productIds: string[]}>) =>
    db
      .select({
        productId: products.id,
        partNumber: products.partNumber,
        name: products.name,
        unitPrice: prices.unitPrice,
      })
      .from(products)
      .leftJoin(
        prices,
        and(
          eq(prices.productId, products.id),
          eq(
            prices.regionId,
            db.select({id: users.regionId}).from(users).where(eq(users.id, retailerId)),
          ),
          products.active,
        ),
      )
      .where(isAmong(products.id, productIds)),
);
export type Offer = Awaited<ReturnType<typeof findOffers>>[number];
