export const notificationKinds = [
  'order_placed',
  'order_dispatched',
  'payment_recorded',
  'payment_verified',
  'payment_rejected',
  'payment_bounced',
  'claim_approved',
  'claim_rejected',
  'claim_fulfilled',
  'account_approved',
  'account_rejected',
  'batch_recalled',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];
