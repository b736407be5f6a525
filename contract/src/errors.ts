import * as z from 'zod';
import {authErrors} from './auth.ts';
import {batchErrors} from './batches.ts';
import {catalogueErrors} from './catalogue.ts';
import {claimErrors} from './claims.ts';
import {commissionErrors} from './commission.ts';
import {importErrors} from './imports.ts';
import {ledgerErrors} from './ledger.ts';
import {mediaErrors} from './media.ts';
import {newsErrors} from './news.ts';
import {orderErrors} from './orders.ts';
import {paymentErrors} from './payments.ts';
import {pointsErrors} from './points.ts';
import {scanErrors} from './scans.ts';
import {systemErrors} from './system.ts';
import {userErrors} from './users.ts';

/** Every refusal that the API gives. A message's `{{slots}}` are filled from its `details`. */
export const errors = {
  ...authErrors,
  ...batchErrors,
  ...catalogueErrors,
  ...claimErrors,
  ...commissionErrors,
  ...importErrors,
  ...ledgerErrors,
  ...mediaErrors,
  ...newsErrors,
  ...orderErrors,
  ...paymentErrors,
  ...pointsErrors,
  ...scanErrors,
  ...systemErrors,
  ...userErrors,
};
export type ErrorCode = keyof typeof errors;

export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});
export type ErrorBody = z.output<typeof errorBody>;
