import {and, eq, sql} from 'drizzle-orm';
import {prepared} from '../../database/prepared.ts';
import {notifications, users} from '../../database/schema/index.ts';
import {insertInto} from '../../database/writes.ts';

export const insertNotification = insertInto(notifications);

export const findActiveAdmins = prepared(db =>
  db
    .select({id: users.id})
    .from(users)
    .where(and(eq(users.role, sql`'admin'`), eq(users.status, 'active'))),
);
