import {
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnModuleDestroy,
} from '@nestjs/common';
import {sql} from 'drizzle-orm';
import {type CronItem, parseCronItems, type TaskList} from 'graphile-worker';
import type * as z from 'zod';
import {Database} from '../database/database.ts';
import {withoutQuery} from '../database/errors.ts';
import type {Transaction} from '../database/transaction.ts';
import {type JobWorker, startJobWorker} from './job-worker.ts';

export type AddJob<Payload> = (tx: Transaction, payload: Payload) => Promise<void>;

/** Background work, kept in PostgreSQL and retried with backoff. Define jobs in a constructor. */
@Injectable()
export class Jobs implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly logger = new Logger(Jobs.name);
  private readonly tasks: TaskList = {};
  private readonly schedule: CronItem[] = [];
  private worker?: JobWorker;

  constructor(private readonly database: Database) {}

  /** A job runs only if the transaction that adds it commits, and then at least once. */
  define<Payload>(
    name: string,
    schema: z.ZodType<Payload>,
    work: (payload: Payload) => Promise<void>,
  ): AddJob<Payload> {
    this.addTask(name, payload => work(schema.parse(payload)));
    return async (tx, payload) => {
      await tx.db.execute(sql`select add_job(${name}, ${JSON.stringify(payload)})`);
    };
  }

  /** Runs once a day, on one of the servers. */
  daily(name: string, work: () => Promise<void>): void {
    this.addTask(name, work);
    // In UTC: three in the morning in India.
    this.schedule.push({task: name, match: '30 21 * * *'});
  }

  async onApplicationBootstrap(): Promise<void> {
    this.worker = await startJobWorker(
      {
        pgPool: this.database.ownerPool,
        taskList: this.tasks,
        parsedCronItems: parseCronItems(this.schedule),
      },
      message => this.logger.warn(message),
    );
  }

  async onModuleDestroy(): Promise<void> {
    await this.worker?.stop();
  }

  private addTask(name: string, work: (payload: unknown) => Promise<void>): void {
    this.tasks[name] = payload =>
      work(payload).catch((error: unknown) => {
        throw withoutQuery(error);
      });
  }
}
