import type {Area} from '../area';

export const dashboard = {texts: {}, errors: {}} satisfies Area;
