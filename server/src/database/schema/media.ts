import {type SQL, sql} from 'drizzle-orm';
import {type ExtraConfigColumn, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow, everyUser, isMe} from '../access.ts';
import {instant} from '../columns.ts';

export const mediaTypes = ['image/jpeg', 'application/pdf'] as const;

/** Every place where a record can hold an upload, with the test for holding this one. */
const holders = {
  products: 'image_url = media.url',
  users: 'photo_url = media.url',
  campaigns: 'image_url = media.url',
  incentives: 'image_url = media.url',
  payments: 'receipt_url = media.url',
  bills: 'file_url = media.url',
  claim_photos: 'photo_url = media.url',
};
type Holder = keyof typeof holders;

/** Whether a record holds the upload. Each table's own row rules decide which records count. */
function isHeld(except: Holder[] = []): SQL {
  const tests = Object.entries(holders)
    .filter(([table]) => !except.some(skipped => skipped === table))
    .map(([table, holds]) => `(select true from ${table} where ${holds} limit 1)`);
  return sql.raw(`coalesce(${tests.join(', ')}, false)`);
}

export const isUnattached = sql`not ${isHeld()}`;

export const media = pgTable(
  'media',
  {
    url: text().primaryKey(),
    ownerId: uuid().notNull(),
    type: text({enum: mediaTypes}).notNull(),
    createdAt: instant().notNull(),
    /** Once set, the upload opens through its record alone, even for its owner. */
    attachedAt: instant(),
  },
  table => {
    const mine = isMe(table.ownerId);
    const readable = (closedTables: Holder[]) =>
      sql`(${mine} and ${table.attachedAt} is null) or ${isHeld(closedTables)}`;
    return [
      index('media_by_owner').on(table.ownerId),
      ...allow({
        select: {
          admin: anyRow,
          salesman: readable(['incentives', 'claim_photos']),
          retailer: readable([]),
          mechanic: readable(['payments', 'bills']),
          system: anyRow,
        },
        insert: everyUser(mine),
        update: {system: {rows: anyRow, columns: [table.attachedAt]}},
        delete: {admin: anyRow},
      }),
    ];
  },
);

/** A column that holds an upload. List it in `holders` and give it an `uploadIndex`. */
export const upload = () => text().references(() => media.url);

export const uploadIndex = (name: string, column: ExtraConfigColumn) =>
  index(name)
    .on(column)
    .where(sql`${column} is not null`);
