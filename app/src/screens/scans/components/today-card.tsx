import {limits} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {Card, Details, ProgressBar} from '../../../components';
import {useRead} from '../../../hooks/use-read';
import {scansApi} from '../../../services/scans.api';

export function TodayCard() {
  const {t} = useTranslation();
  const {data: today} = useRead(scansApi.today, {});
  if (!today) return null;
  const limit = limits.scansPerDay;
  // Without signal, the last count seen may be of an earlier day.
  const used = Date.parse(today.endsAt) > Date.now() ? today.count : 0;
  return (
    <Card>
      <Details items={[{label: t('scans.used'), value: t('scans.today', {used, limit})}]} />
      <ProgressBar label={t('scans.used')} share={used / limit} />
    </Card>
  );
}
