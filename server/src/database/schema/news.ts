import {campaignStatuses, roles} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {type AnyPgColumn, boolean, index, pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow, everyUser, isMe} from '../access.ts';
import {instant, searchKeyOf} from '../columns.ts';
import {upload, uploadIndex} from './media.ts';
import {userRef} from './users.ts';

const myRole = sql`(select role::text from users where ${isMe(sql`id`)})`;
const myRegion = sql`(select region_id from users where ${isMe(sql`id`)})`;

/** An empty list means every region, and an admin who has no region is in all of them. */
export const coversMyRegion = (regionIds: AnyPgColumn) =>
  sql`(${regionIds} = '{}' or coalesce(${myRegion} = any(${regionIds}), true))`;

export const isAddressedToMe = (audience: Record<'roles' | 'regionIds', AnyPgColumn>) =>
  sql`(${audience.roles} = '{}' or ${myRole} = any(${audience.roles})) and ${coversMyRegion(audience.regionIds)}`;

/** One row, however many read it. */
export const announcements = pgTable(
  'announcements',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    body: text().notNull(),
    roles: text({enum: roles}).array().notNull(),
    regionIds: uuid().array().notNull(),
    push: boolean().notNull(),
    sentAt: instant().notNull(),
  },
  table => [
    index('announcements_by_time').on(table.sentAt, table.id),
    ...allow({
      select: {...everyUser(isAddressedToMe(table)), admin: anyRow, system: anyRow},
      insert: {admin: anyRow},
    }),
  ],
);

export const campaignStatus = pgEnum('campaign_status', campaignStatuses);

export const campaigns = pgTable(
  'campaigns',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    imageUrl: upload().notNull(),
    regionIds: uuid().array().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    status: campaignStatus().notNull().default('draft'),
    decisionReason: text(),
    decidedAt: instant(),
    searchKey: searchKeyOf('title'),
  },
  table => {
    const forMe = sql`${table.status} = 'approved' and ${coversMyRegion(table.regionIds)}`;
    return [
      index('campaigns_by_status').on(table.status, table.endAt),
      uploadIndex('campaigns_by_image', table.imageUrl),
      ...allow({
        select: {...everyUser(forMe), admin: anyRow},
        insert: {admin: anyRow},
        update: {admin: anyRow},
      }),
    ];
  },
);

/** How far each user has read their news. */
export const readMarks = pgTable(
  'read_marks',
  {userId: userRef().primaryKey(), until: instant().notNull()},
  table => {
    const own = everyUser(isMe(table.userId));
    return allow({select: own, insert: own, update: own});
  },
);
