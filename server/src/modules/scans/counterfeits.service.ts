import type {CopiedCode, Page, WatchFilters} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {found} from '../../platform/refusal.ts';
import {
  findBatchesOfCodes,
  listCopiedCodes,
  listReportedBatches,
  listSuspectRegions,
} from './counterfeits.queries.ts';

@Injectable()
export class CounterfeitsService {
  /** Ranks first and looks parts up after, so that only one page's codes are looked up. */
  async codes({tx}: Actor, filters: WatchFilters): Promise<Page<CopiedCode>> {
    const {items, nextCursor} = await listCopiedCodes(tx, filters);
    const batches = await findBatchesOfCodes(tx, {codes: items.map(({code}) => code)});
    const batchOf = (code: string) => found(batches.filter(batch => batch.code === code));
    return {items: items.map(seen => ({...seen, ...batchOf(seen.code)})), nextCursor};
  }

  regions({tx}: Actor, filters: WatchFilters) {
    return listSuspectRegions(tx, filters);
  }

  batches({tx}: Actor, filters: WatchFilters) {
    return listReportedBatches(tx, filters);
  }
}
