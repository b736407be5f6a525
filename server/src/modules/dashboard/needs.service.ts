import {
  type ApprovalCounts,
  type InRegion,
  LONG_OVERDUE_DAYS,
  type Needs,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {found} from '../../platform/refusal.ts';
import {findBatchesOfCodes, listCopiedCodes} from '../scans/counterfeits.queries.ts';
import {
  countApprovals,
  countDeletionRequests,
  findDuesBefore,
  findWaitingOrders,
} from './needs.queries.ts';

/** A copied code cannot be dismissed, so it stops asking for attention after this long. */
const COPIED_CODE_DAYS = 30;

@Injectable()
export class NeedsService {
  constructor(private readonly clock: Clock) {}

  async needs({tx}: Actor, {regionId}: InRegion): Promise<Needs> {
    const daysAgo = (days: number) => this.clock.local().minus({days}).toFormat('yyyy-MM-dd');
    const [orders, copiedCodes, dues, deletionRequests] = await together([
      findWaitingOrders(tx, {regionId}),
      listCopiedCodes(tx, {regionId, from: daysAgo(COPIED_CODE_DAYS), limit: 1}),
      findDuesBefore(tx, {regionId, day: daysAgo(LONG_OVERDUE_DAYS)}),
      countDeletionRequests(tx),
    ]);
    const [worst = null] = copiedCodes.items;
    const copiedCode = worst && {
      ...worst,
      ...found(await findBatchesOfCodes(tx, {codes: [worst.code]})),
    };
    return {orders, copiedCode, longOverdue: found(dues), deletionRequests};
  }

  approvalCounts({tx}: Actor): Promise<ApprovalCounts> {
    return countApprovals(tx);
  }
}
