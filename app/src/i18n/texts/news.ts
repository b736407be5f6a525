import type {newsErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const news = {texts: {}, errors: {}} satisfies Area<typeof newsErrors>;
