import {type DashboardTotals, formatRupees} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BarChart, Card, SectionTitle, Text} from '../../../components';
import {formatDay, formatShortMonth} from '../../../utils/dates';
import {formatCompactRupees} from '../../../utils/numbers';

export function TrendCard({totals: {trend, orders}}: {totals: DashboardTotals}) {
  const {t} = useTranslation();
  const title = t(`dashboard.trend.${trend.step}`);
  const monthsRepeat = trend.points.length > 12;
  const bars = trend.points.map(({from, amount}) => ({
    label: {
      day: formatDay(from).replace(/ \d{4}$/, ''),
      month: formatShortMonth(from) + (monthsRepeat ? ` ’${from.slice(2, 4)}` : ''),
      year: from.slice(0, 4),
    }[trend.step],
    value: amount,
    caption: formatCompactRupees(amount, {tight: true}),
  }));
  return (
    <View className="gap-3">
      <SectionTitle title={title} />
      {orders.count === 0 ? (
        <Card>
          <Text tone="muted">{t('dashboard.noOrders')}</Text>
        </Card>
      ) : (
        <Card>
          <Text variant="strong">
            {t('dashboard.trend.total', {amount: formatRupees(orders.amount)})}
          </Text>
          <BarChart label={title} bars={bars} />
        </Card>
      )}
    </View>
  );
}
