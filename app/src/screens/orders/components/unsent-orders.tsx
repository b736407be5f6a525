import {formatRupees, orderTotal, type Order} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {UnsentRow} from '../../../components/outbox/unsent-row';
import {useUnsent} from '../../../hooks/use-outbox';
import {formatInstant} from '../../../utils/dates';

export function UnsentOrders({retailerId, arrived}: {retailerId?: string; arrived?: Order[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useUnsent('order', arrived)
    .filter(({input}) => !retailerId || input.retailerId === retailerId)
    .map(({clientId, input, state, shopName, queuedAt}) => (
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
