import type {Screens} from '../screen';

export type ImportsParams = Record<never, never>;

export const importsScreens: Screens<ImportsParams> = {};
