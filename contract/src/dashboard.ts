import * as z from 'zod';
import {day, id, stored} from './fields.ts';
import {money} from './money.ts';
import {failsWith} from './problems.ts';
import {defineRoutes, nothing} from './route.ts';

export const approvalKinds = ['accounts', 'claims', 'payments', 'campaigns'] as const;
export type ApprovalKind = (typeof approvalKinds)[number];

const approvalCounts = z.record(z.enum(approvalKinds), z.number());
export type ApprovalCounts = z.output<typeof approvalCounts>;

const inRegion = z.object({regionId: id.optional()});
export type InRegion = z.output<typeof inRegion>;

const dashboardFilters = inRegion
  .extend({from: day, to: day})
  .refine(({from, to}) => to >= from, failsWith('ends_before_start', 'to'));
export type DashboardFilters = z.output<typeof dashboardFilters>;

const trend = z.object({
  step: z.enum(['day', 'month', 'year']),
  /** The value of the orders placed in each step, up to today. */
  points: z.array(z.object({from: stored.day, amount: money})),
});
export type Trend = z.output<typeof trend>;

const totals = z.object({
  /** Cancelled orders do not count. `open` are those not yet delivered. */
  orders: z.object({amount: money, count: z.number(), open: z.number()}),
  /** `amount` is that of the verified ones. */
  payments: z.object({amount: money, verified: z.number(), pending: z.number()}),
  scans: z.object({count: z.number(), genuine: z.number()}),
  commission: z.object({amount: money, paid: money, accrued: money}),
  trend,
});
export type DashboardTotals = z.output<typeof totals>;

const topPart = z.object({
  id: stored.id,
  partNumber: z.string(),
  name: z.string(),
  units: z.number(),
  amount: money,
});

const topRetailer = z.object({
  id: stored.id,
  shopName: z.string(),
  orders: z.number(),
  amount: money,
});

/** Dues that are later than this many days need an admin. */
export const LONG_OVERDUE_DAYS = 60;

const needs = z.object({
  orders: z.array(
    z.object({
      status: z.enum(['placed', 'confirmed']),
      count: z.number(),
      oldestPlacedOn: stored.day,
    }),
  ),
  /** The code that the most mechanics have scanned lately. */
  copiedCode: z
    .object({code: z.string(), partNumber: z.string(), mechanics: z.number()})
    .nullable(),
  longOverdue: z.object({amount: money, retailers: z.number()}),
  deletionRequests: z.number(),
});
export type Needs = z.output<typeof needs>;

export const dashboardRoutes = defineRoutes({
  totals: {
    method: 'GET',
    path: '/dashboard',
    summary: 'Totals of orders, payments, scans and commission, and the trend of orders',
    input: dashboardFilters,
    answer: totals,
  },
  topParts: {
    method: 'GET',
    path: '/dashboard/top-parts',
    summary: 'The five parts with the highest order value',
    input: dashboardFilters,
    answer: z.object({items: z.array(topPart)}),
  },
  topRetailers: {
    method: 'GET',
    path: '/dashboard/top-retailers',
    summary: 'The five retailers with the highest order value',
    input: dashboardFilters,
    answer: z.object({items: z.array(topRetailer)}),
  },
  needs: {
    method: 'GET',
    path: '/dashboard/needs',
    summary: 'What needs an admin now, apart from approvals',
    input: inRegion,
    answer: needs,
  },
  approvalCounts: {
    method: 'GET',
    path: '/approvals',
    summary: 'How many records of each kind wait for a decision',
    input: nothing,
    answer: approvalCounts,
  },
});
