import {campaignStatuses} from '@brakeline/contract';
import {sql} from 'drizzle-orm';
import {pgEnum, pgTable, text, uuid} from 'drizzle-orm/pg-core';
import {allow, anyRow, everyUser, isMe} from '../access.ts';
import {instant} from '../columns.ts';
import {upload, uploadIndex} from './media.ts';

export const campaignStatus = pgEnum('campaign_status', campaignStatuses);

export const campaigns = pgTable(
  'campaigns',
  {
    id: uuid().primaryKey(),
    title: text().notNull(),
    imageUrl: upload().notNull(),
    /** Empty for every region. */
    regionIds: uuid().array().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    status: campaignStatus().notNull().default('draft'),
  },
  table => {
    const myRegion = sql`(select region_id from users where ${isMe(sql`id`)})`;
    const forMe = sql`${table.status} = 'approved' and (${table.regionIds} = '{}' or ${myRegion} = any(${table.regionIds}))`;
    return [
      uploadIndex('campaigns_by_image', table.imageUrl),
      ...allow({
        select: {...everyUser(forMe), admin: anyRow},
        insert: {admin: anyRow},
        update: {admin: anyRow},
      }),
    ];
  },
);
