import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Notice, Screen, SectionTitle, toast} from '../../components';
import type {OutboxItem} from '../../features/outbox.slice';
import {useOnline} from '../../hooks/use-online';
import {useOutbox, useOutboxItems} from '../../hooks/use-outbox';
import {FixPaymentSheet} from './components/fix-payment-sheet';
import {ItemRow} from './components/item-row';
import {PriceChangesSheet} from './components/price-changes-sheet';
import {RefusedItem} from './components/refused-item';
import {ScansOverLimit} from './components/scans-over-limit';

export function OutboxScreen() {
  const {t} = useTranslation();
  const online = useOnline();
  const outbox = useOutbox();
  const items = useOutboxItems();
  // Held here, because an item's row leaves its section as soon as it is sent again.
  const [fixing, setFixing] = useState<OutboxItem>();
  const stopFixing = () => setFixing(undefined);

  const refused = items.filter(({state}) => state === 'refused');
  const waiting = items.filter(({state}) => state === 'waiting');
  const sent = items.filter(({state}) => state === 'sent').reverse();
  const overLimit = refused.filter(({failure}) => failure?.code === 'scan_limit_reached');
  const points = sent.reduce(
    (sum, item) => sum + (item.kind === 'scan' ? (item.answer?.points ?? 0) : 0),
    0,
  );
  const clearSent = () => Promise.all(sent.map(item => outbox.dismiss(item))).catch(toast.failure);

  return (
    <Screen>
      {items.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('outbox.empty.title')}
          message={t('outbox.empty.message')}
        />
      )}

      {refused.length > 0 && <SectionTitle title={t('outbox.needsAttention')} />}
      {overLimit.length > 0 && <ScansOverLimit scans={overLimit} />}
      {refused
        .filter(item => !overLimit.includes(item))
        .map(item => (
          <RefusedItem key={item.clientId} item={item} onFix={() => setFixing(item)} />
        ))}

      {waiting.length > 0 && (
        <>
          <SectionTitle
            title={t('outbox.waiting')}
            action={{label: t('outbox.sendNow'), onPress: outbox.sendNow}}
          />
          {!online && <Notice icon="cloud-off-outline" message={t('outbox.waitingForSignal')} />}
        </>
      )}
      {waiting.map(item => (
        <ItemRow key={item.clientId} item={item} />
      ))}

      {sent.length > 0 && (
        <SectionTitle
          title={t('outbox.sent')}
          action={{label: t('outbox.clear'), onPress: clearSent}}
        />
      )}
      {points > 0 && <Notice tone="success" message={t('outbox.scan.earned', {count: points})} />}
      {sent.map(item => (
        <ItemRow key={item.clientId} item={item} />
      ))}

      {fixing?.kind === 'payment' && <FixPaymentSheet item={fixing} onClose={stopFixing} />}
      {fixing?.kind === 'order' && <PriceChangesSheet item={fixing} onClose={stopFixing} />}
    </Screen>
  );
}
