import {priceRoutes, productRoutes, regionRoutes} from '@brakeline/contract';
import {mutation, paged, query, wholeList} from './api';

export const regionsApi = {
  list: paged(regionRoutes.list),
  all: wholeList(regionRoutes.list),
  create: mutation(regionRoutes.create),
  update: mutation(regionRoutes.update),
};

export const productsApi = {
  list: paged(productRoutes.list),
  get: query(productRoutes.get),
  create: mutation(productRoutes.create),
  update: mutation(productRoutes.update),
};

export const pricesApi = {
  all: wholeList(priceRoutes.list),
  set: mutation(priceRoutes.set),
  withdraw: mutation(priceRoutes.withdraw),
};
