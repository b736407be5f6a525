import {formatRupees, orderTotal} from '@brakeline/contract';
import {useTranslation} from 'react-i18next';
import {ButtonPair, Card, Details, Figures, Notice, Sheet, Text, toast} from '../../../components';
import {repriced, type CartLine} from '../../../features/cart-lines';
import type {OutboxItem} from '../../../features/outbox.slice';
import {useOutbox} from '../../../hooks/use-outbox';
import {formatCount} from '../../../utils/numbers';
import {announce} from '../announce';

function Change({line, priceNow}: {line: CartLine; priceNow?: number}) {
  const {t} = useTranslation();
  return (
    <Card>
      <Text variant="strong">{`${line.partNumber} · ${line.name}`}</Text>
      <Figures
        items={[
          {label: t('outbox.order.quantity'), value: formatCount(line.qty)},
          {label: t('outbox.order.oldPrice'), value: formatRupees(line.unitPrice)},
          {
            label: t('outbox.order.newPrice'),
            value: priceNow ? formatRupees(priceNow) : t('catalogue.cart.withdrawn'),
            tone: priceNow && priceNow < line.unitPrice ? 'success' : 'danger',
          },
        ]}
      />
    </Card>
  );
}

export function PriceChangesSheet({item, onClose}: {item: OutboxItem<'order'>; onClose(): void}) {
  const {t} = useTranslation();
  const outbox = useOutbox();
  const before = item.input.lines;
  const after = repriced(before, item.failure);
  const pricesNow = new Map(after.map(line => [line.productId, line.unitPrice]));
  const changed = before.filter(line => pricesNow.get(line.productId) !== line.unitPrice);

  function confirm() {
    onClose();
    outbox.confirmPrices(item).then(announce, toast.failure);
  }

  const footer = (
    <>
      {after.length === 0 ? (
        <Notice tone="warning" message={t('outbox.order.nothingLeft')} />
      ) : (
        <Details
          items={[
            {
              label: t('outbox.order.oldTotal'),
              value: formatRupees(orderTotal(before)),
              tone: 'muted',
            },
            {label: t('outbox.order.newTotal'), value: formatRupees(orderTotal(after))},
          ]}
        />
      )}
      <ButtonPair
        secondary={{label: t('common.cancel'), onPress: onClose}}
        primary={{
          label: t('catalogue.cart.confirm'),
          disabled: after.length === 0,
          onPress: confirm,
        }}
      />
    </>
  );

  return (
    <Sheet
      icon="tag-outline"
      tone="warning"
      title={t('outbox.order.changed')}
      subtitle={item.shopName}
      footer={footer}
      onClose={onClose}>
      {changed.map(line => (
        <Change key={line.productId} line={line} priceNow={pricesNow.get(line.productId)} />
      ))}
    </Sheet>
  );
}
