import {Injectable} from '@nestjs/common';
import {newId} from '../../database/ids.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {allocate} from './allocation.ts';
import {
  findEntriesOf,
  findPostings,
  insertEntries,
  lockRetailers,
  type NewEntry,
  replaceOpenItems,
} from './ledger.queries.ts';

@Injectable()
export class LedgerService {
  constructor(private readonly clock: Clock) {}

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

  /** Undoes the entries of these records, each by an opposite entry that never precedes it. */
  async reverse(actor: Actor, refIds: string[], reason: string | undefined): Promise<void> {
    const today = this.clock.today();
    const entries = await findEntriesOf(actor.tx, refIds);
    await this.post(
      actor,
      entries.map(({id, retailerId, refId, orderId, reference, mode, ...undone}) => ({
        type: 'reversal',
        reversesId: id,
        retailerId,
        refId,
        orderId,
        reference,
        mode,
        debit: undone.credit,
        credit: undone.debit,
        returnedValue: undone.returnedValue && -undone.returnedValue,
        date: undone.date > today ? undone.date : today,
        reason,
      })),
    );
  }
}
