import {formatRupees, orderTotal} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {UnsentRow} from '../../../components/outbox/unsent-row';
import type {OutboxItem} from '../../../features/outbox.slice';
import {formatInstant} from '../../../utils/dates';

export function UnsentOrders({items}: {items: OutboxItem<'order'>[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return items.map(({clientId, input, state, shopName, queuedAt}) => (
    <UnsentRow
      key={clientId}
      state={state}
      title={shopName ?? t('orders.unsent')}
      subtitle={formatInstant(queuedAt)}
      value={formatRupees(orderTotal(input.lines))}
      onPress={() => navigation.navigate('Outbox')}
    />
  ));
}
