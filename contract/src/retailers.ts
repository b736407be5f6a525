import * as z from 'zod';
import {flag, id, pageOf, searching} from './fields.ts';
import {money} from './money.ts';
import {defineRoutes} from './route.ts';
import {user} from './users.ts';

const MOST_MOVED_AT_ONCE = 20_000;

/** A balance below zero is an advance. */
export const userWithDues = user.extend({balance: money, overdue: money});
export type UserWithDues = z.output<typeof userWithDues>;

const retailerFilters = searching.extend({
  assignedSalesmanId: id.optional(),
  /** Only those without an active salesman. */
  unassigned: flag.optional(),
});
export type RetailerFilters = z.output<typeof retailerFilters>;

const retailerMove = z.object({
  retailerIds: z.array(id).min(1).max(MOST_MOVED_AT_ONCE),
  assignedSalesmanId: id,
});
export type RetailerMove = z.output<typeof retailerMove>;

export const retailerRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/retailers',
    summary: 'Retailers by name, with what each owes',
    input: retailerFilters,
    answer: pageOf(userWithDues),
  },
  move: {
    method: 'POST',
    path: '/retailers/move',
    summary: 'Give retailers to a salesman: all of them or none',
    input: retailerMove,
    answer: z.object({moved: z.int()}),
  },
});
