import {commissionRateRoutes, commissionRoutes, targetRoutes} from '@brakeline/contract';
import {mutation, paged, query} from './api';

export const commissionApi = {
  list: paged(commissionRoutes.list),
  unpaid: query(commissionRoutes.unpaid),
  markPaid: mutation(commissionRoutes.markPaid),
  markAllPaid: mutation(commissionRoutes.markAllPaid),
};

export const commissionRatesApi = {
  list: paged(commissionRateRoutes.list),
  set: mutation(commissionRateRoutes.set),
  withdraw: mutation(commissionRateRoutes.withdraw),
};

export const targetsApi = {
  list: paged(targetRoutes.list),
  set: mutation(targetRoutes.set),
  withdraw: mutation(targetRoutes.withdraw),
  performance: query(targetRoutes.performance),
};
