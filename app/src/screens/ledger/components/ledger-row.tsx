import {
  formatRupees,
  type LedgerEntryType,
  type LedgerLine,
  type Payment,
} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {Row, type IconName, type Status} from '../../../components';
import {entryName} from '../../../components/ledger/entry-name';
import {paymentName, PaymentRow} from '../../../components/payments/payment-row';
import type {Tone} from '../../../theme';
import {formatDay, today} from '../../../utils/dates';

export const entryLooks: Record<LedgerEntryType, {icon: IconName; tone: Tone}> = {
  bill: {icon: 'receipt-text-outline', tone: 'info'},
  payment: {icon: 'check', tone: 'success'},
  advance: {icon: 'wallet-outline', tone: 'success'},
  credit_note: {icon: 'cash-refund', tone: 'violet'},
  charge: {icon: 'cash-plus', tone: 'warning'},
  reversal: {icon: 'undo-variant', tone: 'danger'},
};

function statusOf(
  t: TFunction,
  {reversed, bounced, dueDate, open, debit}: LedgerLine,
): Status | undefined {
  if (reversed)
    return {
      label: t(bounced ? 'payments.statuses.bounced' : 'ledger.states.reversed'),
      tone: 'muted',
    };
  if (!dueDate) return undefined;
  if (open === 0) return {label: t('ledger.states.paid'), tone: 'success'};
  if (dueDate < today()) return {label: t('ledger.states.overdue'), tone: 'danger'};
  return open < debit ? {label: t('ledger.states.partPaid'), tone: 'info'} : undefined;
}

export function LineRow({line, onPress}: {line: LedgerLine; onPress(): void}) {
  const {t} = useTranslation();
  const {type, date, dueDate, debit, credit, open, balance, reversed} = line;
  const days =
    type === 'bill' && dueDate && open > 0
      ? t('ledger.datedDue', {day: formatDay(date), due: formatDay(dueDate)})
      : formatDay(date);
  const after = t(balance < 0 ? 'ledger.advanceOf' : 'ledger.balanceOf', {
    amount: formatRupees(Math.abs(balance)),
  });
  return (
    <Row
      {...entryLooks[type]}
      {...(reversed && {icon: 'cancel', tone: 'muted'})}
      title={entryName(t, line)}
      subtitle={`${days}\n${after}`}
      value={formatRupees(debit - credit)}
      valueTone={credit > 0 && !reversed ? 'success' : undefined}
      status={statusOf(t, line)}
      onPress={onPress}
    />
  );
}

export function UncreditedRow({payment, onPress}: {payment: Payment; onPress(): void}) {
  const {t} = useTranslation();
  return (
    <PaymentRow
      payment={payment}
      title={paymentName(t, payment)}
      subtitle={[formatDay(payment.paidOn), payment.decisionReason].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}
