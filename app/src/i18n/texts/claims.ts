import type {claimErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const claims = {texts: {}, errors: {}} satisfies Area<typeof claimErrors>;
