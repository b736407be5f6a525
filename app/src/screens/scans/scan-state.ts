import {limits, type Scan} from '@brakeline/contract';
import type {IconName} from '../../components';
import {verdictLooks, verdictOf, type Verdict} from '../../components/scans/verdict';
import type {OutboxItem} from '../../features/outbox.slice';
import {failureText, i18n} from '../../i18n';
import type {Tone} from '../../theme';
import {formatInstant} from '../../utils/dates';
import {isFailure} from '../../utils/failure';

/** How far a scan has come: the server's verdict, or why there is none yet. */
export type ScanState =
  | {name: Verdict; scan: Scan}
  | {name: 'checking' | 'queued' | 'limit' | 'tomorrow'; scan?: undefined}
  | {name: 'failed'; failure: unknown; scan?: undefined};

export const looks: Record<ScanState['name'], {tone: Tone; icon: IconName}> = {
  ...verdictLooks,
  checking: {tone: 'accent', icon: 'magnify-scan'},
  queued: {tone: 'info', icon: 'cloud-upload-outline'},
  limit: {tone: 'muted', icon: 'timer-sand-complete'},
  tomorrow: {tone: 'info', icon: 'calendar-arrow-right'},
  failed: {tone: 'muted', icon: 'alert-circle-outline'},
};

/** A recall outranks whatever the scan came to at the time. */
export const stateOfScan = (scan: Scan & {batchRecalled?: boolean}): ScanState => ({
  name: scan.batchRecalled ? 'recalled' : verdictOf(scan),
  scan,
});

export const stateOfFailure = (failure: unknown): ScanState =>
  isFailure(failure) && failure.code === 'scan_limit_reached'
    ? {name: 'limit'}
    : {name: 'failed', failure};

export function stateOfQueued(item: OutboxItem<'scan'>): ScanState {
  if (item.answer) return stateOfScan(item.answer);
  if (item.state === 'refused') return stateOfFailure(item.failure);
  return {name: item.notBefore && Date.parse(item.notBefore) > Date.now() ? 'tomorrow' : 'queued'};
}

export const headlineOf = ({name}: ScanState) =>
  i18n.t(
    name === 'recalled' || name === 'queued' ? `scans.headlines.${name}` : `scans.states.${name}`,
  );

/** What the state means for the mechanic. */
export function adviceOf(state: ScanState): string | undefined {
  switch (state.name) {
    case 'genuine':
    case 'checking':
      return undefined;
    case 'failed':
      return failureText(state.failure);
    case 'duplicate': {
      const {firstScannedByYou, firstScannedAt, scannedAt} = state.scan;
      const when = formatInstant(firstScannedAt ?? scannedAt);
      return i18n.t(`scans.advice.${firstScannedByYou ? 'yours' : 'others'}`, {when});
    }
    default:
      return i18n.t(`scans.advice.${state.name}`, {limit: limits.scansPerDay});
  }
}
