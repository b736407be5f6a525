import type {Screens} from '../screen';

export type NewsParams = Record<never, never>;

export const newsScreens: Screens<NewsParams> = {};
