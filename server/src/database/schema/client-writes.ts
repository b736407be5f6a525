import {pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {allow, everyUser, isMe} from '../access.ts';

export const clientWrites = pgTable(
  'client_writes',
  {
    userId: uuid().notNull(),
    clientId: uuid().notNull(),
    bodyHash: text().notNull(),
    recordId: uuid().notNull(),
  },
  table => [
    primaryKey({name: 'client_writes_pkey', columns: [table.userId, table.clientId]}),
    ...allow({select: everyUser(isMe(table.userId)), insert: everyUser(isMe(table.userId))}),
  ],
);
