import type {batchErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const batches = {texts: {}, errors: {}} satisfies Area<typeof batchErrors>;
