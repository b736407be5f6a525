import {paymentRoutes, toDecimal, type NewPayment, type OpenItem} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {FormSheet, toast} from '../../../components';
import {
  paymentErrorFields,
  paymentFields,
  receiptField,
} from '../../../components/payments/payment-fields';
import type {LocalFile} from '../../../device/device';
import {useOutbox} from '../../../hooks/use-outbox';
import {today} from '../../../utils/dates';
import {billPicker} from '../fields';
import type {ShopSheetProps} from '../shop';

interface RecordPaymentSheetProps extends ShopSheetProps {
  /** Starts the form as a payment of what is open of this bill. */
  bill?: Pick<OpenItem, 'refId' | 'reference' | 'open'>;
}

export function RecordPaymentSheet({retailerId, shopName, bill, onClose}: RecordPaymentSheetProps) {
  const {t} = useTranslation();
  const outbox = useOutbox();

  async function record({clientId, ...payment}: NewPayment, [photo]: LocalFile[]) {
    const outcome = await outbox.submit('payment', payment, {shopName, photo});
    if (outcome.status === 'queued') return toast.queued();
    const {status, likelyRepeatOf} = outcome.answer;
    if (status !== 'verified') return toast.success(t('payments.recorded'));
    if (!likelyRepeatOf) return toast.success(t('payments.decided.approve'));
    // An admin's own payment never passes through Approvals, where a repeat is otherwise flagged.
    return toast.message({
      tone: 'warning',
      icon: 'alert-outline',
      title: t('payments.repeat.credited'),
      message: t('payments.repeat.message'),
    });
  }

  return (
    <FormSheet
      icon="cash"
      title={t('payments.record')}
      subtitle={shopName ?? t('payments.countsOnceVerified')}
      schema={paymentRoutes.record.input}
      fixed={{retailerId}}
      initial={{
        mode: 'cash',
        paidOn: today(),
        billId: bill?.refId,
        amount: bill && toDecimal(bill.open),
      }}
      fields={values => [...paymentFields(values), billPicker(retailerId, bill), receiptField()]}
      errorFields={paymentErrorFields}
      onSubmit={record}
      onClose={onClose}
    />
  );
}
