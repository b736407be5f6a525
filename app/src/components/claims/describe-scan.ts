import {formatPackCode, type LinkedScan, readPackCode} from '@brakeline/contract';
import {i18n} from '../../i18n';
import {formatInstant} from '../../utils/dates';

export function describeScan({code, result, recalled, product, scannedAt}: LinkedScan) {
  const printed = readPackCode(code) ? formatPackCode(code) : code;
  const whyInvalid = recalled ? 'recalled' : 'unrecognised';
  const outcome = i18n.t(`scans.states.${result === 'invalid' ? whyInvalid : result}`);
  return {
    label: product ? `${product.partNumber} · ${outcome}` : outcome,
    detail: `${formatInstant(scannedAt)} · ${printed}`,
  };
}
