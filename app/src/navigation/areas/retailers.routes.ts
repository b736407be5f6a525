import {RetailerDetailScreen} from '../../screens/retailers/retailer-detail.screen';
import {RetailersScreen} from '../../screens/retailers/retailers.screen';
import type {Screens} from '../screen';

export type RetailersParams = {Retailers: undefined; RetailerDetail: {id: string}};

export const retailersScreens: Screens<RetailersParams> = {
  Retailers: {
    component: RetailersScreen,
    title: 'retailers.title',
    path: 'retailers',
    roles: ['salesman'],
    tab: {icon: 'storefront-outline'},
  },
  RetailerDetail: {
    component: RetailerDetailScreen,
    title: 'common.roles.retailer',
    path: 'retailers/:id',
    roles: ['salesman'],
  },
};
