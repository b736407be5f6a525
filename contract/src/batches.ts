import {defineErrors} from './route.ts';

export const batchStatuses = ['active', 'inactive', 'recalled'] as const;

export const batchErrors = defineErrors({});
