import {deletionRoutes, retailerRoutes, userRoutes} from '@brakeline/contract';
import {mutation, paged, query, wholeList} from './api';

export const usersApi = {
  list: paged(userRoutes.list),
  get: query(userRoutes.get),
  create: mutation(userRoutes.create),
  update: mutation(userRoutes.update),
  awaiting: paged(userRoutes.awaiting),
  decide: mutation(userRoutes.decide),
};

export const retailersApi = {
  all: wholeList(retailerRoutes.list),
  move: mutation(retailerRoutes.move),
};

export const deletionsApi = {
  request: mutation(deletionRoutes.request),
  list: paged(deletionRoutes.list),
  complete: mutation(deletionRoutes.complete),
};
