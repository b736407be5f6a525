import type {
  CollectionFilters,
  DuesFilters,
  FollowUp,
  FollowUpFilters,
  NewFollowUp,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {once} from '../../platform/idempotency.ts';
import {found} from '../../platform/refusal.ts';
import {retailerFor} from '../trade/retailer.ts';
import {findTotalDues, listCollections, listDues} from './dues.queries.ts';
import {findFollowUp, insertFollowUp, listFollowUps} from './follow-ups.queries.ts';

@Injectable()
export class CollectionsService {
  constructor(private readonly clock: Clock) {}

  async list({tx}: Actor, filters: CollectionFilters) {
    const today = this.clock.today();
    const [page, totals] = await together([
      listCollections(tx, {...filters, today}),
      findTotalDues(tx, {today}),
    ]);
    return {...page, ...found(totals)};
  }

  async dues({tx}: Actor, filters: DuesFilters) {
    const today = this.clock.today();
    const [page, totals] = await together([
      listDues(tx, {...filters, today}),
      findTotalDues(tx, {today, regionId: filters.regionId}),
    ]);
    return {...page, ...found(totals)};
  }

  async notes(actor: Actor, filters: FollowUpFilters) {
    await retailerFor(actor, filters.retailerId);
    return listFollowUps(actor.tx, filters);
  }

  /** A next date in the past is accepted, since the note may have waited on a phone for days. */
  async addNote(actor: Actor, note: NewFollowUp): Promise<FollowUp> {
    const noteId = await once(actor, 'follow_up', note, async id => {
      await retailerFor(actor, note.retailerId);
      await insertFollowUp(actor.tx, {
        ...note,
        id,
        salesmanId: actor.id,
        createdAt: this.clock.now(),
      });
    });
    return found(await findFollowUp(actor.tx, {id: noteId}));
  }
}
