import {formatRupees, type Performance} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart, Card, Details, SectionTitle, StatusChip, Text} from '../../../components';
import {formatMonth, formatShortMonth} from '../../../utils/dates';
import {formatCompactRupees} from '../../../utils/numbers';
import {TargetBar, targetStatus} from './target-progress';

export function PerformanceSummary({thisMonth, months, unpaidCommission}: Performance) {
  const {t} = useTranslation();
  const {month, target, achieved} = thisMonth;
  const bars = months.map(past => ({
    label: formatShortMonth(past.month),
    value: past.achieved,
    caption: formatCompactRupees(past.achieved, {tight: true}),
  }));
  return (
    <>
      <Card>
        <View>
          <Text variant="label">
            {t('commission.performance.deliveredIn', {month: formatMonth(month)})}
          </Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <Text variant="display">{formatRupees(achieved)}</Text>
            <StatusChip {...targetStatus(t, thisMonth)} />
          </View>
        </View>
        {target !== null && <TargetBar target={target} achieved={achieved} />}
      </Card>
      {bars.some(({value}) => value > 0) && (
        <Card>
          <Text variant="strong">{t('commission.performance.sixMonths')}</Text>
          <BarChart label={t('commission.performance.sixMonths')} bars={bars} />
        </Card>
      )}
      <SectionTitle title={t('commission.title')} />
      {unpaidCommission !== 0 && (
        <Card>
          <Details
            items={[
              {label: t('commission.performance.unpaid'), value: formatRupees(unpaidCommission)},
            ]}
          />
        </Card>
      )}
    </>
  );
}
