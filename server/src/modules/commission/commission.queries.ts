import {eq} from 'drizzle-orm';
import {prepared, type Slots} from '../../database/prepared.ts';
import {commissions, users} from '../../database/schema/index.ts';
import {insertInto} from '../../database/writes.ts';

export const insertCommission = insertInto(commissions);

export const findCommissionsOf = prepared((db, {orderId}: Slots<{orderId: string}>) =>
  db.select().from(commissions).where(eq(commissions.orderId, orderId)),
);

export const findShopName = prepared((db, {retailerId}: Slots<{retailerId: string}>) =>
  db.select({shopName: users.shopName}).from(users).where(eq(users.id, retailerId)),
);
