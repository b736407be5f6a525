import {and, eq, isNull} from 'drizzle-orm';
import {prepared, type Slots} from '../../database/prepared.ts';
import {users} from '../../database/schema/index.ts';

export const isSalesman = and(eq(users.role, 'salesman'), isNull(users.erasedAt));

export const salesmanByName = {name: users.displayName, salesmanId: users.id};

export const findSalesman = prepared((db, {salesmanId}: Slots<{salesmanId: string}>) =>
  db
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.id, salesmanId), isSalesman)),
);
