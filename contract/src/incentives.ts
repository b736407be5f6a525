import * as z from 'zod';
import {
  clearable,
  clientId,
  flag,
  id,
  mediaUrl,
  pageOf,
  searching,
  stored,
  text,
} from './fields.ts';
import {limits} from './limits.ts';
import {failsWith} from './problems.ts';
import {defineRoutes} from './route.ts';

const MOST_IN_STOCK = 1_000_000;

const incentive = z.object({
  id: stored.id,
  title: z.string(),
  pointsCost: z.number(),
  /** Units that no redemption holds. */
  stock: z.number(),
  imageUrl: z.string().nullable(),
  active: z.boolean(),
});
export type Incentive = z.output<typeof incentive>;

const units = z.int().min(0);

const incentiveFields = z.object({
  title: text(100),
  pointsCost: z.int().min(1).max(limits.points),
  stock: units.max(MOST_IN_STOCK),
  imageUrl: clearable(mediaUrl),
});

const newIncentive = incentiveFields.extend({clientId});
export type NewIncentive = z.output<typeof newIncentive>;

const incentiveChanges = incentiveFields
  .extend({
    active: z.boolean(),
    /** The stock that the admin was looking at. Only the difference from it is applied. */
    stockSeen: units,
  })
  .partial()
  .extend({id})
  .refine(
    ({stock, stockSeen}) => stock === undefined || stockSeen !== undefined,
    failsWith('required', 'stockSeen'),
  );
export type IncentiveChanges = z.output<typeof incentiveChanges>;

const incentiveFilters = searching.extend({active: flag.optional()});
export type IncentiveFilters = z.output<typeof incentiveFilters>;

export const incentiveRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/incentives',
    summary: 'Incentives, cheapest first; only admins get deactivated ones',
    input: incentiveFilters,
    answer: pageOf(incentive),
  },
  create: {
    method: 'POST',
    path: '/incentives',
    summary: 'Create an incentive',
    input: newIncentive,
    answer: incentive,
  },
  update: {
    method: 'PATCH',
    path: '/incentives/:id',
    summary: 'Change or deactivate an incentive; its stock moves by `stock` less `stockSeen`',
    input: incentiveChanges,
    answer: incentive,
  },
});
