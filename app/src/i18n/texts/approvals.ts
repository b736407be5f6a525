import type {Area} from '../area';

export const approvals = {texts: {}, errors: {}} satisfies Area;
