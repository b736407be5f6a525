import type {Screens} from '../screen';

export type CollectionsParams = Record<never, never>;

export const collectionsScreens: Screens<CollectionsParams> = {};
