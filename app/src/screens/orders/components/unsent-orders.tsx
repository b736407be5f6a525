import {formatRupees, orderTotal, type Order} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components';
import {useOutboxItems} from '../../../hooks/use-outbox';
import {formatInstant} from '../../../utils/dates';

interface UnsentOrdersProps {
  retailerId?: string;
  /** An order whose reply was lost is on the server and still in the outbox, but shows once. */
  arrived?: Order[];
}

export function UnsentOrders({retailerId, arrived = []}: UnsentOrdersProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useOutboxItems('order')
    .filter(
      ({state, clientId}) =>
        state !== 'sent' && !arrived.some(order => order.clientId === clientId),
    )
    .filter(({input}) => !retailerId || input.retailerId === retailerId)
    .reverse()
    .map(({clientId, input, state, shopName, queuedAt}) => {
      const tone = state === 'refused' ? 'danger' : 'warning';
      return (
        <Row
          key={clientId}
          icon="cloud-upload-outline"
          tone={tone}
          title={shopName ?? t('orders.unsent')}
          subtitle={formatInstant(queuedAt)}
          value={formatRupees(orderTotal(input.lines))}
          status={{label: t(`outbox.states.${state}`), tone}}
          onPress={() => navigation.navigate('Outbox')}
        />
      );
    });
}
