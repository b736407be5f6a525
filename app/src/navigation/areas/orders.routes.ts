import type {OrderFilters} from '@brakeline/contract';
import {OrderDetailScreen} from '../../screens/orders/order-detail.screen';
import {OrdersScreen} from '../../screens/orders/orders.screen';
import type {Screens} from '../screen';

export type OrdersParams = {
  Orders: undefined;
  OrderList: Pick<OrderFilters, 'retailerId' | 'status' | 'regionId' | 'from' | 'to'> | undefined;
  OrderDetail: {id: string};
};

export const ordersScreens: Screens<OrdersParams> = {
  Orders: {
    component: OrdersScreen,
    title: 'orders.title',
    path: 'orders',
    roles: ['retailer'],
    tab: {icon: 'truck-outline'},
  },
  OrderList: {
    component: OrdersScreen,
    title: 'orders.title',
    path: 'orders',
    roles: ['salesman', 'admin'],
  },
  OrderDetail: {
    component: OrderDetailScreen,
    title: 'orders.one',
    path: 'orders/:id',
    roles: ['retailer', 'salesman', 'admin'],
  },
};
