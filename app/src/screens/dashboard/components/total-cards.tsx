import type {DashboardFilters, DashboardTotals} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Grid, StatCard} from '../../../components';
import {formatCompactRupees, formatCount} from '../../../utils/numbers';

export function TotalCards({
  totals,
  filters,
}: {
  totals: DashboardTotals;
  filters: DashboardFilters;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {orders, payments, scans, commission} = totals;
  return (
    <Grid>
      <StatCard
        icon="cart-outline"
        label={t('orders.title')}
        value={formatCompactRupees(orders.amount)}
        footer={[
          {label: t('dashboard.count'), value: formatCount(orders.count)},
          {label: t('dashboard.open'), value: formatCount(orders.open)},
        ]}
        onPress={() => navigation.navigate('OrderList', {...filters, status: 'not_cancelled'})}
      />
      <StatCard
        icon="cash-check"
        tone="success"
        label={t('payments.title')}
        value={formatCompactRupees(payments.amount)}
        footer={[
          {label: t('payments.statuses.verified'), value: formatCount(payments.verified)},
          {
            label: t('payments.statuses.pending_verification'),
            value: formatCount(payments.pending),
          },
        ]}
        onPress={() => navigation.navigate('PaymentList', {...filters, status: 'verified'})}
      />
      <StatCard
        icon="qrcode-scan"
        tone="violet"
        label={t('scans.list.title')}
        value={formatCount(scans.count)}
        footer={[
          {label: t('scans.states.genuine'), value: formatCount(scans.genuine)},
          {label: t('dashboard.other'), value: formatCount(scans.count - scans.genuine)},
        ]}
        onPress={() => navigation.navigate('ScanList', filters)}
      />
      <StatCard
        icon="percent"
        tone="warning"
        label={t('commission.title')}
        value={formatCompactRupees(commission.amount)}
        footer={[
          {label: t('commission.statuses.paid'), value: formatCompactRupees(commission.paid)},
          {label: t('commission.statuses.accrued'), value: formatCompactRupees(commission.accrued)},
        ]}
        onPress={() => navigation.navigate('CommissionList', filters)}
      />
    </Grid>
  );
}
