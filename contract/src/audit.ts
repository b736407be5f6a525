import * as z from 'zod';
import {freeText, id, pageOf, paging, stored} from './fields.ts';
import {defineRoutes} from './route.ts';

export const auditRecordTypes = [
  'user',
  'region',
  'product',
  'price',
  'order',
  'bill',
  'payment',
  'ledger_entry',
  'reward_rule',
  'points',
  'incentive',
  'claim',
  'qr_batch',
  'target',
  'commission_rate',
  'commission',
  'campaign',
  'announcement',
  'import',
] as const;
export type AuditRecordType = (typeof auditRecordTypes)[number];

export const auditActions = [
  'create',
  'update',
  'withdraw',
  'approve',
  'reject',
  'reverse',
  'download',
  'erase',
] as const;
export type AuditAction = (typeof auditActions)[number];

/**
 * The fields that the trail shows, and what each holds. A `word` is one of the API's enum values,
 * and a record type stands for that record's name. Of a `mention`, only the change itself is told.
 */
export const auditFields = {
  type: 'word',
  status: 'word',
  role: 'word',
  active: 'word',
  name: 'text',
  title: 'text',
  shopName: 'text',
  phone: 'mention',
  email: 'mention',
  address: 'mention',
  taxId: 'text',
  regionId: 'region',
  regionIds: 'region',
  roles: 'word',
  assignedSalesmanId: 'user',
  partNumber: 'text',
  category: 'text',
  vehicleFit: 'text',
  orderId: 'order',
  billId: 'bill',
  month: 'month',
  unitPrice: 'money',
  mrp: 'money',
  total: 'money',
  amount: 'money',
  returnedValue: 'money',
  rate: 'hundredths',
  count: 'number',
  reference: 'text',
  bounced: 'word',
  date: 'day',
  billDate: 'day',
  dueDate: 'day',
  paidOn: 'day',
  pointsPerScan: 'number',
  pointsPerOrderValue: 'hundredths',
  pointsCost: 'number',
  delta: 'number',
  stock: 'number',
  quantity: 'number',
  format: 'word',
  first: 'number',
  last: 'number',
  from: 'day',
  to: 'day',
  validFrom: 'day',
  validTo: 'day',
  startAt: 'day',
  endAt: 'day',
  push: 'word',
  kind: 'word',
  created: 'number',
  updated: 'number',
  unchanged: 'number',
  photoUrl: 'mention',
  imageUrl: 'mention',
  fileUrl: 'mention',
  reason: 'text',
} as const;
export type AuditField = keyof typeof auditFields;
export const auditFieldNames = Object.keys(auditFields).filter(
  (name): name is AuditField => name in auditFields,
);

const auditChange = z.object({
  field: z.enum(auditFieldNames),
  /** Empty if the field was cleared, and null if its value is not kept or not shown. */
  values: z.array(z.string()).nullable(),
});
export type AuditChange = z.output<typeof auditChange>;

const auditEntry = z.object({
  id: stored.id,
  actorId: stored.id,
  actorName: z.string(),
  action: z.enum(auditActions),
  recordType: z.enum(auditRecordTypes),
  recordId: stored.id,
  /** Its present name or number, if it has one. */
  recordName: z.string().nullable(),
  /** The shop, person or part that the record belongs to. */
  ownerName: z.string().nullable(),
  changes: z.array(auditChange),
  createdAt: stored.instant,
});
export type AuditEntry = z.output<typeof auditEntry>;

const auditFilters = paging.extend({
  actorId: id.optional(),
  recordType: z.enum(auditRecordTypes).optional(),
  /** Also finds what belongs to it, such as a shop's orders and payments. */
  recordId: id.optional(),
});
export type AuditFilters = z.output<typeof auditFilters>;

const recordSearch = z.object({q: freeText(100).optional()});
export type AuditRecordSearch = z.output<typeof recordSearch>;

const auditedRecord = z.object({id: stored.id, type: z.enum(auditRecordTypes), name: z.string()});
export type AuditedRecord = z.output<typeof auditedRecord>;

export const auditRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/audit',
    summary: "Admins' changes, newest first",
    input: auditFilters,
    answer: pageOf(auditEntry),
  },
  records: {
    method: 'GET',
    path: '/audit/records',
    summary: 'Records by name or number, up to ten of each type',
    input: recordSearch,
    answer: pageOf(auditedRecord),
  },
});
