import type {DashboardFilters} from '@brakeline/contract';
import {useRead} from '../../hooks/use-read';
import {dashboardApi} from '../../services/dashboard.api';

/** The totals need not wait for the rest, but fail and refresh together with it. */
export function useDashboard(filters: DashboardFilters) {
  const totals = useRead(dashboardApi.totals, filters);
  const needs = useRead(dashboardApi.needs, {regionId: filters.regionId});
  const topParts = useRead(dashboardApi.topParts, filters);
  const topRetailers = useRead(dashboardApi.topRetailers, filters);
  const reads = [totals, needs, topParts, topRetailers];
  return {
    totals: {
      ...totals,
      error: reads.find(read => read.error)?.error,
      refresh: () => Promise.all(reads.map(read => read.refresh())),
    },
    needs: needs.data,
    topParts: topParts.data?.items ?? [],
    topRetailers: topRetailers.data?.items ?? [],
  };
}
