import {formatRupees, type Payment, type PaymentMode} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import type {TFunction} from 'i18next';
import {formatDay, today} from '../../utils/dates';
import type {IconName} from '../icon';
import {Row, type RowProps} from '../row';
import type {Status} from '../status-chip';

const modeIcons: Record<PaymentMode, IconName> = {
  cash: 'cash',
  bank_transfer: 'bank-outline',
  cheque: 'checkbook',
  upi: 'cellphone',
};

const statusTones = {
  pending_verification: 'warning',
  verified: 'success',
  rejected: 'danger',
} as const;

/** `Cheque 004512` */
export const paymentName = (
  t: TFunction,
  {mode, reference = ''}: {mode: PaymentMode; reference?: string},
) => `${t(`payments.modes.${mode}`)} ${reference}`.trim();

export const isPostDated = ({status, paidOn}: Payment) =>
  status === 'pending_verification' && paidOn > today();

export function paymentStatus(t: TFunction, payment: Payment): Status {
  if (isPostDated(payment)) return {label: t('payments.postDated'), tone: 'info'};
  const {status, bounced} = payment;
  return {label: t(`payments.statuses.${bounced ? 'bounced' : status}`), tone: statusTones[status]};
}

/** A payment under its shop's name, unless given another title. */
export function PaymentRow({payment, ...row}: {payment: Payment} & Partial<RowProps>) {
  const {t} = useTranslation();
  const status = paymentStatus(t, payment);
  return (
    <Row
      icon={modeIcons[payment.mode]}
      tone={status.tone}
      title={payment.shopName}
      subtitle={`${formatDay(payment.paidOn)} · ${paymentName(t, payment)}`}
      value={formatRupees(payment.amount)}
      status={status}
      {...row}
    />
  );
}
