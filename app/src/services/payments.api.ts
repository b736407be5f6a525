import {paymentRoutes} from '@brakeline/contract';
import {mutation, paged, query} from './api';

export const paymentsApi = {
  list: paged(paymentRoutes.list),
  awaiting: paged(paymentRoutes.awaiting),
  get: query(paymentRoutes.get),
  decide: mutation(paymentRoutes.decide),
  bounce: mutation(paymentRoutes.bounce),
};
