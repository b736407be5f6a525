import type {Area} from '../area';

export const audit = {texts: {}, errors: {}} satisfies Area;
