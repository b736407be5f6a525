import {defineErrors} from './route.ts';

export const newsErrors = defineErrors({});
