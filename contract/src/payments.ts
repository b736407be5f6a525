import * as z from 'zod';
import {decision} from './decision.ts';
import {
  byId,
  clearable,
  clientId,
  day,
  freeText,
  id,
  mediaUrl,
  pageOf,
  paging,
  reason,
  reportFilters,
  searching,
  stored,
} from './fields.ts';
import {amount, money} from './money.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes} from './route.ts';

export const paymentModes = ['cash', 'bank_transfer', 'cheque', 'upi'] as const;
export type PaymentMode = (typeof paymentModes)[number];

export const paymentStatuses = ['pending_verification', 'verified', 'rejected'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

export const payment = z.object({
  id: stored.id,
  clientId: stored.id,
  retailerId: stored.id,
  shopName: z.string(),
  amount: money,
  mode: z.enum(paymentModes),
  reference: z.string(),
  paidOn: stored.day,
  billId: stored.id.nullable(),
  billNo: z.string().nullable(),
  receiptUrl: z.string().nullable(),
  status: z.enum(paymentStatuses),
  /** It was verified, then returned by the bank. Its status is `rejected`. */
  bounced: z.boolean(),
  decisionReason: z.string().nullable(),
  /** Another payment that is probably the same money. */
  likelyRepeatOf: stored.id.nullable(),
  recordedBy: stored.id,
  /** Null where the caller may not read that person. */
  recordedByName: z.string().nullable(),
  createdAt: stored.instant,
});
export type Payment = z.output<typeof payment>;

const newPayment = z
  .object({
    clientId,
    retailerId: id.optional(),
    amount,
    mode: z.enum(paymentModes),
    reference: freeText(60).optional(),
    paidOn: day.optional(),
    billId: clearable(id),
    receiptUrl: clearable(mediaUrl),
  })
  .refine(({mode, reference}) => mode === 'cash' || reference, failsWith('required', 'reference'));
export type NewPayment = z.output<typeof newPayment>;

const bounce = z.object({id, clientId, reason, charge: amount.optional()});
export type Bounce = z.output<typeof bounce>;

export const paymentFilters = searching.extend({
  ...reportFilters,
  retailerId: id.optional(),
  status: z.enum(paymentStatuses).optional(),
});
export type PaymentFilters = z.output<typeof paymentFilters>;

export const paymentRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/payments',
    summary: 'Payments, the latest paid first',
    input: paymentFilters,
    answer: pageOf(payment),
  },
  get: {method: 'GET', path: '/payments/:id', summary: 'One payment', input: byId, answer: payment},
  record: {
    method: 'POST',
    path: '/payments',
    summary: "Record a payment; an admin's is verified at once, unless it is post-dated",
    input: newPayment,
    answer: payment,
  },
  awaiting: {
    method: 'GET',
    path: '/approvals/payments',
    summary: 'Payments waiting to be verified',
    input: paging,
    answer: pageOf(payment),
  },
  decide: {
    method: 'POST',
    path: '/approvals/payments/:id',
    summary: 'Verify or reject a payment',
    input: decision,
    answer: payment,
  },
  bounce: {
    method: 'POST',
    path: '/payments/:id/bounce',
    summary: 'Take back a verified payment that the bank returned, with any charge for it',
    input: bounce,
    answer: payment,
  },
});

export const paymentErrors = defineErrors({
  cheque_not_due: [422, 'A post-dated cheque cannot be verified before its date.'],
  payment_not_verified: [409, 'Only a verified payment can be taken back.'],
  paid_in_future: [422, 'Only a cheque can carry a future date.'],
});
