import {type InRegion, LONG_OVERDUE_DAYS, type Needs} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Notice, Row, type RowProps} from '../../../components';
import {useApprovalCounts} from '../../../hooks/use-approval-counts';
import {formatDay} from '../../../utils/dates';
import {formatCompactRupees, formatCount} from '../../../utils/numbers';

const orderLooks = {
  placed: {icon: 'package-variant-closed', tone: 'info'},
  confirmed: {icon: 'truck-outline', tone: 'violet'},
} as const;

export function NeedsList({needs, regionId}: InRegion & {needs: Needs}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const approvals = useApprovalCounts();
  const {orders, copiedCode, longOverdue, deletionRequests} = needs;

  const rows: (RowProps | false | null)[] = [
    ...orders.map(({status, count, oldestPlacedOn}) => ({
      ...orderLooks[status],
      title: t(`dashboard.needs.${status}`, {count}),
      subtitle: t('dashboard.needs.oldest', {day: formatDay(oldestPlacedOn)}),
      onPress: () => navigation.navigate('OrderList', {status, regionId}),
    })),
    approvals.total > 0 && {
      icon: 'check-decagram-outline',
      title: t('dashboard.needs.approvals', {count: approvals.total}),
      subtitle: approvals.waiting
        .map(({kind, count}) => `${t(`approvals.kinds.${kind}`)}\u00a0${formatCount(count)}`)
        .join(' · '),
      onPress: () => navigation.navigate('Approvals'),
    },
    copiedCode && {
      icon: 'alert-outline',
      tone: 'danger',
      title: t('dashboard.needs.copiedCode', {count: copiedCode.mechanics}),
      subtitle: t('dashboard.needs.copiedCodeHint', {partNumber: copiedCode.partNumber}),
      onPress: () => navigation.navigate('ScanList', {code: copiedCode.code}),
    },
    longOverdue.amount > 0 && {
      icon: 'cash-clock',
      tone: 'warning',
      title: t('dashboard.needs.longOverdue', {
        amount: formatCompactRupees(longOverdue.amount),
        days: LONG_OVERDUE_DAYS,
      }),
      subtitle: t('dashboard.needs.retailers', {count: longOverdue.retailers}),
      onPress: () => navigation.navigate('Dues', {lateBy: LONG_OVERDUE_DAYS, regionId}),
    },
    deletionRequests > 0 && {
      icon: 'account-remove-outline',
      tone: 'muted',
      title: t('dashboard.needs.deletions', {count: deletionRequests}),
      subtitle: t('dashboard.needs.deletionsHint'),
      onPress: () => navigation.navigate('DeletionRequests'),
    },
  ];

  if (!rows.some(Boolean)) return <Notice tone="success" message={t('dashboard.needs.nothing')} />;
  return rows.map(row => row && <Row key={row.icon} {...row} />);
}
