import * as z from 'zod';
import {day, id, pageOf, searching, stored} from './fields.ts';
import {amount, money} from './money.ts';
import {defineRoutes, nothing} from './route.ts';

const progress = z.object({
  /** The month's first day. */
  month: stored.day,
  target: money.nullable(),
  /** The totals of the orders delivered in the month. */
  achieved: money,
});
export type TargetProgress = z.output<typeof progress>;

/** Rounded down, so that 100 means the target is met. */
export const percentOfTarget = ({target, achieved}: TargetProgress) =>
  target === null ? null : Math.floor((achieved * 100) / target);

const salesmanTarget = progress.extend({
  salesmanId: stored.id,
  name: z.string(),
  /** The last target before this month. */
  earlierTarget: money.nullable(),
});
export type SalesmanTarget = z.output<typeof salesmanTarget>;

/** Any day stands for its month. */
const month = day;

const targetFilters = searching.extend({month: month.optional()});
export type TargetFilters = z.output<typeof targetFilters>;

const targetKey = z.object({salesmanId: id, month});
export type TargetKey = z.output<typeof targetKey>;

const newTarget = targetKey.extend({amount});
export type NewTarget = z.output<typeof newTarget>;

const performance = z.object({
  thisMonth: progress,
  /** Six months, ending with this one. */
  months: z.array(progress),
  unpaidCommission: money,
});
export type Performance = z.output<typeof performance>;

export const targetRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/targets',
    summary: "Each salesman's target and progress in a month; this month by default",
    input: targetFilters,
    answer: pageOf(salesmanTarget),
  },
  set: {
    method: 'PUT',
    path: '/targets',
    summary: "Set a salesman's target for a month",
    input: newTarget,
    answer: newTarget,
  },
  withdraw: {
    method: 'DELETE',
    path: '/targets',
    summary: "Remove a salesman's target for a month",
    input: targetKey,
    answer: nothing,
  },
  performance: {
    method: 'GET',
    path: '/performance',
    summary: "The salesman's own progress, this month and over six",
    input: nothing,
    answer: performance,
  },
});
