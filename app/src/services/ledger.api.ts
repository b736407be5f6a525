import {billRoutes, ledgerRoutes} from '@brakeline/contract';
import {mutation, paged, wholeList} from './api';

export const ledgerApi = {
  list: paged(ledgerRoutes.list),
  openItems: paged(ledgerRoutes.openItems),
  allOpenItems: wholeList(ledgerRoutes.openItems),
  attachBill: mutation(billRoutes.attach),
  addCreditNote: mutation(ledgerRoutes.addCreditNote),
  addCharge: mutation(ledgerRoutes.addCharge),
  reverse: mutation(ledgerRoutes.reverse),
};
