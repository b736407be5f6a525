import {auditRoutes, dashboardRoutes} from '@brakeline/contract';
import {paged, query} from './api';

export const dashboardApi = {
  totals: query(dashboardRoutes.totals),
  topParts: query(dashboardRoutes.topParts),
  topRetailers: query(dashboardRoutes.topRetailers),
  needs: query(dashboardRoutes.needs),
  approvalCounts: query(dashboardRoutes.approvalCounts),
};

export const auditApi = {list: paged(auditRoutes.list), records: paged(auditRoutes.records)};
