import type {Screens} from '../screen';

export type ProfileParams = Record<never, never>;

export const profileScreens: Screens<ProfileParams> = {};
