import * as z from 'zod';
import {clearable, clientId, day, flag, id, pageOf, searching, stored} from './fields.ts';
import {limits} from './limits.ts';
import {rate, rateUpTo} from './money.ts';
import {earningRoles} from './points.ts';
import {failsWith} from './problems.ts';
import {defineRoutes} from './route.ts';

const MOST_POINTS_PER_100_RUPEES = 1000;

const rewardRule = z.object({
  id: stored.id,
  role: z.enum(earningRoles),
  /** Null for the default rule. */
  productId: stored.id.nullable(),
  product: z.object({partNumber: z.string(), name: z.string()}).nullable(),
  /** What a mechanic earns for a genuine pack. */
  pointsPerScan: z.number(),
  /** What a retailer earns for each ₹100 delivered. */
  pointsPerOrderValue: rate.nullable(),
  validFrom: stored.day,
  validTo: stored.day.nullable(),
  active: z.boolean(),
});
export type RewardRule = z.output<typeof rewardRule>;

const terms = z.object({
  pointsPerScan: z.int().min(0).max(limits.points),
  pointsPerOrderValue: rateUpTo(MOST_POINTS_PER_100_RUPEES).nullish(),
  validFrom: day,
  validTo: clearable(day),
});

export const hasValidDays = (rule: {validFrom: string; validTo?: string | null}) =>
  !rule.validTo || rule.validFrom <= rule.validTo;

const newRewardRule = terms
  .extend({clientId, role: z.enum(earningRoles), productId: clearable(id)})
  .refine(hasValidDays, failsWith('ends_before_start', 'validTo'));
export type NewRewardRule = z.output<typeof newRewardRule>;

const rewardRuleChanges = terms.extend({active: z.boolean()}).partial().extend({id});
export type RewardRuleChanges = z.output<typeof rewardRuleChanges>;

const rewardRuleFilters = searching.extend({
  role: z.enum(earningRoles).optional(),
  active: flag.optional(),
});
export type RewardRuleFilters = z.output<typeof rewardRuleFilters>;

export const rewardRuleRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/reward-rules',
    summary: 'Reward rules, latest start first; `q` is a part',
    input: rewardRuleFilters,
    answer: pageOf(rewardRule),
  },
  create: {
    method: 'POST',
    path: '/reward-rules',
    summary: "Create a product's rule, or a default one",
    input: newRewardRule,
    answer: rewardRule,
  },
  update: {
    method: 'PATCH',
    path: '/reward-rules/:id',
    summary: 'Change or deactivate a rule; points already earned stay',
    input: rewardRuleChanges,
    answer: rewardRule,
  },
});
