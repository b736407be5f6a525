import type {LedgerFilters} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found} from '../../platform/refusal.ts';
import {retailerFor} from '../trade/retailer.ts';
import {allocate} from './allocation.ts';
import {
  findDues,
  findEntriesOf,
  findPostings,
  insertEntries,
  listEntries,
  lockRetailers,
  type NewEntry,
  replaceOpenItems,
} from './ledger.queries.ts';

@Injectable()
export class LedgerService {
  constructor(private readonly clock: Clock) {}

  async list(actor: Actor, filters: LedgerFilters) {
    const {id} = await retailerFor(actor, filters.retailerId);
    const [page, dues] = await Promise.all([
      listEntries(actor.tx, {...filters, retailerId: id}),
      findDues(actor.tx, {id, today: this.clock.today()}),
    ]);
    return {...page, ...found(dues)};
  }

  /** The only way into the ledger, for one entry or a whole import. It keeps the open items current. */
  async post({tx}: Actor, entries: Omit<NewEntry, 'id'>[]): Promise<void> {
    const retailerIds = [...new Set(entries.map(({retailerId}) => retailerId))];
    await lockRetailers(tx, retailerIds);
    await insertEntries(
      tx,
      entries.map(entry => ({...entry, id: newId()})),
    );
    const stillOpen = [];
    for (const retailerId of retailerIds) {
      const postings = await findPostings(tx, {retailerId});
      stillOpen.push(allocate(postings).map(item => ({...item, retailerId})));
    }
    await replaceOpenItems(tx, retailerIds, stillOpen.flat());
  }

  /** Undoes the entries of these bills or payments, each by an opposite entry dated today. */
  async reverse(actor: Actor, refIds: string[], reason: string | undefined): Promise<void> {
    const entries = await findEntriesOf(actor.tx, refIds);
    await this.post(
      actor,
      entries.map(({id, retailerId, refId, reference, mode, debit, credit}) => ({
        type: 'reversal',
        reversesId: id,
        retailerId,
        refId,
        reference,
        mode,
        debit: credit,
        credit: debit,
        date: this.clock.today(),
        reason,
      })),
    );
  }
}
