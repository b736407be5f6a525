import {defineErrors} from './route.ts';

export const commissionStatuses = ['accrued', 'paid'] as const;

export const commissionErrors = defineErrors({});
