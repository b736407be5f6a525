import * as z from 'zod';
import {batchStatuses} from './batches.ts';
import {pageOf, paging, reportFilters, stored} from './fields.ts';
import {defineRoutes} from './route.ts';

const watchFilters = paging.extend(reportFilters);
export type WatchFilters = z.output<typeof watchFilters>;

const copiedCode = z.object({
  code: z.string(),
  batchId: stored.id,
  batchNumber: z.number(),
  partNumber: z.string(),
  /** The one who claimed it, and the others whose scans pass the filters. */
  mechanics: z.number(),
  lastSeenOn: stored.day,
});
export type CopiedCode = z.output<typeof copiedCode>;

const suspectRegion = z.object({
  regionId: stored.id,
  regionName: z.string(),
  scans: z.number(),
  mechanics: z.number(),
  lastSeenOn: stored.day,
});

const reportedBatch = z.object({
  batchId: stored.id,
  batchNumber: z.number(),
  partNumber: z.string(),
  status: z.enum(batchStatuses),
  complaints: z.number(),
  lastSeenOn: stored.day,
});

export const counterfeitRoutes = defineRoutes({
  codes: {
    method: 'GET',
    path: '/counterfeits/codes',
    summary: 'Codes that several mechanics scanned, the most seen first',
    input: watchFilters,
    answer: pageOf(copiedCode),
  },
  regions: {
    method: 'GET',
    path: '/counterfeits/regions',
    summary: 'Unrecognised scans by region, the most first. Recalled packs do not count',
    input: watchFilters,
    answer: pageOf(suspectRegion),
  },
  batches: {
    method: 'GET',
    path: '/counterfeits/batches',
    summary: 'Product complaints by the batch of their linked scan, the most first',
    input: watchFilters,
    answer: pageOf(reportedBatch),
  },
});
