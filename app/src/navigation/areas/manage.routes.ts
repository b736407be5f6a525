import type {Screens} from '../screen';

export type ManageParams = Record<never, never>;

export const manageScreens: Screens<ManageParams> = {};
