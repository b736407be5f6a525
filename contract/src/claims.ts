import * as z from 'zod';
import {decision} from './decision.ts';
import {
  byId,
  clearable,
  clientId,
  freeText,
  id,
  mediaUrl,
  pageOf,
  searching,
  stored,
} from './fields.ts';
import {limits} from './limits.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes} from './route.ts';
import {scanResults} from './scans.ts';
import {roles} from './users.ts';

export const claimKinds = ['redemption', 'product_issue'] as const;

export const claimStatuses = ['submitted', 'approved', 'rejected', 'fulfilled'] as const;
export type ClaimStatus = (typeof claimStatuses)[number];

const linkedScan = z.object({
  code: z.string(),
  result: z.enum(scanResults),
  recalled: z.boolean(),
  product: z.object({partNumber: z.string(), name: z.string()}).nullable(),
  scannedAt: stored.instant,
});
export type LinkedScan = z.output<typeof linkedScan>;

const claim = z.object({
  id: stored.id,
  userId: stored.id,
  user: z.object({name: z.string(), role: z.enum(roles)}),
  kind: z.enum(claimKinds),
  incentiveId: stored.id.nullable(),
  /** The title and cost are those of the moment of redeeming. */
  incentiveTitle: z.string().nullable(),
  pointsCost: z.number().nullable(),
  incentiveImageUrl: z.string().nullable(),
  scanId: stored.id.nullable(),
  scan: linkedScan.nullable(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  status: z.enum(claimStatuses),
  decisionReason: z.string().nullable(),
  decidedBy: stored.id.nullable(),
  createdAt: stored.instant,
  decidedAt: stored.instant.nullable(),
  fulfilledAt: stored.instant.nullable(),
});
export type Claim = z.output<typeof claim>;

/** The cost that the user saw. If it has changed since, the redemption is refused. */
const pointsCost = z.int().optional();

const newRedemption = z.object({clientId, incentiveId: id, pointsCost});
export type NewRedemption = z.output<typeof newRedemption>;

const newClaim = z
  .object({
    clientId,
    kind: z.enum(claimKinds),
    incentiveId: clearable(id),
    pointsCost,
    scanId: clearable(id),
    description: freeText(2000).optional(),
    photoUrls: z.array(mediaUrl).max(limits.claimPhotos).optional(),
  })
  .refine(
    ({kind, incentiveId}) => kind !== 'redemption' || incentiveId,
    failsWith('required', 'incentiveId'),
  )
  .refine(
    ({kind, description}) => kind !== 'product_issue' || description,
    failsWith('required', 'description'),
  );
export type NewClaim = z.output<typeof newClaim>;

const claimFilters = searching.extend({
  userId: id.optional(),
  status: z.enum(claimStatuses).optional(),
});
export type ClaimFilters = z.output<typeof claimFilters>;

export const claimRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/claims',
    summary: 'Claims, newest first; `q` is a person or shop',
    input: claimFilters,
    answer: pageOf(claim),
  },
  get: {method: 'GET', path: '/claims/:id', summary: 'One claim', input: byId, answer: claim},
  submit: {
    method: 'POST',
    path: '/claims',
    summary: 'Report a product issue, or redeem an incentive',
    input: newClaim,
    answer: claim,
  },
  redeem: {
    method: 'POST',
    path: '/redemptions',
    summary: 'Redeem an incentive, which holds its points and one unit of stock',
    input: newRedemption,
    answer: claim,
  },
  awaiting: {
    method: 'GET',
    path: '/approvals/claims',
    summary: 'Claims to decide, or with `status=approved` to fulfil; oldest first',
    input: claimFilters,
    answer: pageOf(claim),
  },
  decide: {
    method: 'POST',
    path: '/approvals/claims/:id',
    summary: 'Approve or reject a claim',
    input: decision,
    answer: claim,
  },
  fulfil: {
    method: 'POST',
    path: '/claims/:id/fulfil',
    summary: 'Mark an approved claim as fulfilled',
    input: byId,
    answer: claim,
  },
});

export const claimErrors = defineErrors({
  out_of_stock: [422, 'This reward is out of stock.'],
  incentive_withdrawn: [422, 'This reward is no longer offered.'],
  cost_changed: [409, 'This reward now costs {{pointsCost}} points. Check it and redeem again.'],
  claim_not_approved: [409, 'Only an approved claim can be fulfilled, and only once.'],
});
