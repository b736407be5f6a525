import * as z from 'zod';
import {clientId, id, instant, pageOf, paging, stored, text} from './fields.ts';
import {notificationFacts} from './notifications.ts';
import {defineErrors, defineRoutes, nothing} from './route.ts';
import {roles} from './users.ts';

export * from './notification-wording.ts';

/** Counting stops here, since a badge shows no more than "99+". */
export const MOST_UNREAD = 100;

const withoutRepeats = <Item>(items: Item[]) => [...new Set(items)];

// In both, none means all.
const roleList = z.array(z.enum(roles)).overwrite(withoutRepeats);
export const regionList = z.array(id).max(200).overwrite(withoutRepeats);

const commaSeparated = z.codec(z.string(), z.array(z.string()), {
  decode: list => (list ? list.split(',') : []),
  encode: list => list.join(),
});

const audience = z.object({
  roles: commaSeparated.pipe(roleList).optional(),
  regionIds: commaSeparated.pipe(regionList).optional(),
});
export type Audience = z.output<typeof audience>;

const audienceSize = z.object({
  people: z.number(),
  /** Those of them who would also get a push. */
  byPush: z.number(),
});
export type AudienceSize = z.output<typeof audienceSize>;

const newBroadcast = z.object({
  clientId,
  title: text(100),
  // Even in Devanagari, a message of this length fits the 4 KB that push services carry.
  body: text(1000),
  roles: roleList,
  regionIds: regionList,
  push: z.boolean(),
});
export type NewBroadcast = z.output<typeof newBroadcast>;

const announcement = z.object({
  id: stored.id,
  title: z.string(),
  body: z.string(),
  roles: z.array(z.enum(roles)),
  regionIds: z.array(stored.id),
  /** False, whatever was asked, on a server without push. */
  push: z.boolean(),
  sentAt: stored.instant,
});
export type Announcement = z.output<typeof announcement>;

export const newsTypes = ['announcement', 'campaign', 'notification'] as const;
export type NewsType = (typeof newsTypes)[number];

const itemOf = <Type extends NewsType>(type: Type) =>
  z.object({type: z.literal(type), id: stored.id, at: stored.instant, unread: z.boolean()});

const newsItem = z.discriminatedUnion('type', [
  itemOf('announcement').extend({title: z.string(), body: z.string()}),
  itemOf('campaign').extend({title: z.string(), imageUrl: z.string(), endAt: stored.instant}),
  itemOf('notification').extend(notificationFacts.shape),
]);
export type NewsItem = z.output<typeof newsItem>;

const newsFilters = paging.extend({type: z.enum(newsTypes).optional()});
export type NewsFilters = z.output<typeof newsFilters>;

const readMark = z.object({until: instant});
export type ReadMark = z.output<typeof readMark>;

export const newsRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/news',
    summary: 'Your announcements, active banners and notifications, newest first',
    input: newsFilters,
    answer: pageOf(newsItem),
  },
  unread: {
    method: 'GET',
    path: '/news/unread',
    summary: `How many of them are unread, up to ${MOST_UNREAD}`,
    input: nothing,
    answer: z.object({count: z.number()}),
  },
  markRead: {
    method: 'PUT',
    path: '/news/read',
    summary: 'Mark as read everything up to the `at` of the newest item that you have shown',
    input: readMark,
    answer: nothing,
  },
});

export const broadcastRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/announcements',
    summary: 'Announcements to you, newest first; admins get all that were sent',
    input: paging,
    answer: pageOf(announcement),
  },
  audience: {
    method: 'GET',
    path: '/broadcasts/audience',
    summary: 'How many active users are in these roles and regions, each separated by commas',
    input: audience,
    answer: audienceSize,
  },
  send: {
    method: 'POST',
    path: '/broadcasts',
    summary: 'Send an announcement; an empty list of roles or regions means all',
    input: newBroadcast,
    answer: announcement,
  },
});

export const newsErrors = defineErrors({
  campaign_submitted: [409, 'This campaign has been submitted. Withdraw it to change it.'],
  campaign_not_submitted: [409, 'This campaign is a draft. It must be submitted first.'],
  campaign_ended: [422, 'The last day of this campaign has passed.'],
});
