import * as z from 'zod';
import {clearable, clientId, day, id, mediaUrl, pageOf, paging, stored, text} from './fields.ts';
import {amount, money} from './money.ts';
import {paymentModes} from './payments.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes} from './route.ts';

export const bill = z.object({
  id: stored.id,
  retailerId: stored.id,
  /** Null for an opening due. */
  orderId: stored.id.nullable(),
  billNo: z.string(),
  amount: money,
  billDate: stored.day,
  dueDate: stored.day,
  fileUrl: z.string().nullable(),
  reversed: z.boolean(),
});
export type Bill = z.output<typeof bill>;

const newBill = z
  .object({
    clientId,
    orderId: id.optional(),
    retailerId: id.optional(),
    billNo: text(40),
    amount,
    billDate: day,
    dueDate: day,
    fileUrl: clearable(mediaUrl),
  })
  .refine(({orderId, retailerId}) => orderId ?? retailerId, failsWith('required', 'retailerId'))
  .refine(({billDate, dueDate}) => dueDate >= billDate, failsWith('due_before_bill', 'dueDate'));
export type NewBill = z.output<typeof newBill>;

export const ledgerEntryTypes = [
  'bill',
  'payment',
  'advance',
  'credit_note',
  'charge',
  'reversal',
] as const;
export type LedgerEntryType = (typeof ledgerEntryTypes)[number];

const ledgerEntry = z.object({
  id: stored.id,
  retailerId: stored.id,
  type: z.enum(ledgerEntryTypes),
  /** The bill or payment behind it; a reversal repeats that of the entry it undoes. */
  refId: stored.id,
  /** The bill's number or the payment's reference. */
  reference: z.string(),
  mode: z.enum(paymentModes).nullable(),
  debit: money,
  credit: money,
  date: stored.day,
  dueDate: stored.day.nullable(),
  reason: z.string().nullable(),
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

const ledgerFilters = paging.extend({retailerId: id.optional()});
export type LedgerFilters = z.output<typeof ledgerFilters>;

export const ledgerRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/ledger',
    summary: "A retailer's ledger, newest first, with the balance",
    input: ledgerFilters,
    answer: pageOf(ledgerEntry).extend({balance: money, overdue: money}),
  },
});

export const billRoutes = defineRoutes({
  attach: {
    method: 'POST',
    path: '/bills',
    summary: 'Attach a bill to an order or a retailer',
    input: newBill,
    answer: bill,
  },
});

export const ledgerErrors = defineErrors({
  bill_number_in_use: [409, 'This bill number is already used in that financial year.'],
  order_cancelled: [409, 'A cancelled order cannot be billed.'],
});
