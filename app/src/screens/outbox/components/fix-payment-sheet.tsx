import {paymentRoutes, toDecimal, type NewPayment} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {
  paymentErrorFields,
  paymentFields,
  receiptField,
} from '../../../components/payments/payment-fields';
import type {LocalFile} from '../../../device/device';
import type {OutboxItem} from '../../../features/outbox.slice';
import {useOutbox} from '../../../hooks/use-outbox';
import {announce} from '../announce';

export function FixPaymentSheet({item, onClose}: {item: OutboxItem<'payment'>; onClose(): void}) {
  const {t} = useTranslation();
  const outbox = useOutbox();
  const {amount, mode, reference, paidOn, receiptUrl, ...fixed} = item.input;

  async function resend({clientId, ...payment}: NewPayment, [photo]: LocalFile[]) {
    announce(await outbox.resend(item, {...payment, receiptUrl}, {photo}));
  }

  return (
    <FormSheet
      icon="cash"
      title={t('outbox.payment.fixTitle')}
      subtitle={item.shopName}
      schema={paymentRoutes.record.input}
      fixed={fixed}
      initial={{amount: toDecimal(amount), mode, reference, paidOn, receiptUrl: item.photo}}
      fields={values => [...paymentFields(values), receiptField()]}
      errorFields={paymentErrorFields}
      submitLabel={t('outbox.sendAgain')}
      onSubmit={resend}
      onClose={onClose}
    />
  );
}
