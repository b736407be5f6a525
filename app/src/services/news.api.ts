import {broadcastRoutes, campaignRoutes, newsRoutes, pushRoutes} from '@brakeline/contract';
import {mutation, paged, query} from './api';

export const newsApi = {
  list: paged(newsRoutes.list),
  unread: query(newsRoutes.unread),
  markRead: mutation(newsRoutes.markRead),
};

export const broadcastsApi = {
  list: paged(broadcastRoutes.list),
  audience: query(broadcastRoutes.audience),
  send: mutation(broadcastRoutes.send),
};

export const campaignsApi = {
  list: paged(campaignRoutes.list),
  create: mutation(campaignRoutes.create),
  update: mutation(campaignRoutes.update),
  submit: mutation(campaignRoutes.submit),
  withdraw: mutation(campaignRoutes.withdraw),
  awaiting: paged(campaignRoutes.awaiting),
  decide: mutation(campaignRoutes.decide),
};

export const pushApi = {status: query(pushRoutes.status)};
