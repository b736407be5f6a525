import {Injectable} from '@nestjs/common';
import {Database} from '../../database/database.ts';
import {BLOCK_LENGTHS, rankingKinds} from '../../database/summary-facts.ts';
import {Jobs} from '../../platform/jobs.ts';
import {found} from '../../platform/refusal.ts';
import {lastBlockEnd} from './blocks.ts';
import {
  findLastClosedDay,
  findSummarisedThrough,
  lockSummaries,
  mergeCorrections,
  saveSummarisedThrough,
  summariseRanking,
  summariseTotals,
} from './summaries.queries.ts';

/** Sums up the days that have ended. A missed night makes the dashboard slower, never wrong. */
@Injectable()
export class SummariesService {
  constructor(
    private readonly database: Database,
    jobs: Jobs,
  ) {
    jobs.daily('summarise', () => this.summarise());
  }

  summarise(): Promise<void> {
    return this.database.asOwner(async db => {
      await lockSummaries(db);
      const done = await findSummarisedThrough(db);
      const {day: through} = found(await findLastClosedDay(db));
      await mergeCorrections(db);
      if (through <= done) return;

      await summariseTotals(db, done, through);
      for (const kind of rankingKinds) {
        for (const days of BLOCK_LENGTHS) {
          await summariseRanking(
            db,
            {kind, days},
            lastBlockEnd(days, done),
            lastBlockEnd(days, through),
          );
        }
      }
      await saveSummarisedThrough(db, through);
    });
  }
}
