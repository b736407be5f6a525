import {and, eq, sql} from 'drizzle-orm';
import {alias} from 'drizzle-orm/pg-core';
import {prepared, type Slots} from '../../database/prepared.ts';
import {users} from '../../database/schema/index.ts';

/** A suspended salesman counts as none. The function can tell, though a retailer may not read him. */
const activeSalesmanId = sql<string | null>`if_active(${users.assignedSalesmanId})`;

export const findRetailer = prepared((db, {id}: Slots<{id: string}>) =>
  db
    .select({
      id: users.id,
      status: users.status,
      shopName: users.displayName,
      // Only an admin can be without a region.
      regionId: sql<string>`${users.regionId}`,
      assignedSalesmanId: users.assignedSalesmanId,
      activeSalesmanId,
    })
    .from(users)
    .where(and(eq(users.id, id), eq(users.role, 'retailer'))),
);

export const findName = prepared((db, {id}: Slots<{id: string}>) =>
  db.select({name: users.name}).from(users).where(eq(users.id, id)),
);

const salesmen = alias(users, 'salesmen');

export const findActiveSalesman = prepared((db, {retailerId}: Slots<{retailerId: string}>) =>
  db
    .select({id: salesmen.id, name: salesmen.name, phone: salesmen.phone})
    .from(users)
    .innerJoin(salesmen, eq(salesmen.id, activeSalesmanId))
    .where(eq(users.id, retailerId)),
);
