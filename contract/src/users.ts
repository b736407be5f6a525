import * as z from 'zod';
import {decision} from './decision.ts';
import {
  byId,
  clearable,
  clientId,
  id,
  mediaUrl,
  pageOf,
  paging,
  searching,
  stored,
  text,
} from './fields.ts';
import {phone} from './phone.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes, nothing} from './route.ts';
import {taxId} from './tax-id.ts';

export const roles = ['admin', 'salesman', 'retailer', 'mechanic'] as const;
export type Role = (typeof roles)[number];

export const userStatuses = ['pending', 'active', 'suspended'] as const;
export type UserStatus = (typeof userStatuses)[number];

export const languages = ['en', 'hi'] as const;
export type Language = (typeof languages)[number];

/** The kinds of push that a user can turn off. */
export const pushTopics = ['orders', 'payments', 'claims', 'accounts', 'announcements'] as const;
export type PushTopic = (typeof pushTopics)[number];

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, {abort: true})
  .regex(z.regexes.email, failsWith('email_invalid'));

/** What stands for an erased person's name, in every record that names them. */
export const ERASED_NAME = 'Deleted user';

export const user = z.object({
  id: stored.id,
  role: z.enum(roles),
  status: z.enum(userStatuses),
  /** Why the account was rejected. */
  statusReason: z.string().nullable(),
  name: z.string(),
  /** Null once the account has been erased. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
  photoUrl: z.string().nullable(),
  regionId: stored.id.nullable(),
  regionName: z.string().nullable(),
  assignedSalesmanId: stored.id.nullable(),
  assignedSalesmanName: z.string().nullable(),
  shopName: z.string().nullable(),
  address: z.string().nullable(),
  taxId: z.string().nullable(),
  /** Null until the account is first active. */
  approvedAt: stored.instant.nullable(),
  erasedAt: stored.instant.nullable(),
  createdBy: stored.id.nullable(),
  createdAt: stored.instant,
});
export type User = z.output<typeof user>;

/** An account's status, with the two kinds of `suspended` that have rules of their own. */
export function standingOf(account: Pick<User, 'status' | 'approvedAt' | 'erasedAt'>) {
  if (account.erasedAt) return 'erased';
  return account.status === 'suspended' && !account.approvedAt ? 'rejected' : account.status;
}
export type Standing = ReturnType<typeof standingOf>;

export const profile = user.omit({assignedSalesmanName: true, erasedAt: true}).extend({
  language: z.enum(languages),
  mutedTopics: z.array(z.enum(pushTopics)),
  /** A retailer's salesman, if one is assigned and active. */
  salesman: z.object({id: stored.id, name: z.string(), phone: z.string().nullable()}).nullable(),
  deletionRequestedAt: stored.instant.nullish(),
});
export type Profile = z.output<typeof profile>;

export const userFields = z.object({
  role: z.enum(roles),
  name: text(100),
  phone,
  email: clearable(email),
  regionId: clearable(id),
  assignedSalesmanId: clearable(id),
  shopName: clearable(text(150)),
  address: clearable(text(500)),
  taxId: clearable(taxId),
});

export const newUser = userFields
  .extend({clientId})
  .refine(({role, regionId}) => role === 'admin' || regionId, failsWith('required', 'regionId'));
export type NewUser = z.output<typeof newUser>;

export const userChanges = userFields
  .extend({status: z.enum(userStatuses)})
  .partial()
  .extend({id});
export type UserChanges = z.output<typeof userChanges>;

export const profileChanges = z.object({
  name: text(100).optional(),
  photoUrl: clearable(mediaUrl),
  language: z.enum(languages).optional(),
  mutedTopics: z.array(z.enum(pushTopics)).max(pushTopics.length).optional(),
});
export type ProfileChanges = z.output<typeof profileChanges>;

const userFilters = searching.extend({
  role: z.enum(roles).optional(),
  status: z.enum(userStatuses).optional(),
  regionId: id.optional(),
  assignedSalesmanId: id.optional(),
});
export type UserFilters = z.output<typeof userFilters>;

const applicant = user.extend({
  /** Up to three other accounts that have this tax ID. */
  sameTaxIdAs: z.array(z.string()),
});
export type Applicant = z.output<typeof applicant>;

export const profileRoutes = defineRoutes({
  get: {method: 'GET', path: '/me', summary: 'The signed-in user', input: nothing, answer: profile},
  update: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your own profile',
    input: profileChanges,
    answer: profile,
  },
});

export const userRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/users',
    summary: 'Users by name',
    input: userFilters,
    answer: pageOf(user),
  },
  get: {method: 'GET', path: '/users/:id', summary: 'One user', input: byId, answer: user},
  create: {
    method: 'POST',
    path: '/users',
    summary: "Create a user; a salesman's is his own pending retailer",
    input: newUser,
    answer: user,
  },
  update: {
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change a user; a salesman's change submits a never-approved retailer again",
    input: userChanges,
    answer: user,
  },
  awaiting: {
    method: 'GET',
    path: '/approvals/accounts',
    summary: 'Accounts waiting for approval, oldest first',
    input: paging,
    answer: pageOf(applicant),
  },
  decide: {
    method: 'POST',
    path: '/approvals/accounts/:id',
    summary: 'Approve or reject an account',
    input: decision,
    answer: user,
  },
});

export const userErrors = defineErrors({
  phone_in_use: [
    409,
    'Another account already uses this phone number. Check it; an admin can look that account up.',
  ],
  email_in_use: [409, 'Another account already uses this e-mail address.'],
  region_required: [422, 'Choose a region. Only admins need none.'],
  salesman_invalid: [422, 'Only a retailer has a salesman, who must be an active salesman.'],
  own_standing: [403, 'You cannot change your own role, status, region or salesman.'],
  last_admin: [409, 'The company needs at least one active admin.'],
  admin_only_change: [403, 'Only an admin can make this change.'],
  account_erased: [409, 'This account has been deleted, so it cannot be changed.'],
  role_in_use: [
    409,
    'This account has retailers or trade in its present role. Create a new account instead.',
  ],
});
