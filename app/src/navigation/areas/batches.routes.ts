import type {Screens} from '../screen';

export type BatchesParams = Record<never, never>;

export const batchesScreens: Screens<BatchesParams> = {};
