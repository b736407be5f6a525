import type {Area} from '../area';

export const retailers = {texts: {}, errors: {}} satisfies Area;
