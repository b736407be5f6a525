import {approvalKinds} from '@brakeline/contract';
import {dashboardApi} from '../services/dashboard.api';
import {useRead} from './use-read';

export function useApprovalCounts() {
  const {data: counts} = useRead(dashboardApi.approvalCounts, {}, {pollEveryMs: 60_000});
  const waiting = approvalKinds
    .map(kind => ({kind, count: counts?.[kind] ?? 0}))
    .filter(({count}) => count > 0);
  return {counts, waiting, total: waiting.reduce((sum, {count}) => sum + count, 0)};
}
