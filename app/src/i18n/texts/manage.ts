import type {Area} from '../area';

export const manage = {texts: {}, errors: {}} satisfies Area;
