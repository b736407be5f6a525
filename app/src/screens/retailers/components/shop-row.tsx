import {formatRupees} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Row, Text, type Status} from '../../../components';
import {accountName, standingStatus} from '../../../components/accounts/standing';
import type {Shop} from '../../../hooks/use-shops';

export function ShopRow({shop}: {shop: Shop}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {id, shopName, balance, overdue, statusReason} = shop;

  function duesStatus(): Status | undefined {
    if (balance < 0) return {label: t('ledger.types.advance'), tone: 'success'};
    if (balance === 0) return {label: t('retailers.noDues'), tone: 'success'};
    if (overdue === 0) return undefined;
    return {label: t('ledger.overdue', {amount: formatRupees(overdue)}), tone: 'danger'};
  }

  return (
    <Row
      initials={accountName(shop)}
      title={accountName(shop)}
      subtitle={shopName && shop.name}
      value={balance === 0 ? undefined : formatRupees(Math.abs(balance))}
      status={standingStatus(shop) ?? duesStatus()}
      onPress={() => navigation.navigate('RetailerDetail', {id})}>
      {!!statusReason && (
        <Text variant="caption" tone="danger" numberOfLines={2}>
          {t('common.reason')}: {statusReason}
        </Text>
      )}
    </Row>
  );
}
