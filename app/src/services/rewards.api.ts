import {claimRoutes, incentiveRoutes, pointsRoutes, rewardRuleRoutes} from '@brakeline/contract';
import {mutation, paged, query, wholeList} from './api';

export const pointsApi = {
  account: query(pointsRoutes.account),
  history: paged(pointsRoutes.history),
  adjust: mutation(pointsRoutes.adjust),
};

export const rewardRulesApi = {
  list: paged(rewardRuleRoutes.list),
  create: mutation(rewardRuleRoutes.create),
  update: mutation(rewardRuleRoutes.update),
};

export const incentivesApi = {
  list: paged(incentiveRoutes.list),
  all: wholeList(incentiveRoutes.list),
  create: mutation(incentiveRoutes.create),
  update: mutation(incentiveRoutes.update),
};

export const claimsApi = {
  list: paged(claimRoutes.list),
  get: query(claimRoutes.get),
  submit: mutation(claimRoutes.submit),
  redeem: mutation(claimRoutes.redeem),
  awaiting: paged(claimRoutes.awaiting),
  decide: mutation(claimRoutes.decide),
  fulfil: mutation(claimRoutes.fulfil),
};
