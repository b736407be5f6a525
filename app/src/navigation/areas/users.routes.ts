import type {Screens} from '../screen';

export type UsersParams = Record<never, never>;

export const usersScreens: Screens<UsersParams> = {};
