import {formatRupees, type Payment} from '@brakeline/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {UnsentRow} from '../../../components/outbox/unsent-row';
import {paymentName} from '../../../components/payments/payment-row';
import {useUnsent} from '../../../hooks/use-outbox';
import {formatDay} from '../../../utils/dates';

export function UnsentPayments({retailerId, arrived}: {retailerId: string; arrived: Payment[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return useUnsent('payment', arrived)
    .filter(({input}) => input.retailerId === retailerId)
    .map(({clientId, input, state, queuedAt}) => (
      <UnsentRow
        key={clientId}
        state={state}
        title={paymentName(t, input)}
        subtitle={formatDay(input.paidOn ?? queuedAt)}
        value={formatRupees(input.amount)}
        onPress={() => navigation.navigate('Outbox')}
      />
    ));
}
