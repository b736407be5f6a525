import type {CampaignFilters} from '@brakeline/contract';
import {eq} from 'drizzle-orm';
import {equals, matches} from '../../database/filters.ts';
import {paged} from '../../database/paging.ts';
import type {Slots} from '../../database/prepared.ts';
import {campaigns} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {insertInto} from '../../database/writes.ts';

export type CampaignRow = typeof campaigns.$inferSelect;

const listOf = ({descending}: {descending: boolean}) =>
  paged({
    select: db => db.select().from(campaigns).$dynamic(),
    where: ({q, status}: Slots<CampaignFilters>) => [
      matches(campaigns.searchKey, q),
      equals(campaigns.status, status),
    ],
    orderBy: {id: campaigns.id},
    descending,
  });

export const listNewestCampaigns = listOf({descending: true});
export const listOldestCampaigns = listOf({descending: false});

export const findCampaign = ({db}: Transaction, id: string) =>
  db.select().from(campaigns).where(eq(campaigns.id, id));

export const lockCampaign = (tx: Transaction, id: string) => findCampaign(tx, id).for('update');

export const insertCampaign = insertInto(campaigns);

export const updateCampaign = ({db}: Transaction, id: string, changes: Partial<CampaignRow>) =>
  db.update(campaigns).set(changes).where(eq(campaigns.id, id)).returning();
