import {defineErrors} from './route.ts';

export const pointsReasons = ['scan', 'order', 'redemption', 'adjustment'] as const;
export const pointsStatuses = ['pending', 'posted', 'reversed'] as const;

export const pointsErrors = defineErrors({});
