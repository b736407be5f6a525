import type {Screens} from '../screen';

export type LedgerParams = Record<never, never>;

export const ledgerScreens: Screens<LedgerParams> = {};
