import type {Area} from '../area';

export const profile = {texts: {}, errors: {}} satisfies Area;
