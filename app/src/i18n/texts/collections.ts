import type {Area} from '../area';

export const collections = {texts: {}, errors: {}} satisfies Area;
