import * as z from 'zod';
import {clientId, day, id, stored, text} from './fields.ts';
import {defineRoutes} from './route.ts';

const followUp = z.object({
  id: stored.id,
  clientId: stored.id,
  salesmanId: stored.id,
  retailerId: stored.id,
  note: z.string(),
  nextDate: stored.day,
  createdAt: stored.instant,
});
export type FollowUp = z.output<typeof followUp>;

const newFollowUp = z.object({clientId, retailerId: id, note: text(1000), nextDate: day});
export type NewFollowUp = z.output<typeof newFollowUp>;

export const followUpRoutes = defineRoutes({
  add: {
    method: 'POST',
    path: '/follow-ups',
    summary: 'Add a collection note',
    input: newFollowUp,
    answer: followUp,
  },
});
