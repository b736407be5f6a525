import {
  type CommissionListParams,
  CommissionListScreen,
} from '../../screens/performance/commission-list.screen';
import {CommissionRatesScreen} from '../../screens/performance/commission-rates.screen';
import {PerformanceScreen} from '../../screens/performance/performance.screen';
import {TargetsScreen} from '../../screens/performance/targets.screen';
import type {Screens} from '../screen';

export type PerformanceParams = {
  Performance: undefined;
  Targets: undefined;
  CommissionRates: undefined;
  CommissionList: CommissionListParams | undefined;
};

export const performanceScreens: Screens<PerformanceParams> = {
  Performance: {
    component: PerformanceScreen,
    title: 'commission.performance.title',
    path: 'performance',
    roles: ['salesman'],
    tab: {icon: 'chart-bar'},
  },
  Targets: {
    component: TargetsScreen,
    title: 'commission.targets.title',
    path: 'targets',
    roles: ['admin'],
  },
  CommissionRates: {
    component: CommissionRatesScreen,
    title: 'commission.rates.title',
    path: 'commission-rates',
    roles: ['admin'],
  },
  CommissionList: {
    component: CommissionListScreen,
    title: 'commission.title',
    path: 'commission',
    roles: ['admin'],
  },
};
