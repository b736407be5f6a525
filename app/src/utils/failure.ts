/** A failed call. Without a `status` no reply came: see `offline`, `timeout` and `not_saved`. */
export interface Failure {
  status?: number;
  code: string;
  message: string;
  details?: unknown;
}

export const isFailure = (error: unknown): error is Failure =>
  typeof error === 'object' &&
  error !== null &&
  'code' in error &&
  typeof error.code === 'string' &&
  'message' in error &&
  typeof error.message === 'string';
