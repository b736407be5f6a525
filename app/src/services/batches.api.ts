import {batchRoutes, counterfeitRoutes} from '@brakeline/contract';
import {mutation, paged, query} from './api';

export const batchesApi = {
  list: paged(batchRoutes.list),
  get: query(batchRoutes.get),
  create: mutation(batchRoutes.create),
  changeStatus: mutation(batchRoutes.changeStatus),
};

export const counterfeitsApi = {
  codes: paged(counterfeitRoutes.codes),
  regions: paged(counterfeitRoutes.regions),
  batches: paged(counterfeitRoutes.batches),
};
