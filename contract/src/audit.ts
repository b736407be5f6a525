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
