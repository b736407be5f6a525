import * as z from 'zod';
import {ageing} from './ageing.ts';
import {billFile} from './bills.ts';
import {
  clearable,
  clientId,
  day,
  freeText,
  id,
  pageOf,
  paging,
  reason,
  searching,
  stored,
} from './fields.ts';
import {amount, money} from './money.ts';
import {payment, paymentModes} from './payments.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes, file} from './route.ts';

export * from './ageing.ts';
export * from './bills.ts';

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
  /** The record behind it, such as a bill. A reversal repeats that of the entry it undoes. */
  refId: stored.id,
  /** The bill's number, the payment's reference or the like. */
  reference: z.string(),
  mode: z.enum(paymentModes).nullable(),
  debit: money,
  credit: money,
  date: stored.day,
  dueDate: stored.day.nullable(),
  reason: z.string().nullable(),
  /** What is still unpaid of a bill or charge. */
  open: money,
  reversed: z.boolean(),
  /** For a reversal: the type of the entry that it undoes. */
  reverses: z.enum(ledgerEntryTypes).nullable(),
  /** True for a payment that the bank returned, and for its reversal. */
  bounced: z.boolean(),
  orderId: stored.id.nullable(),
  orderNumber: z.number().nullable(),
  returnedValue: money.nullable(),
  ...billFile,
});
export type LedgerEntry = z.output<typeof ledgerEntry>;

/** An entry with the balance after it. */
const ledgerLine = ledgerEntry.extend({balance: money});
export type LedgerLine = z.output<typeof ledgerLine>;

const ledger = pageOf(ledgerLine).extend({
  /** Below zero, it is an advance. */
  balance: money,
  overdue: money,
  ageing,
  shopName: z.string(),
  asOf: stored.instant,
  /** On the first page: the latest payments that are pending or were rejected, so have no entry. */
  uncredited: z.array(payment),
});
export type Ledger = z.output<typeof ledger>;

const openItem = ledgerEntry
  .pick({
    type: true,
    refId: true,
    reference: true,
    reason: true,
    date: true,
    debit: true,
    open: true,
  })
  .extend({id: stored.id, dueDate: stored.day, daysLate: z.number()});
export type OpenItem = z.output<typeof openItem>;

const ofRetailer = {retailerId: id.optional()};

const ledgerFilters = paging.extend(ofRetailer);
export type LedgerFilters = z.output<typeof ledgerFilters>;

const openItemFilters = searching.extend({
  ...ofRetailer,
  type: z.enum(['bill', 'charge']).optional(),
});
export type OpenItemFilters = z.output<typeof openItemFilters>;

const statementRequest = z
  .object({...ofRetailer, from: day, to: day})
  .refine(({from, to}) => to >= from, failsWith('ends_before_start', 'to'));
export type StatementRequest = z.output<typeof statementRequest>;

const newCharge = z.object({
  clientId,
  retailerId: id,
  amount,
  reason,
  /** Its number in the company's books. */
  reference: freeText(40).optional(),
  date: day.optional(),
});
export type NewCharge = z.output<typeof newCharge>;

const newCreditNote = newCharge
  .extend({
    billId: clearable(id),
    /** A return names its delivered order, and the value before tax of the goods. */
    orderId: clearable(id),
    returnedValue: amount.optional(),
  })
  .refine(
    note => !note.orderId || note.returnedValue !== undefined,
    failsWith('required', 'returnedValue'),
  )
  .refine(
    note => note.orderId || note.returnedValue === undefined,
    failsWith('required', 'orderId'),
  );
export type NewCreditNote = z.output<typeof newCreditNote>;

const newReversal = z.object({clientId, refId: id, reason});
export type NewReversal = z.output<typeof newReversal>;

export const ledgerRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/ledger',
    summary: "A retailer's ledger, newest first, with the balance",
    input: ledgerFilters,
    answer: ledger,
  },
  openItems: {
    method: 'GET',
    path: '/ledger/open-items',
    summary: 'The bills and charges not fully paid, oldest due first',
    input: openItemFilters,
    answer: pageOf(openItem),
  },
  statement: {
    method: 'GET',
    path: '/ledger/statement.pdf',
    summary: 'A statement of account between two days',
    input: statementRequest,
    answer: file,
  },
  addCreditNote: {
    method: 'POST',
    path: '/credit-notes',
    summary: 'Credit a retailer; a return also shrinks the commission and points of its order',
    input: newCreditNote,
    answer: ledgerEntry,
  },
  addCharge: {
    method: 'POST',
    path: '/charges',
    summary: 'Debit a retailer with a charge that is due at once',
    input: newCharge,
    answer: ledgerEntry,
  },
  reverse: {
    method: 'POST',
    path: '/reversals',
    summary: 'Undo a mistaken bill, payment, credit note, charge or advance, named by its refId',
    input: newReversal,
    answer: ledgerEntry,
  },
});

export const ledgerErrors = defineErrors({
  bill_number_in_use: [409, 'This bill number is already used in that financial year.'],
  order_cancelled: [409, 'A cancelled order cannot be billed.'],
  already_reversed: [409, 'This entry has already been reversed.'],
  dated_in_future: [422, 'The date cannot be later than today.'],
  return_not_delivered: [422, 'Goods can be returned only from a delivered order.'],
  return_too_big: [422, 'At most {{left}} of this order can still be returned.'],
});
