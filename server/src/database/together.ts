import {postgresError} from './errors.ts';

const TRANSACTION_ALREADY_FAILED = '25P02';

/**
 * `Promise.all` for the steps of one transaction, which are sent in one write and run in order.
 * If one fails, this still waits for the rest, so that none outlives the transaction. It then
 * throws the cause, and not the failures that follow from it.
 */
export async function together<Steps extends readonly unknown[] | []>(steps: Steps) {
  // A Drizzle query runs again each time that it is awaited.
  const started = steps.map(step => Promise.resolve(step));
  try {
    return (await Promise.all(started)) as {
      -readonly [Place in keyof Steps]: Awaited<Steps[Place]>;
    };
  } catch (first) {
    const causes = (await Promise.allSettled(started)).flatMap(step =>
      step.status === 'rejected' && postgresError(step.reason)?.code !== TRANSACTION_ALREADY_FAILED
        ? [step.reason as unknown]
        : [],
    );
    throw causes[0] ?? first;
  }
}
