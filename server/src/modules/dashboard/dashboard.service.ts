import type {DashboardFilters, DashboardTotals} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {TotalKind} from '../../database/summary-facts.ts';
import type {Actor} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {
  findSums,
  findTopParts,
  findTopRetailers,
  type Period,
  planForRanking,
  type Sum,
} from './dashboard.queries.ts';
import {findSummarisedThrough} from './summaries.queries.ts';
import {stepsOf} from './trend.ts';

const addUp = (sums: Sum[]) => ({
  count: sums.reduce((total, {count}) => total + count, 0),
  amount: sums.reduce((total, {amount}) => total + amount, 0),
});

const periodOf = async ({tx}: Actor, filters: DashboardFilters): Promise<Period> => ({
  ...filters,
  summarised: await findSummarisedThrough(tx.db),
});

@Injectable()
export class DashboardService {
  constructor(private readonly clock: Clock) {}

  async totals(actor: Actor, filters: DashboardFilters): Promise<DashboardTotals> {
    const today = this.clock.today();
    const {step, starts} = stepsOf(filters.from, filters.to < today ? filters.to : today);
    const sums = await findSums(actor.tx, await periodOf(actor, filters), step);
    const total = (kind: TotalKind, status?: string) =>
      addUp(sums.filter(sum => sum.kind === kind && (!status || sum.status === status)));
    const sales = sums.filter(({kind, status}) => kind === 'orders' && status !== 'cancelled');

    return {
      orders: {...addUp(sales), open: addUp(sales).count - total('orders', 'delivered').count},
      payments: {
        amount: total('payments', 'verified').amount,
        verified: total('payments', 'verified').count,
        pending: total('payments', 'pending_verification').count,
      },
      scans: {count: total('scans').count, genuine: total('scans', 'genuine').count},
      commission: {
        amount: total('commissions').amount,
        paid: total('commissions', 'paid').amount,
        accrued: total('commissions', 'accrued').amount,
      },
      trend: {
        step,
        points: starts.map(from => ({
          from,
          amount: addUp(sales.filter(({stepStart}) => stepStart === from)).amount,
        })),
      },
    };
  }

  async topParts(actor: Actor, filters: DashboardFilters) {
    await planForRanking(actor.tx);
    return {items: await findTopParts(actor.tx, await periodOf(actor, filters))};
  }

  async topRetailers(actor: Actor, filters: DashboardFilters) {
    await planForRanking(actor.tx);
    return {items: await findTopRetailers(actor.tx, await periodOf(actor, filters))};
  }
}
