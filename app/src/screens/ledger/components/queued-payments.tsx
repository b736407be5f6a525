import {formatRupees, type Payment} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Row} from '../../../components';
import {paymentName} from '../../../components/payment-row';
import {useOutboxItems} from '../../../hooks/use-outbox';
import {formatDay} from '../../../utils/dates';

interface QueuedPaymentsProps {
  retailerId: string;
  /** A payment whose reply was lost is on the server and still in the outbox, but shows once. */
  arrived?: Payment[];
}

export function QueuedPayments({retailerId, arrived = []}: QueuedPaymentsProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useOutboxItems('payment')
    .filter(({state, input}) => state !== 'sent' && input.retailerId === retailerId)
    .filter(item => !arrived.some(({clientId}) => clientId === item.clientId))
    .reverse()
    .map(({clientId, input, state, queuedAt}) => {
      const tone = state === 'refused' ? 'danger' : 'warning';
      return (
        <Row
          key={clientId}
          icon="cloud-upload-outline"
          tone={tone}
          title={paymentName(t, input)}
          subtitle={formatDay(input.paidOn ?? queuedAt)}
          value={formatRupees(input.amount)}
          status={{label: t(`outbox.states.${state}`), tone}}
          onPress={() => navigation.navigate('Outbox')}
        />
      );
    });
}
