import * as z from 'zod';
import {ageing} from './ageing.ts';
import {clientId, day, id, pageOf, paging, searching, stored, text} from './fields.ts';
import {money} from './money.ts';
import {defineRoutes} from './route.ts';

const followUp = z.object({
  id: stored.id,
  clientId: stored.id,
  salesmanId: stored.id,
  /** Null to a salesman, for a note of the one before him. */
  salesmanName: z.string().nullable(),
  retailerId: stored.id,
  note: z.string(),
  nextDate: stored.day,
  createdAt: stored.instant,
});
export type FollowUp = z.output<typeof followUp>;

const newFollowUp = z.object({clientId, retailerId: id, note: text(1000), nextDate: day});
export type NewFollowUp = z.output<typeof newFollowUp>;

const followUpFilters = paging.extend({retailerId: id});
export type FollowUpFilters = z.output<typeof followUpFilters>;

export const followUpRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/follow-ups',
    summary: "A retailer's collection notes, newest first",
    input: followUpFilters,
    answer: pageOf(followUp),
  },
  add: {
    method: 'POST',
    path: '/follow-ups',
    summary: 'Add a collection note',
    input: newFollowUp,
    answer: followUp,
  },
});

/** Unlike a balance, `owed` is never below zero: one shop's advance pays no other's bill. */
const dues = {owed: money, overdue: money, ageing};

const debtor = z.object({
  retailerId: stored.id,
  shopName: z.string(),
  phone: z.string().nullable(),
  ...dues,
});
export type Debtor = z.output<typeof debtor>;

const collection = debtor.extend({
  /** The latest note, with its next-contact date. */
  note: z.string().nullable(),
  nextDate: stored.day.nullable(),
  /** That date is today, or it was missed and money is still overdue. */
  dueToday: z.boolean(),
});
export type Collection = z.output<typeof collection>;

export type CollectionFilters = z.output<typeof searching>;

export const duesFilters = searching.extend({
  regionId: id.optional(),
  /** Only retailers with something more than this many days late. */
  lateBy: z
    .codec(z.string(), z.int().min(0).max(3650), {decode: Number, encode: String})
    .optional(),
});
export type DuesFilters = z.output<typeof duesFilters>;

export const collectionRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/collections',
    summary: "A salesman's retailers to chase: those due today, then by overdue amount",
    input: searching,
    answer: pageOf(collection).extend(dues),
  },
  dues: {
    method: 'GET',
    path: '/dues',
    summary: 'Retailers by what they owe, with the totals of the region or company',
    input: duesFilters,
    answer: pageOf(debtor).extend(dues),
  },
});
