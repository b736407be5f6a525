import {isAnyOf} from '../../database/filters.ts';
import {regions} from '../../database/schema/index.ts';
import type {Transaction} from '../../database/transaction.ts';
import {invalidInput} from '../../platform/refusal.ts';

/** Does the work of a foreign key, which a list cannot have. */
export async function requireRegions({db}: Transaction, regionIds: string[]): Promise<void> {
  const known = await db.$count(regions, isAnyOf(regions.id, regionIds));
  if (known < regionIds.length) throw invalidInput([{field: 'regionIds', code: 'invalid'}]);
}
