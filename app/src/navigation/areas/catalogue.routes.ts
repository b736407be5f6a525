import type {Screens} from '../screen';

export type CatalogueParams = Record<never, never>;

export const catalogueScreens: Screens<CatalogueParams> = {};
