import type {PaymentFilters} from '@brakeline/contract';
import {LedgerScreen} from '../../screens/ledger/ledger.screen';
import {OpenBillsScreen} from '../../screens/ledger/open-bills.screen';
import {PaymentDetailScreen} from '../../screens/ledger/payment-detail.screen';
import {PaymentListScreen} from '../../screens/ledger/payment-list.screen';
import type {Screens} from '../screen';

export type LedgerParams = {
  Ledger: undefined;
  RetailerLedger: {retailerId: string; pay?: boolean};
  OpenBills: {retailerId: string};
  PaymentList: Pick<PaymentFilters, 'status' | 'regionId' | 'from' | 'to'> | undefined;
  PaymentDetail: {id: string};
};

const traders = ['retailer', 'salesman', 'admin'] as const;

export const ledgerScreens: Screens<LedgerParams> = {
  Ledger: {
    component: LedgerScreen,
    title: 'ledger.title',
    path: 'ledger',
    roles: ['retailer'],
    tab: {icon: 'book-open-outline'},
  },
  RetailerLedger: {
    component: LedgerScreen,
    title: 'ledger.title',
    path: 'retailers/:retailerId/ledger',
    parse: {pay: text => text === 'true'},
    roles: ['salesman', 'admin'],
  },
  OpenBills: {
    component: OpenBillsScreen,
    title: 'ledger.openBills',
    path: 'retailers/:retailerId/open-bills',
    roles: traders,
  },
  PaymentList: {
    component: PaymentListScreen,
    title: 'payments.title',
    path: 'payments',
    roles: ['admin'],
  },
  PaymentDetail: {
    component: PaymentDetailScreen,
    title: 'ledger.types.payment',
    path: 'payments/:id',
    roles: traders,
  },
};
