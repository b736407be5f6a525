import * as z from 'zod';
import {stored} from './fields.ts';
import {money} from './money.ts';
import {defineRoutes, nothing} from './route.ts';
import type {PushTopic} from './users.ts';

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

export const notificationFacts = z.object({
  kind: z.enum(notificationKinds),
  /** The order, payment, claim, account or batch. */
  recordId: stored.id,
  /** Whose record it is, unless it is the reader's own. */
  subjectName: z.string().nullable(),
  /** What the record is known by, such as an order or part number. */
  label: z.string().nullable(),
  amount: money.nullable(),
});
export type NotificationFacts = z.output<typeof notificationFacts>;

export type PushKind = NotificationKind | 'announcement';

/** The preference that silences each kind. A recall is a matter of safety, and has none. */
export const topicOf: Record<PushKind, PushTopic | undefined> = {
  order_placed: 'orders',
  order_dispatched: 'orders',
  payment_recorded: 'payments',
  payment_verified: 'payments',
  payment_rejected: 'payments',
  payment_bounced: 'payments',
  claim_approved: 'claims',
  claim_rejected: 'claims',
  claim_fulfilled: 'claims',
  account_approved: 'accounts',
  account_rejected: 'accounts',
  announcement: 'announcements',
  batch_recalled: undefined,
};

/** What travels from the server's `PushSender` to the app's `PushChannel`. */
export interface PushMessage {
  /** Whom it is for. On a shared phone, someone else may have signed in before it is opened. */
  userId: string;
  kind: PushKind;
  recordId: string;
  title: string;
  body: string;
}

const pushStatus = z.object({
  /** Whether the server has a way to send a push at all. */
  available: z.boolean(),
  /** Whether this sign-in's device gets them. */
  registered: z.boolean(),
});
export type PushStatus = z.output<typeof pushStatus>;

const pushRegistration = z.object({token: z.string().regex(/^[ -~]{1,2048}$/)});
export type PushRegistration = z.output<typeof pushRegistration>;

export const pushRoutes = defineRoutes({
  status: {
    method: 'GET',
    path: '/push-registration',
    summary: 'Whether push is set up, on the server and for this sign-in',
    input: nothing,
    answer: pushStatus,
  },
  register: {
    method: 'PUT',
    path: '/push-registration',
    summary: 'Send your pushes to this token until this sign-in ends',
    input: pushRegistration,
    answer: pushStatus,
  },
});
