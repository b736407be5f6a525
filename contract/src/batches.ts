import * as z from 'zod';
import {byId, clientId, id, pageOf, reason, searching, stored} from './fields.ts';
import {limits} from './limits.ts';
import {defineErrors, defineRoutes, file} from './route.ts';

export const batchStatuses = ['active', 'inactive', 'recalled'] as const;
export type BatchStatus = (typeof batchStatuses)[number];

/** How the PDF's labels lie on an A4 sheet. */
export const labelGrid = {across: 3, down: 8} as const;

const batch = z.object({
  id: stored.id,
  number: z.number(),
  productId: stored.id,
  partNumber: z.string(),
  productName: z.string(),
  imageUrl: z.string().nullable(),
  quantity: z.number(),
  /** How many of its codes have been made so far. */
  generated: z.number(),
  status: z.enum(batchStatuses),
  statusReason: z.string().nullable(),
  createdAt: stored.instant,
});
export type Batch = z.output<typeof batch>;

const batchDetail = batch.extend({
  /** Codes that have been claimed. */
  scanned: z.number(),
  /** Scans of codes that were already claimed. */
  duplicates: z.number(),
});
export type BatchDetail = z.output<typeof batchDetail>;

const codeCount = z.int().min(1).max(limits.batchCodes);

const newBatch = z.object({
  clientId,
  productId: id,
  quantity: codeCount,
  /** `false` keeps the codes invalid until the batch is released. */
  active: z.boolean().optional(),
});
export type NewBatch = z.output<typeof newBatch>;

const batchStatusChange = byId.extend({status: z.enum(batchStatuses), reason: reason.optional()});
export type BatchStatusChange = z.output<typeof batchStatusChange>;

/** Labels are numbered from 1, and both ends count. */
export function labelRangeOf({quantity}: Pick<Batch, 'quantity'>) {
  const label = z.int().min(1).max(quantity);
  return z.object({first: label, last: label}).superRefine(({first, last}, problems) => {
    if (last < first)
      problems.addIssue({code: 'too_small', origin: 'number', minimum: first, path: ['last']});
  });
}
export type LabelRange = z.output<ReturnType<typeof labelRangeOf>>;

const serial = z.codec(z.string(), codeCount, {decode: Number, encode: String}).optional();
const batchDownload = byId.extend({first: serial, last: serial});
export type BatchDownload = z.output<typeof batchDownload>;

const batchFilters = searching.extend({status: z.enum(batchStatuses).optional()});
export type BatchFilters = z.output<typeof batchFilters>;

export const batchRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/qr-batches',
    summary: 'Batches of codes, newest first; `q` is a batch number or a part',
    input: batchFilters,
    answer: pageOf(batch),
  },
  get: {
    method: 'GET',
    path: '/qr-batches/:id',
    summary: 'A batch, with how many of its codes were scanned',
    input: byId,
    answer: batchDetail,
  },
  create: {
    method: 'POST',
    path: '/qr-batches',
    summary: 'Create a batch. Its codes are made in the background, and a download waits for them',
    input: newBatch,
    answer: batch,
  },
  changeStatus: {
    method: 'POST',
    path: '/qr-batches/:id/status',
    summary: 'Release, deactivate or recall a batch',
    input: batchStatusChange,
    answer: batch,
  },
  codes: {
    method: 'GET',
    path: '/qr-batches/:id/codes.csv',
    summary: "A batch's codes for the printer, or those from `first` to `last`",
    input: batchDownload,
    answer: file,
  },
  labels: {
    method: 'GET',
    path: '/qr-batches/:id/labels.pdf',
    summary: "A batch's labels on A4 sheets, or those from `first` to `last`",
    input: batchDownload,
    answer: file,
  },
});

export const batchErrors = defineErrors({
  batch_already_recalled: [409, 'This batch has been recalled, and a recall cannot be changed.'],
});
