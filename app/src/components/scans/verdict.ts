import {formatPackCode, readPackCode, type Scan} from '@brakeline/contract';
import type {Tone} from '../../theme';
import type {IconName} from '../icon';

export const verdicts = ['genuine', 'duplicate', 'unrecognised', 'recalled'] as const;
export type Verdict = (typeof verdicts)[number];

export const verdictLooks: Record<Verdict, {tone: Tone; icon: IconName}> = {
  genuine: {tone: 'success', icon: 'shield-check'},
  duplicate: {tone: 'warning', icon: 'content-copy'},
  unrecognised: {tone: 'violet', icon: 'help-rhombus'},
  recalled: {tone: 'danger', icon: 'hand-back-right'},
};

export function verdictOf({result, recalled}: Pick<Scan, 'result' | 'recalled'>): Verdict {
  if (result !== 'invalid') return result;
  return recalled ? 'recalled' : 'unrecognised';
}

/** A pack code in fours, and any other text as it was read. */
export const showCode = (text: string) => (readPackCode(text) ? formatPackCode(text) : text);
