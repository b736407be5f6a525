import * as z from 'zod';
import {clientId, flag, id, instant, pageOf, reportFilters, searching, stored} from './fields.ts';
import {defineErrors, defineRoutes, nothing} from './route.ts';

export const scanResults = ['genuine', 'duplicate', 'invalid'] as const;
export type ScanResult = (typeof scanResults)[number];

const scan = z.object({
  id: stored.id,
  clientId: stored.id,
  mechanicId: stored.id,
  code: z.string(),
  result: z.enum(scanResults),
  /** An `invalid` pack from a recalled batch: unsafe to fit, but no counterfeit. */
  recalled: z.boolean(),
  points: z.number(),
  product: z
    .object({
      id: stored.id,
      partNumber: z.string(),
      name: z.string(),
      vehicleFit: z.string(),
      imageUrl: z.string().nullable(),
    })
    .nullable(),
  /** For a `duplicate`: when the code was claimed, and whether by this mechanic. */
  firstScannedAt: stored.instant.nullable(),
  firstScannedByYou: z.boolean().nullable(),
  /** The day on which it arrived, and its place among the mechanic's scans of that day. */
  receivedOn: stored.day,
  numberInDay: z.number(),
  scannedAt: stored.instant,
});
export type Scan = z.output<typeof scan>;

const listedScan = scan.extend({
  mechanicName: z.string(),
  regionName: z.string(),
  /** Whether the pack's batch is recalled now, even if it was not when it was scanned. */
  batchRecalled: z.boolean(),
});
export type ListedScan = z.output<typeof listedScan>;

const newScan = z.object({
  clientId,
  /** Whatever the camera read. Text that is no pack code is recorded as `invalid`. */
  code: z.string().min(1),
  scannedAt: instant.optional(),
});
export type NewScan = z.output<typeof newScan>;

export const scanFilters = searching.extend({
  ...reportFilters,
  mechanicId: id.optional(),
  batchId: id.optional(),
  /** An `invalid` scan is either `unrecognised` or `recalled`. */
  result: z.enum([...scanResults, 'unrecognised', 'recalled']).optional(),
  /** Only the scans that a product complaint is linked to. */
  reported: flag.optional(),
});
export type ScanFilters = z.output<typeof scanFilters>;

const scansToday = z.object({day: stored.day, count: z.number(), endsAt: stored.instant});
export type ScansToday = z.output<typeof scansToday>;

export const scanRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/scans',
    summary: "Scans, newest first; `q` is a pack code or, among a mechanic's own, a part",
    input: scanFilters,
    answer: pageOf(listedScan),
  },
  today: {
    method: 'GET',
    path: '/scans/today',
    summary: "How many of today's scans you have used, and when the company's day ends",
    input: nothing,
    answer: scansToday,
  },
  record: {
    method: 'POST',
    path: '/scans',
    summary: "Verify a pack's code and earn its points",
    input: newScan,
    answer: scan,
  },
});

export const scanErrors = defineErrors({
  scan_limit_reached: [422, 'You have reached the limit of {{limit}} scans for today.'],
});
