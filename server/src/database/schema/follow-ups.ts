import {sql} from 'drizzle-orm';
import {date, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow, isMe, isMyRetailer} from '../access.ts';
import {instant} from '../columns.ts';
import {userRef} from './users.ts';

export const followUps = pgTable(
  'follow_ups',
  {
    id: uuid().primaryKey(),
    clientId: uuid().notNull(),
    salesmanId: userRef().notNull(),
    retailerId: userRef().notNull(),
    note: text().notNull(),
    nextDate: date().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('follow_ups_by_retailer').on(table.retailerId, table.createdAt, table.id),
    ...allow({
      select: {admin: anyRow, salesman: isMyRetailer(table.retailerId), system: anyRow},
      insert: {salesman: sql`${isMyRetailer(table.retailerId)} and ${isMe(table.salesmanId)}`},
      // Erasing an account strikes that person's details out of the notes.
      update: {system: {rows: anyRow, columns: [table.note]}},
    }),
  ],
);
