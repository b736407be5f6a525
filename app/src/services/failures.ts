import {errorBody, errors, type ErrorCode} from '@brakeline/contract';
import {isAxiosError} from 'axios';
import {isFailure, type Failure} from '../utils/failure';

export const offline: Failure = {code: 'offline', message: 'There is no connection.'};
const timeout: Failure = {code: 'timeout', message: 'The server took too long to answer.'};
export const fileMissing: Failure = {
  code: 'file_missing',
  message: 'That file is no longer on this device.',
};
export const notSaved: Failure = {code: 'not_saved', message: 'This device could not save that.'};

/** One of the API's own refusals, for when the app finds the fault first. */
export function refusal(code: ErrorCode): Failure {
  const [status, message] = errors[code];
  return {status, code, message};
}

export function toFailure(error: unknown): Failure {
  if (!isAxiosError(error)) return isFailure(error) ? error : refusal('server_error');
  if (!error.response) return error.code === 'ETIMEDOUT' ? timeout : offline;
  // A proxy answers with a page of its own.
  const body = errorBody.safeParse(error.response.data).data ?? refusal('unavailable');
  return {...body, status: error.response.status};
}

/** Whether the same call may well succeed later. */
export const isPassing = ({status, code}: Failure) =>
  status === undefined
    ? code !== fileMissing.code
    : status === 408 || status === 429 || status >= 500;
