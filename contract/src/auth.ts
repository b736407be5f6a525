import * as z from 'zod';
import {phone} from './phone.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes, nothing} from './route.ts';
import {email, profile} from './users.ts';

export const RESEND_AFTER_SECONDS = 30;

const phoneOrEmail = z.union([phone, email]);

const identifier = z
  .string()
  .overwrite(typed => phoneOrEmail.safeParse(typed).data ?? '')
  .refine(Boolean, failsWith('identifier_invalid'));

const codeRequest = z.object({identifier});
export type CodeRequest = z.output<typeof codeRequest>;

const codeEntry = codeRequest.extend({
  code: z
    .string()
    .overwrite(typed => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, failsWith('sign_in_code_invalid')),
});
export type CodeEntry = z.output<typeof codeEntry>;

const tokens = z.object({accessToken: z.string(), refreshToken: z.string()});
export type Tokens = z.output<typeof tokens>;

const heldToken = z.object({refreshToken: z.string().max(200)});
export type HeldToken = z.output<typeof heldToken>;

export const authRoutes = defineRoutes({
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code to a phone or e-mail address',
    input: codeRequest,
    answer: z.object({sentBy: z.enum(['sms', 'email'])}),
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Sign in with a code',
    input: codeEntry,
    answer: tokens.extend({user: profile}),
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    input: heldToken,
    answer: tokens,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the sign-in that a refresh token belongs to',
    input: heldToken,
    answer: nothing,
  },
});

export const authErrors = defineErrors({
  no_account: [403, 'Accounts are issued by the company. Ask your salesman if you need one.'],
  code_wrong: [401, 'That code is wrong or has expired.'],
  resend_too_soon: [429, 'Wait {{retryAfter}} seconds before asking for another code.'],
  too_many_attempts: [429, 'Too many tries. Try again in {{minutes}} min.'],
  code_not_sent: [503, 'The code could not be sent. Try again in a moment.'],
  no_way_to_send: [
    422,
    'Codes go out by e-mail only, and this account has no address. Ask the company to add one.',
  ],
});
