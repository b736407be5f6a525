import {
  formatPackCode,
  formatRupees,
  orderTotal,
  readPackCode,
  type Scan,
} from '@brakeline/contract';
import type {TFunction} from 'i18next';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Text, type RowProps, type Status} from '../../../components';
import {outboxStatus} from '../../../components/outbox/unsent-row';
import {verdictLooks, verdictOf} from '../../../components/scans/verdict';
import type {OutboxItem} from '../../../features/outbox.slice';
import {formatInstant} from '../../../utils/dates';

function statusOfScan(t: TFunction, scan: Scan): Status {
  const verdict = verdictOf(scan);
  const label = t(verdict === 'recalled' ? 'scans.headlines.recalled' : `scans.states.${verdict}`);
  return {label, tone: verdictLooks[verdict].tone};
}

function summaryOf(t: TFunction, item: OutboxItem): RowProps {
  switch (item.kind) {
    case 'scan': {
      const {input, answer} = item;
      const code = readPackCode(input.code);
      return {
        icon: 'qrcode-scan',
        title: answer?.product?.name ?? t('outbox.kinds.scan'),
        subtitle: code && formatPackCode(code),
        value: answer?.points ? `+${answer.points}` : undefined,
        status: answer && statusOfScan(t, answer),
      };
    }
    case 'payment':
      return {
        icon: 'cash',
        title: t('outbox.kinds.payment'),
        subtitle: t(`payments.modes.${item.input.mode}`),
        value: formatRupees(item.input.amount),
      };
    case 'order':
      return {
        icon: 'cart-outline',
        title: item.answer
          ? t('orders.numbered', {number: item.answer.number})
          : t('outbox.kinds.order'),
        subtitle: t('outbox.order.parts', {count: item.input.lines.length}),
        value: formatRupees(orderTotal(item.input.lines)),
      };
    case 'followUp':
      return {icon: 'note-text-outline', title: t('outbox.kinds.followUp')};
  }
}

export function ItemRow({item, children}: {item: OutboxItem; children?: ReactNode}) {
  const {t} = useTranslation();
  const {state, shopName, queuedAt, notBefore} = item;
  const summary = summaryOf(t, item);
  const status = summary.status ?? outboxStatus(t, state);
  return (
    <Row
      {...summary}
      overline={formatInstant(queuedAt)}
      subtitle={[shopName, summary.subtitle].filter(Boolean).join(' · ')}
      tone={status.tone}
      status={status}>
      {item.kind === 'followUp' && <Text selectable>{item.input.note}</Text>}
      {state === 'waiting' && !!notBefore && (
        <Text variant="caption">{t('outbox.heldUntil', {when: formatInstant(notBefore)})}</Text>
      )}
      {children}
    </Row>
  );
}
