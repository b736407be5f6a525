import type {Screens} from '../screen';

export type PerformanceParams = Record<never, never>;

export const performanceScreens: Screens<PerformanceParams> = {};
