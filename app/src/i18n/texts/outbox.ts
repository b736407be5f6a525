import type {Area} from '../area';

export const outbox = {
  texts: {},
} satisfies Area;
