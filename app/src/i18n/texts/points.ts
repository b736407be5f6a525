import type {pointsErrors} from '@brakeline/contract';
import type {Area} from '../area';

export const points = {texts: {}, errors: {}} satisfies Area<typeof pointsErrors>;
