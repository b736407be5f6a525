import type {DashboardFilters} from '@brakeline/contract';
import {useRead} from '../../hooks/use-read';
import {dashboardApi} from '../../services/dashboard.api';
import {together} from '../../utils/paged';

/** The totals need not wait for the rest, but fail and refresh together with it. */
export function useDashboard(filters: DashboardFilters) {
  const totals = useRead(dashboardApi.totals, filters);
  const needs = useRead(dashboardApi.needs, {regionId: filters.regionId});
  const topParts = useRead(dashboardApi.topParts, filters);
  const topRetailers = useRead(dashboardApi.topRetailers, filters);
  return {
    totals: {...totals, ...together(totals, needs, topParts, topRetailers)},
    needs: needs.data,
    topParts: topParts.data?.items ?? [],
    topRetailers: topRetailers.data?.items ?? [],
  };
}
