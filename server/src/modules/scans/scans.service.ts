import {readPackCode, type ScanFilters, type ScansToday} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found} from '../../platform/refusal.ts';
import {countScansOfDay, listScans} from './scans.queries.ts';

@Injectable()
export class ScansService {
  constructor(private readonly clock: Clock) {}

  /** One mechanic's scans are few enough to search by part. Everyone's are searched by code. */
  list({role, tx}: Actor, {q = '', result, reported, ...filters}: ScanFilters) {
    const code = readPackCode(q) ?? (role === 'admin' && q);
    return listScans(tx, {
      ...filters,
      ...(code ? {code} : {q}),
      ...(result === 'recalled' || result === 'unrecognised'
        ? {result: 'invalid', recalled: result === 'recalled'}
        : {result}),
      ...(reported && {reported}),
    });
  }

  /** When the daily limit starts afresh. */
  dayEndsAt(): string {
    return this.clock.local().plus({days: 1}).startOf('day').toJSDate().toISOString();
  }

  async today({id: mechanicId, tx}: Actor): Promise<ScansToday> {
    const day = this.clock.today();
    const endsAt = this.dayEndsAt();
    return {day, endsAt, ...found(await countScansOfDay(tx, {mechanicId, receivedOn: day}))};
  }
}
