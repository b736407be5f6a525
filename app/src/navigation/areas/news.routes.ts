import {roles, type NewsType} from '@brakeline/contract';
import {useUnreadCount} from '../../hooks/use-unread-count';
import {BroadcastScreen} from '../../screens/news/broadcast.screen';
import {CampaignsScreen} from '../../screens/news/campaigns.screen';
import {NewsScreen} from '../../screens/news/news.screen';
import type {Screens} from '../screen';

export type NewsParams = {
  News: {type?: NewsType} | undefined;
  Broadcast: undefined;
  Campaigns: undefined;
};

export const newsScreens: Screens<NewsParams> = {
  News: {
    component: NewsScreen,
    title: 'shell.tabs.News',
    path: 'news',
    roles,
    tab: {icon: 'bullhorn-outline', useBadge: useUnreadCount},
  },
  Broadcast: {
    component: BroadcastScreen,
    title: 'shell.tabs.Broadcast',
    path: 'broadcast',
    roles: ['admin'],
    tab: {icon: 'send-outline'},
  },
  Campaigns: {
    component: CampaignsScreen,
    title: 'news.campaigns.title',
    path: 'campaigns',
    roles: ['admin'],
  },
};
