import * as z from 'zod';
import {clearable, id, reason} from './fields.ts';
import {failsWith} from './problems.ts';

/** The input of every `POST /approvals/<kind>/:id`. */
export const decision = z
  .object({id, decision: z.enum(['approve', 'reject']), reason: clearable(reason)})
  .refine(made => made.decision === 'approve' || made.reason, failsWith('required', 'reason'));
export type Decision = z.output<typeof decision>;
