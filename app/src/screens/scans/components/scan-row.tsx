import type {ListedScan} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Row, type RowProps} from '../../../components';
import {showCode} from '../../../components/scans/verdict';
import {formatInstant} from '../../../utils/dates';
import {looks, type ScanState} from '../scan-state';

interface ScanRowProps extends Pick<RowProps, 'onPress' | 'children'> {
  code: string;
  scannedAt: string | number;
  state: ScanState;
  /** Who scanned it and where, in an admin's list. */
  by?: Pick<ListedScan, 'mechanicName' | 'regionName'>;
}

export function ScanRow({code, scannedAt, state: {name, scan}, by, ...row}: ScanRowProps) {
  const {t} = useTranslation();
  const {tone, icon} = looks[name];
  return (
    <Row
      icon={icon}
      tone={tone}
      overline={[scan?.product?.partNumber, by?.regionName].filter(Boolean).join(' · ')}
      title={by?.mechanicName ?? scan?.product?.name ?? showCode(code)}
      subtitle={formatInstant(scannedAt)}
      value={scan?.points ? t('scans.points', {count: scan.points}) : undefined}
      status={{label: t(`scans.states.${name}`), tone}}
      {...row}
    />
  );
}
