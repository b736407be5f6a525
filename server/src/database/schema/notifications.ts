import {notificationKinds} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow, everyUser, isMe, isMyRetailer} from '../access.ts';
import {instant, paise} from '../columns.ts';
import {userRef} from './users.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: uuid().primaryKey().defaultRandom(),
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
    index('notifications_by_user').on(table.userId, table.createdAt, table.id),
    ...allow({
      select: {
        ...everyUser(isMe(table.userId)),
        salesman: sql`${isMe(table.userId)} and ${isMyRetailer(table.subjectId)}`,
      },
      insert: {system: anyRow},
    }),
  ],
);
