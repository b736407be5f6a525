import {formatRupees, limits, orderTotal} from '@brakeline/contract';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Details,
  EmptyState,
  Notice,
  Screen,
  SectionTitle,
  useConfirm,
} from '../../../components';
import type {Buyer} from '../buyer';
import {useCheckout} from '../use-checkout';
import {CartBar} from './cart-bar';
import {CartRow} from './cart-row';

interface CartProps {
  buyer: Buyer;
  /** Says whom the order is for or goes through. */
  heading: ReactNode;
  blocked?: boolean;
  onBrowse(): void;
  onPlaced(): void;
}

export function Cart({buyer, heading, blocked, onBrowse, onPlaced}: CartProps) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const {cart, priced, toOrder, changed, placing, place} = useCheckout(buyer, onPlaced);
  const tooLong = toOrder.length > limits.orderLines;

  async function clear() {
    const confirmed = await confirm({
      title: t('catalogue.cart.clearQuestion'),
      message: t('catalogue.cart.clearWarning'),
      confirmLabel: t('catalogue.cart.clear'),
      danger: true,
    });
    if (confirmed) cart.empty();
  }

  if (priced.length === 0) {
    return (
      <Screen>
        {blocked && heading}
        <EmptyState
          icon="cart-outline"
          title={t('catalogue.cart.empty')}
          message={t('catalogue.cart.emptyHint')}
          action={{label: t('catalogue.cart.browse'), onPress: onBrowse}}
        />
      </Screen>
    );
  }

  const action = {
    label: t(changed ? 'catalogue.cart.confirm' : 'catalogue.cart.place'),
    busy: placing,
    disabled: blocked || tooLong || toOrder.length === 0,
    onPress: place,
  };
  return (
    <Screen floating={<CartBar lines={toOrder} action={action} />}>
      {heading}
      {changed && <Notice tone="warning" message={t('catalogue.cart.changed')} />}
      {tooLong && (
        <Notice tone="warning" message={t('catalogue.cart.tooLong', {limit: limits.orderLines})} />
      )}
      <SectionTitle
        title={t('catalogue.cart.parts')}
        action={{label: t('catalogue.cart.clear'), onPress: clear}}
      />
      {priced.map(line => (
        <CartRow
          key={line.productId}
          line={line}
          onChange={changedLine => placing || cart.setLines([changedLine])}
        />
      ))}
      <Card>
        <Details
          items={[{label: t('catalogue.cart.subtotal'), value: formatRupees(orderTotal(toOrder))}]}
        />
      </Card>
    </Screen>
  );
}
