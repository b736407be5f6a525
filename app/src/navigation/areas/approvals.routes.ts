import type {Screens} from '../screen';

export type ApprovalsParams = Record<never, never>;

export const approvalsScreens: Screens<ApprovalsParams> = {};
