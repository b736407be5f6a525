import type {Area} from '../area';

export const shell = {
  texts: {},
} satisfies Area;
