import type {LinkedScan} from '@brakeline/contract';
import {i18n} from '../../i18n';
import {formatInstant} from '../../utils/dates';
import {showCode, verdictOf} from '../scans/verdict';

export function describeScan(scan: LinkedScan) {
  const {code, product, scannedAt} = scan;
  const outcome = i18n.t(`scans.states.${verdictOf(scan)}`);
  return {
    label: product ? `${product.partNumber} · ${outcome}` : outcome,
    detail: `${showCode(code)}\n${formatInstant(scannedAt)}`,
  };
}
