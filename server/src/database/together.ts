import {postgresError} from './errors.ts';

const TRANSACTION_ALREADY_FAILED = '25P02';

/**
 * `Promise.all` for the steps of one transaction, which are sent in one write and run in order.
 * If one fails, this still waits for the rest, so that none outlives the transaction. It then
 * throws the cause, and not the failures that follow from it.
 */
export async function together<Steps extends readonly unknown[] | []>(steps: Steps) {
  try {
    return await Promise.all(steps);
  } catch (first) {
    const causes = (await Promise.allSettled(steps)).flatMap(step =>
      step.status === 'rejected' && postgresError(step.reason)?.code !== TRANSACTION_ALREADY_FAILED
        ? [step.reason as unknown]
        : [],
    );
    throw causes[0] ?? first;
  }
}
