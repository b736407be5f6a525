import type {Screens} from '../screen';

export type RetailersParams = Record<never, never>;

export const retailersScreens: Screens<RetailersParams> = {};
