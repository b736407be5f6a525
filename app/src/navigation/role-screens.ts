import type {Role} from '@brakeline/contract';
import type {NavigatorScreenParams, ParamListBase} from '@react-navigation/native';
import {useMemo} from 'react';
import {useUser} from '../hooks/use-session';
import {approvalsScreens, type ApprovalsParams} from './areas/approvals.routes';
import {batchesScreens, type BatchesParams} from './areas/batches.routes';
import {catalogueScreens, type CatalogueParams} from './areas/catalogue.routes';
import {collectionsScreens, type CollectionsParams} from './areas/collections.routes';
import {dashboardScreens, type DashboardParams} from './areas/dashboard.routes';
import {importsScreens, type ImportsParams} from './areas/imports.routes';
import {ledgerScreens, type LedgerParams} from './areas/ledger.routes';
import {manageScreens, type ManageParams} from './areas/manage.routes';
import {newsScreens, type NewsParams} from './areas/news.routes';
import {ordersScreens, type OrdersParams} from './areas/orders.routes';
import {outboxScreens, type OutboxParams} from './areas/outbox.routes';
import {performanceScreens, type PerformanceParams} from './areas/performance.routes';
import {profileScreens, type ProfileParams} from './areas/profile.routes';
import {retailersScreens, type RetailersParams} from './areas/retailers.routes';
import {rewardsScreens, type RewardsParams} from './areas/rewards.routes';
import {scansScreens, type ScansParams} from './areas/scans.routes';
import {usersScreens, type UsersParams} from './areas/users.routes';
import type {Screen} from './screen';

type AllParams = ApprovalsParams &
  BatchesParams &
  CatalogueParams &
  CollectionsParams &
  DashboardParams &
  ImportsParams &
  LedgerParams &
  ManageParams &
  NewsParams &
  OrdersParams &
  OutboxParams &
  PerformanceParams &
  ProfileParams &
  RetailersParams &
  RewardsParams &
  ScansParams &
  UsersParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types here
  namespace ReactNavigation {
    interface RootParamList extends AllParams {
      Tabs: NavigatorScreenParams<ParamListBase>;
    }
  }
}

const areas: Record<string, Screen>[] = [
  approvalsScreens,
  batchesScreens,
  catalogueScreens,
  collectionsScreens,
  dashboardScreens,
  importsScreens,
  ledgerScreens,
  manageScreens,
  newsScreens,
  ordersScreens,
  outboxScreens,
  performanceScreens,
  profileScreens,
  retailersScreens,
  rewardsScreens,
  scansScreens,
  usersScreens,
];

const allScreens = areas.flatMap(area =>
  Object.entries(area).map(([name, screen]) => ({...screen, name, area})),
);

const tabOrder = {
  retailer: ['Catalogue', 'Cart', 'Orders', 'Ledger', 'Rewards', 'News'],
  mechanic: ['Scan', 'History', 'Points', 'News'],
  salesman: ['Retailers', 'BookOrder', 'Collections', 'Performance', 'News'],
  admin: ['Dashboard', 'Approvals', 'Manage', 'Broadcast', 'News'],
} as const satisfies Record<Role, readonly string[]>;

export type TabScreen = Screen &
  Required<Pick<Screen, 'tab'>> & {name: (typeof tabOrder)[Role][number]};

export interface RoleScreens {
  tabs: TabScreen[];
  /** `under` is the tab beneath a detail screen that was opened by its address. */
  details: (Screen & {name: string; under?: string})[];
}

function screensFor(role: Role): RoleScreens {
  const tabs = tabOrder[role].flatMap(name => {
    const screen = allScreens.find(other => other.name === name);
    return screen?.tab ? [{...screen, tab: screen.tab, name}] : [];
  });
  const details = allScreens
    .filter(({name, roles}) => roles.includes(role) && !tabs.some(tab => tab.name === name))
    .map(screen => ({
      ...screen,
      under: role === 'admin' ? 'Manage' : tabs.find(tab => tab.area === screen.area)?.name,
    }));
  return {tabs, details};
}

export function useRoleScreens() {
  const {role} = useUser();
  return useMemo(() => screensFor(role), [role]);
}
