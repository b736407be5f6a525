import * as z from 'zod';
import {byId, id, pageOf, paging, reportFilters, searching, stored} from './fields.ts';
import {money, rate, rateUpTo} from './money.ts';
import {defineErrors, defineRoutes, nothing} from './route.ts';

export * from './targets.ts';

export const commissionStatuses = ['accrued', 'paid'] as const;

const commission = z.object({
  id: stored.id,
  salesmanId: stored.id,
  salesmanName: z.string(),
  orderId: stored.id,
  orderNumber: z.number(),
  shopName: z.string().nullable(),
  orderTotal: money,
  /** Null for a delivery. Else the value of returned goods, below zero if a return was reversed. */
  returned: money.nullable(),
  rate,
  amount: money,
  status: z.enum(commissionStatuses),
  date: stored.day,
  paidOn: stored.day.nullable(),
});
export type Commission = z.output<typeof commission>;

export const commissionFilters = paging.extend({
  ...reportFilters,
  salesmanId: id.optional(),
  status: z.enum(commissionStatuses).optional(),
});
export type CommissionFilters = z.output<typeof commissionFilters>;

const unpaidFilters = z.object({...reportFilters, salesmanId: id});
export type UnpaidFilters = z.output<typeof unpaidFilters>;

const unpaid = z.object({count: z.int().min(0), amount: money});
export type UnpaidCommission = z.output<typeof unpaid>;

const payout = unpaidFilters.extend(unpaid.shape);
export type Payout = z.output<typeof payout>;

export const commissionRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/commissions',
    summary: 'Commission, newest first',
    input: commissionFilters,
    answer: pageOf(commission),
  },
  unpaid: {
    method: 'GET',
    path: '/commissions/unpaid',
    summary: "The count and sum of a salesman's accrued commission",
    input: unpaidFilters,
    answer: unpaid,
  },
  markPaid: {
    method: 'POST',
    path: '/commissions/:id/paid',
    summary: 'Mark one commission as paid',
    input: byId,
    answer: commission,
  },
  markAllPaid: {
    method: 'POST',
    path: '/commissions/paid',
    summary: "Mark a salesman's accrued commission as paid, if it still has this count and sum",
    input: payout,
    answer: unpaid,
  },
});

const salesmanRate = z.object({
  salesmanId: stored.id,
  name: z.string(),
  regionName: z.string(),
  /** Null where the company's applies. */
  rate: rate.nullable(),
});

export type RateFilters = z.output<typeof searching>;

const newRate = z.object({salesmanId: id.optional(), rate: rateUpTo(100)});
export type NewRate = z.output<typeof newRate>;

const rateKey = z.object({salesmanId: id});
export type RateKey = z.output<typeof rateKey>;

export const commissionRateRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/commission-rates',
    summary: "The company's rate and each salesman's, in percent",
    input: searching,
    answer: pageOf(salesmanRate).extend({companyRate: rate.nullable()}),
  },
  set: {
    method: 'PUT',
    path: '/commission-rates',
    summary: "Set a salesman's rate, or without one the company's, for deliveries from now on",
    input: newRate,
    answer: newRate,
  },
  withdraw: {
    method: 'DELETE',
    path: '/commission-rates',
    summary: "Put a salesman back on the company's rate",
    input: rateKey,
    answer: nothing,
  },
});

export const commissionErrors = defineErrors({
  commission_already_paid: [409, 'This commission is already marked as paid.'],
  commission_changed: [409, 'The unpaid commission has changed. Check the new total first.'],
});
