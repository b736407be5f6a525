import * as z from 'zod';
import {clientId, id, instant, pageOf, reportFilters, searching, stored} from './fields.ts';
import {defineErrors, defineRoutes} from './route.ts';

export const scanResults = ['genuine', 'duplicate', 'invalid'] as const;
export type ScanResult = (typeof scanResults)[number];

/** The most characters that a QR code can hold. */
const LONGEST_QR_TEXT = 7089;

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
  /** Its place among the mechanic's scans of the day on which it arrived. */
  numberInDay: z.number(),
  scannedAt: stored.instant,
});
export type Scan = z.output<typeof scan>;

const newScan = z.object({
  clientId,
  code: z.string().min(1).max(LONGEST_QR_TEXT),
  scannedAt: instant.optional(),
});
export type NewScan = z.output<typeof newScan>;

export const scanFilters = searching.extend({
  ...reportFilters,
  mechanicId: id.optional(),
  batchId: id.optional(),
  result: z.enum(scanResults).optional(),
});
export type ScanFilters = z.output<typeof scanFilters>;

export const scanRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/scans',
    summary: 'Scans, newest first',
    input: scanFilters,
    answer: pageOf(scan),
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
