import type {ApprovalKind} from '@brakeline/contract';
import {useApprovalCounts} from '../../hooks/use-approval-counts';
import {ApprovalsScreen} from '../../screens/approvals/approvals.screen';
import type {Screens} from '../screen';

export type ApprovalsParams = {Approvals: {kind?: ApprovalKind} | undefined};

export const approvalsScreens: Screens<ApprovalsParams> = {
  Approvals: {
    component: ApprovalsScreen,
    title: 'approvals.title',
    path: 'approvals',
    roles: ['admin'],
    tab: {icon: 'check-decagram-outline', useBadge: () => useApprovalCounts().total},
  },
};
