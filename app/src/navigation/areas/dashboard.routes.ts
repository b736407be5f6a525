import type {Screens} from '../screen';

export type DashboardParams = Record<never, never>;

export const dashboardScreens: Screens<DashboardParams> = {};
