import * as z from 'zod';
import {stored, text} from './fields.ts';
import {defineErrors, defineRoutes, nothing} from './route.ts';

const linkRequest = z.object({path: text(2000).regex(/^\/[\w\-./?&=%+~*!'()]*$/)});
export type LinkRequest = z.output<typeof linkRequest>;

export const systemRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers while the database does',
    input: nothing,
    answer: z.object({status: z.literal('ok')}),
  },
  openApi: {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    input: nothing,
    answer: z.looseObject({}),
  },
  link: {
    method: 'POST',
    path: '/links',
    summary: 'A short-lived address that opens a file route as you, without a token',
    input: linkRequest,
    answer: z.object({url: z.string(), path: z.string(), expiresAt: stored.instant}),
  },
});

export const systemErrors = defineErrors({
  invalid_input: [400, 'Some details are missing or not valid.'],
  unreadable_request: [400, 'The request could not be read.'],
  bad_cursor: [400, 'This list has lost its place. Load it again.'],
  signed_out: [401, 'Your sign-in has ended. Sign in again.'],
  forbidden: [403, 'Your account is not allowed to do this.'],
  account_inactive: [403, 'Your account is not active.'],
  not_found: [404, 'That could not be found.'],
  already_decided: [409, 'This has already been decided.'],
  too_large: [413, 'That is too large. The limit is {{megabytes}} MB.'],
  client_id_reused: [422, 'This was already sent with different details.'],
  server_error: [500, 'Something went wrong on our side. Try again.'],
  unavailable: [503, 'The server is busy or unavailable. Try again in a moment.'],
});
