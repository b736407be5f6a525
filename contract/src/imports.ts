import {defineErrors} from './route.ts';

export const importErrors = defineErrors({});
