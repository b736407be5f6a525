import {AuditTrailScreen} from '../../screens/dashboard/audit-trail.screen';
import {DashboardScreen} from '../../screens/dashboard/dashboard.screen';
import type {Screens} from '../screen';

export type DashboardParams = {Dashboard: undefined; AuditTrail: undefined};

export const dashboardScreens: Screens<DashboardParams> = {
  Dashboard: {
    component: DashboardScreen,
    title: 'dashboard.title',
    path: 'dashboard',
    roles: ['admin'],
    tab: {icon: 'view-dashboard-outline'},
  },
  AuditTrail: {component: AuditTrailScreen, title: 'audit.title', path: 'audit', roles: ['admin']},
};
