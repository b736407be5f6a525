import type {Trend} from '@brakeline/contract';
import {DateTime} from 'luxon';

const MOST_DAYS = 31;
const MOST_MONTHS = 24;

const dateOf = (day: string) => DateTime.fromISO(day, {zone: 'utc', locale: 'en-US'});

/** The finest step that keeps a chart of these days readable, and the first day of each step. */
export function stepsOf(from: string, to: string): {step: Trend['step']; starts: string[]} {
  const [first, last] = [dateOf(from), dateOf(to)];
  const longStep = first.plus({months: MOST_MONTHS}) > last ? 'month' : 'year';
  const step = first.plus({days: MOST_DAYS}) > last ? 'day' : longStep;
  const starts = [];
  for (let start = first.startOf(step); start <= last; start = start.plus({[step]: 1}))
    starts.push(start.toFormat('yyyy-MM-dd'));
  return {step, starts};
}
