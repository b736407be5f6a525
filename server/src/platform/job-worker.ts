import {EventEmitter, once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Logger, run, type Runner, type RunnerOptions, type WorkerEvents} from 'graphile-worker';

const RESTART_AFTER_MS = 1000;

// A runner's listening connection bears its name. Jobs locked under a name that no connection
// bears are abandoned, and the queue itself would leave them so for four hours.
const SIGN_ON = `
  select set_config('application_name', $1, false), graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where locked_by <> $1
    except select application_name from pg_stat_activity))`;

type Warn = (message: string) => void;

export interface JobWorker {
  stop(): Promise<void>;
}

function startRunner(options: RunnerOptions, warn: Warn): Promise<Runner> {
  const report = (error: unknown) => warn(String(error));
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:listen:success', ({client, workerPool}) => {
    client.query(SIGN_ON, [workerPool.id]).catch(report);
  });
  events.on('pool:listen:release', ({client}) => {
    client.query('reset application_name').catch(report);
  });
  return run({
    ...options,
    events,
    concurrency: 2,
    noHandleSignals: true,
    // Unbatched, a job's outcome that cannot be stored ends the process. Batched, only the runner.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: new Logger(() => (level, message) => {
      if (['error', 'warning'].includes(level)) warn(message);
    }),
  });
}

/** Works through the queue, and starts afresh whenever it has lost the database. */
export async function startJobWorker(options: RunnerOptions, warn: Warn): Promise<JobWorker> {
  const stopping = new AbortController();
  const {signal} = stopping;

  async function runUntilInterrupted(runner: Runner) {
    // A fetch whose reply was lost may have locked a job, which only a new name will free.
    const lostFetch = once(runner.events, 'worker:getJob:error', {signal});
    await Promise.race([runner.promise, lostFetch]).catch(() => {});
    // Stopping a runner that has stopped by itself is refused, and does no harm.
    await Promise.allSettled([runner.stop(), runner.promise]);
  }

  async function keepRunning(first: Runner) {
    await runUntilInterrupted(first);
    while (!signal.aborted) {
      try {
        await sleep(RESTART_AFTER_MS, undefined, {signal});
        await runUntilInterrupted(await startRunner(options, warn));
      } catch (error) {
        warn(`The job worker did not start: ${String(error)}`);
      }
    }
  }

  const running = keepRunning(await startRunner(options, warn));
  return {
    stop() {
      stopping.abort();
      return running;
    },
  };
}
