import type {Screens} from '../screen';

export type ScansParams = Record<never, never>;

export const scansScreens: Screens<ScansParams> = {};
