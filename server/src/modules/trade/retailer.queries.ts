import {and, eq, sql} from 'drizzle-orm';
import {prepared, type Slots} from '../../database/prepared.ts';
import {users} from '../../database/schema/index.ts';

/** A suspended salesman counts as none. The function can tell, though a retailer may not read him. */
export const activeSalesmanId = sql<string | null>`if_active(${users.assignedSalesmanId})`;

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

export const findSalesman = prepared((db, {id}: Slots<{id: string}>) =>
  db
    .select({id: users.id, name: users.name, phone: users.phone})
    .from(users)
    .where(eq(users.id, id)),
);
