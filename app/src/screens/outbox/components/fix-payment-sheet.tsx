import {paymentRoutes, toDecimal} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {paymentErrorFields, paymentFields} from '../../../components/payment-fields';
import type {OutboxItem} from '../../../features/outbox.slice';
import {useOutbox} from '../../../hooks/use-outbox';
import {announce} from '../announce';

export function FixPaymentSheet({item, onClose}: {item: OutboxItem<'payment'>; onClose(): void}) {
  const {t} = useTranslation();
  const outbox = useOutbox();
  const {amount, mode, reference, paidOn, ...fixed} = item.input;
  return (
    <FormSheet
      icon="cash"
      title={t('outbox.payment.fixTitle')}
      subtitle={item.shopName}
      schema={paymentRoutes.record.input}
      fixed={fixed}
      initial={{amount: toDecimal(amount), mode, reference, paidOn}}
      fields={paymentFields}
      errorFields={paymentErrorFields}
      submitLabel={t('outbox.sendAgain')}
      onSubmit={({clientId, ...payment}) => outbox.resend(item, payment).then(announce)}
      onClose={onClose}
    />
  );
}
