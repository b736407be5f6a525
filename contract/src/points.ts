import * as z from 'zod';
import {clientId, id, pageOf, paging, reason, stored} from './fields.ts';
import {limits} from './limits.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes} from './route.ts';

export const earningRoles = ['mechanic', 'retailer'] as const;
export type EarningRole = (typeof earningRoles)[number];

export const pointsReasons = ['scan', 'order', 'redemption', 'adjustment'] as const;
export const pointsStatuses = ['pending', 'posted', 'reversed'] as const;

const pointsAccount = z.object({
  userId: stored.id,
  userName: z.string(),
  /** What can be spent. A return or a deduction may take it below zero. */
  balance: z.number(),
  /** Held for redemptions that await a decision. */
  pending: z.number(),
});
export type PointsAccount = z.output<typeof pointsAccount>;

const pointsEntry = z.object({
  id: stored.id,
  userId: stored.id,
  delta: z.number(),
  reason: z.enum(pointsReasons),
  /** An `order` entry that comes from goods returned, or from undoing that. */
  forReturn: z.boolean(),
  /** The scan, order or claim. */
  refId: stored.id,
  status: z.enum(pointsStatuses),
  /** The part scanned, the order's number, the reward's title or the admin's reason. */
  note: z.string().nullable(),
  createdAt: stored.instant,
});
export type PointsEntry = z.output<typeof pointsEntry>;

/** An admin names the user whose points they want. */
const pointsHolder = z.object({userId: id.optional()});
export type PointsHolder = z.output<typeof pointsHolder>;

const pointsHistoryFilters = paging.extend(pointsHolder.shape);
export type PointsHistoryFilters = z.output<typeof pointsHistoryFilters>;

const pointsAdjustment = z.object({
  clientId,
  userId: id,
  delta: z
    .int()
    .min(-limits.points)
    .max(limits.points)
    .refine(delta => delta !== 0, failsWith('invalid')),
  reason,
});
export type PointsAdjustment = z.output<typeof pointsAdjustment>;

export const pointsRoutes = defineRoutes({
  account: {
    method: 'GET',
    path: '/points',
    summary: 'Points that can be spent, and points held for redemptions',
    input: pointsHolder,
    answer: pointsAccount,
  },
  history: {
    method: 'GET',
    path: '/points/history',
    summary: 'Every change to the points, newest first',
    input: pointsHistoryFilters,
    answer: pageOf(pointsEntry),
  },
  adjust: {
    method: 'POST',
    path: '/points/adjustments',
    summary: 'Add or deduct points, with a reason that the user sees',
    input: pointsAdjustment,
    answer: pointsEntry,
  },
});

export const pointsErrors = defineErrors({
  not_enough_points: [422, 'You do not have enough points. You need {{short}} more.'],
  earns_no_points: [422, 'Only retailers and mechanics have points.'],
});
