import type {ScanFilters} from '@brakeline/contract';
import {HistoryScreen} from '../../screens/scans/history.screen';
import {RecalledScansScreen} from '../../screens/scans/recalled-scans.screen';
import {ScanListScreen} from '../../screens/scans/scan-list.screen';
import {ScanScreen} from '../../screens/scans/scan.screen';
import type {Screens} from '../screen';

type ListFilters = Pick<
  ScanFilters,
  'result' | 'regionId' | 'from' | 'to' | 'batchId' | 'mechanicId' | 'reported'
>;

export type ScansParams = {
  Scan: undefined;
  History: undefined;
  RecalledScans: {batchId: string};
  ScanList: (ListFilters & {code?: string}) | undefined;
};

export const scansScreens: Screens<ScansParams> = {
  Scan: {
    component: ScanScreen,
    title: 'scans.title',
    path: 'scan',
    roles: ['mechanic'],
    tab: {icon: 'qrcode-scan'},
  },
  History: {
    component: HistoryScreen,
    title: 'scans.history.title',
    path: 'history',
    roles: ['mechanic'],
    tab: {icon: 'history'},
  },
  RecalledScans: {
    component: RecalledScansScreen,
    title: 'scans.recall.title',
    path: 'recalls/:batchId',
    roles: ['mechanic'],
  },
  ScanList: {
    component: ScanListScreen,
    title: 'scans.list.title',
    path: 'scans',
    parse: {reported: text => text === 'true'},
    roles: ['admin'],
  },
};
