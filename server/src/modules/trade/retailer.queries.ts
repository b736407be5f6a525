import {and, eq, sql} from 'drizzle-orm';
import {prepared, type Slots} from '../../database/prepared.ts';
import {users} from '../../database/schema/index.ts';

export const findRetailer = prepared((db, {id}: Slots<{id: string}>) =>
  db
    .select({
      id: users.id,
      status: users.status,
      // Only an admin can be without a region.
      regionId: sql<string>`${users.regionId}`,
      assignedSalesmanId: users.assignedSalesmanId,
    })
    .from(users)
    .where(and(eq(users.id, id), eq(users.role, 'retailer'))),
);

export const findSalesman = prepared((db, {id}: Slots<{id: string}>) =>
  db
    .select({id: users.id, name: users.name, phone: users.phone, status: users.status})
    .from(users)
    .where(eq(users.id, id)),
);
