import {formatPackCode, type LinkedScan, readPackCode} from '@brakeline/contract';
import {i18n} from '../../i18n';
import {formatInstant} from '../../utils/dates';

/** Names a scan by its part, or by what was read if it has none. */
export function describeScan({code, result, recalled, product, scannedAt}: LinkedScan) {
  const printed = readPackCode(code) ? formatPackCode(code) : code;
  const outcome = i18n.t(`claims.scanResults.${recalled ? 'recalled' : result}`);
  return {
    label: product ? `${product.partNumber} · ${outcome}` : outcome,
    detail: `${formatInstant(scannedAt)} · ${printed}`,
  };
}
