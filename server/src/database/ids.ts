import {v7} from 'uuid';

/** Ids rise with time, which keeps each index's new entries together. */
export const newId = (): string => v7();
