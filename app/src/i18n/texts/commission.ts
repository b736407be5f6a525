import type {commissionErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const commission = {texts: {}, errors: {}} satisfies Area<typeof commissionErrors>;
