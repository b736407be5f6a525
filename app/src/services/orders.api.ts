import {orderRoutes} from '@brakeline/contract';
import {mutation, paged, query} from './api';

export const ordersApi = {
  list: paged(orderRoutes.list),
  get: query(orderRoutes.get),
  changeStatus: mutation(orderRoutes.changeStatus),
};
