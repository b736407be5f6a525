import {notificationKinds} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {index, pgTable, primaryKey, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow, everyUser, isMe, isMyRetailer} from '../access.ts';
import {instant, paise} from '../columns.ts';
import {sessions} from './auth.ts';
import {userRef} from './users.ts';

export const notifications = pgTable(
  'notifications',
  {
    /** Shared by everyone who was told of the same change. */
    id: uuid().notNull(),
    userId: userRef().notNull(),
    kind: text({enum: notificationKinds}).notNull(),
    recordId: uuid().notNull(),
    /** Whose record it is. Names are joined when read, so that erasure need not reach here. */
    subjectId: uuid().notNull(),
    /** What the record is known by, such as an order or part number. Never a person's name. */
    label: text(),
    amount: paise('amount'),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({columns: [table.userId, table.createdAt, table.id]}),
    ...allow({
      select: {
        ...everyUser(isMe(table.userId)),
        salesman: sql`${isMe(table.userId)} and ${isMyRetailer(table.subjectId)}`,
      },
      insert: {system: anyRow},
    }),
  ],
);

const system = {system: anyRow};

/** Where one sign-in's pushes go. It ends with that sign-in. */
export const pushRegistrations = pgTable(
  'push_registrations',
  {
    token: text().primaryKey(),
    userId: userRef().notNull(),
    sessionId: uuid()
      .notNull()
      .unique('push_registrations_by_session')
      .references(() => sessions.id, {onDelete: 'cascade'}),
  },
  table => [
    index('push_registrations_by_user').on(table.userId),
    ...allow({select: system, insert: system, update: system, delete: system}),
  ],
);
