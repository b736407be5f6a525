import type {Screens} from '../screen';

export type RewardsParams = Record<never, never>;

export const rewardsScreens: Screens<RewardsParams> = {};
