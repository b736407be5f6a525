import type {Scan} from '@brakeline/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {type Detail, Details, Sheet, Text} from '../../../components';
import {showCode} from '../../../components/scans/verdict';
import {formatInstant} from '../../../utils/dates';
import {formatCount} from '../../../utils/numbers';
import {headlineOf, looks, type ScanState} from '../scan-state';
import {ScannedPart} from './scanned-part';

interface ScanSheetProps {
  scan: Scan;
  state: ScanState;
  advice?: string;
  details?: Detail[];
  footer?: ReactNode;
  onClose(): void;
}

export function ScanSheet({scan, state, advice, details = [], ...sheet}: ScanSheetProps) {
  const {t} = useTranslation();
  const {product, code, scannedAt, firstScannedAt, points} = scan;
  return (
    <Sheet title={headlineOf(state)} {...looks[state.name]} {...sheet}>
      {!!advice && <Text>{advice}</Text>}
      {product && <ScannedPart part={product} />}
      <Details
        items={[
          ...details,
          {label: t('scans.fields.code'), value: showCode(code)},
          {label: t('scans.fields.scanned'), value: formatInstant(scannedAt)},
          {
            label: t('scans.fields.firstScanned'),
            value: firstScannedAt && formatInstant(firstScannedAt),
          },
          {label: t('points.title'), value: formatCount(points)},
        ]}
      />
    </Sheet>
  );
}
