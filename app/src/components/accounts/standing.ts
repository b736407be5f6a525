import {standingOf, type Standing, type User} from '@brakeline/contract';
import {i18n} from '../../i18n';
import type {Tone} from '../../theme';
import type {Status} from '../status-chip';

const tones = {
  pending: 'warning',
  rejected: 'danger',
  suspended: 'danger',
  erased: 'muted',
} as const satisfies Partial<Record<Standing, Tone>>;

/** The chip of an account that is not active. */
export function standingStatus(account: User): Status | undefined {
  const standing = standingOf(account);
  if (standing === 'active') return undefined;
  return {label: i18n.t(`users.standings.${standing}`), tone: tones[standing]};
}

/** A retailer goes by the shop's name. */
export const accountName = ({shopName, name}: Pick<User, 'name' | 'shopName'>) => shopName ?? name;
