import {randomBytes} from 'node:crypto';
import {type ById, byId, PACK_CODE_RANDOM_BYTES, packCodeFrom} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database.ts';
import {qrCodes} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {insertMany} from '../../database/writes.ts';
import {type AddJob, Jobs} from '../../platform/jobs.ts';
import {found} from '../../platform/refusal.ts';
import {lockBatch, updateBatch} from './batches.queries.ts';

const CODES_PER_STEP = 2500;

function newCodes(count: number): string[] {
  const size = PACK_CODE_RANDOM_BYTES;
  const bytes = randomBytes(count * size);
  return Array.from({length: count}, (_, index) =>
    packCodeFrom(bytes.subarray(index * size, (index + 1) * size)),
  );
}

/** Makes the next of a batch's codes, and tells whether it now has them all. */
async function takeStep(tx: Transaction, batchId: string): Promise<boolean> {
  const {generated, quantity} = found(await lockBatch(tx, batchId, 'no key update'));
  const codes = newCodes(Math.min(CODES_PER_STEP, quantity - generated));
  const rows = codes.map((code, index) => ({code, batchId, serial: generated + index + 1}));
  await insertMany(tx, qrCodes, rows);
  await updateBatch(tx, batchId, {generated: generated + rows.length});
  return generated + rows.length === quantity;
}

/** Makes a batch's codes in steps. Each step commits, so any server can take up where one left off. */
@Injectable()
export class CodeMakingService {
  /** Has the batch's codes made in the background. */
  readonly start: AddJob<ById>;

  constructor(
    private readonly database: Database,
    jobs: Jobs,
  ) {
    // A job for each step lets other jobs, and a shutdown, come between two.
    this.start = jobs.define('make_codes', byId, batch =>
      database.asSystem(async tx => {
        if (!(await takeStep(tx, batch.id))) await this.start(tx, batch);
      }),
    );
  }

  /** Takes steps beside the background job, so that the caller does not depend on it. */
  async finish(batchId: string): Promise<void> {
    let finished = false;
    while (!finished) finished = await this.database.asSystem(tx => takeStep(tx, batchId));
  }
}
