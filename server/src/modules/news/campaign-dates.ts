import type {Campaign} from '@brakeline/contract';
import {DateTime} from 'luxon';
import type {Clock} from '../../platform/clock.ts';
import {invalidInput} from '../../platform/refusal.ts';

type Dates = Pick<Campaign, 'startAt' | 'endAt'>;

const local = (dayOrInstant: string, {timeZone}: Clock) =>
  DateTime.fromISO(dayOrInstant, {zone: timeZone, locale: 'en-US'});

/** Turns what was given into instants. A day is the company's, and a last day counts whole. */
export function toInstants({startAt, endAt}: Dates, clock: Clock): Dates {
  const start = local(startAt, clock);
  const end = endAt.includes('T') ? local(endAt, clock) : local(endAt, clock).endOf('day');
  if (end < start) throw invalidInput([{field: 'endAt', code: 'ends_before_start'}]);
  return {startAt: start.toJSDate().toISOString(), endAt: end.toJSDate().toISOString()};
}

export const toDays = ({startAt, endAt}: Dates, clock: Clock): Dates => ({
  startAt: local(startAt, clock).toFormat('yyyy-MM-dd'),
  endAt: local(endAt, clock).toFormat('yyyy-MM-dd'),
});

export function timingOf({startAt, endAt}: Dates, clock: Clock): Campaign['timing'] {
  if (clock.now() < startAt) return 'upcoming';
  return clock.now() > endAt ? 'ended' : 'current';
}
