import type {Area} from '../area';

export const rewards = {texts: {}, errors: {}} satisfies Area;
