import {paymentRoutes, toDecimal, type NewPayment} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../../components';
import {paymentErrorFields, paymentFields} from '../../../components/payment-fields';
import {useDevice} from '../../../context/device.context';
import type {LocalFile} from '../../../device/device';
import type {OutboxItem} from '../../../features/outbox.slice';
import {useOutbox} from '../../../hooks/use-outbox';
import {announce} from '../announce';

export function FixPaymentSheet({item, onClose}: {item: OutboxItem<'payment'>; onClose(): void}) {
  const {t} = useTranslation();
  const {photos} = useDevice();
  const outbox = useOutbox();
  const {amount, mode, reference, paidOn, ...fixed} = item.input;
  const hasReceipt = !!(item.photo ?? fixed.receiptUrl);

  async function resend({clientId, ...payment}: NewPayment, [added]: LocalFile[]) {
    const photo = added ? await photos.keep(added) : item.photo;
    announce(await outbox.resend({...item, photo}, payment));
  }

  return (
    <FormSheet
      icon="cash"
      title={t('outbox.payment.fixTitle')}
      subtitle={item.shopName}
      schema={paymentRoutes.record.input}
      fixed={fixed}
      initial={{amount: toDecimal(amount), mode, reference, paidOn}}
      fields={values => [
        ...paymentFields(values),
        !hasReceipt && {
          name: 'receiptUrl',
          kind: 'photos',
          label: t('payments.receipt'),
          optional: true,
          hold: true,
        },
      ]}
      errorFields={paymentErrorFields}
      submitLabel={t('outbox.sendAgain')}
      onSubmit={resend}
      onClose={onClose}
    />
  );
}
