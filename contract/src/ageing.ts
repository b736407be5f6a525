import * as z from 'zod';
import {money} from './money.ts';

/** What is open, by how many days late it is. What falls due today is not yet late. */
export const ageing = z.object({
  notDue: money,
  days1To30: money,
  days31To60: money,
  days61To90: money,
  over90: money,
});
export type Ageing = z.output<typeof ageing>;

export const ageingBuckets = ageing.keyof().options;
export type AgeingBucket = keyof Ageing;
