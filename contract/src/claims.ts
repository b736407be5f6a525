import {defineErrors} from './route.ts';

export const claimKinds = ['redemption', 'product_issue'] as const;
export const claimStatuses = ['submitted', 'approved', 'rejected', 'fulfilled'] as const;

export const claimErrors = defineErrors({});
