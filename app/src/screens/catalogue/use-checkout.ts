import {priceChanges, type Paise} from '@brakeline/contract';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toast} from '../../components';
import type {CartLine} from '../../features/cart-lines';
import {useCart} from '../../hooks/use-cart';
import {useCatalogue} from '../../hooks/use-catalogue';
import {useOutbox} from '../../hooks/use-outbox';
import {isFailure} from '../../utils/failure';
import type {Buyer} from './buyer';

export interface PricedLine extends CartLine {
  /** The newest price that the device knows, or null if the part is no longer sold. */
  priceNow: Paise | null;
}

/** The cart at the newest known prices. An order is always placed at the prices on screen. */
export function useCheckout(buyer: Buyer, onPlaced: () => void) {
  const {t} = useTranslation();
  const outbox = useOutbox();
  const cart = useCart(buyer.retailerId);
  const {find, pricesAsOf} = useCatalogue(buyer);
  const [quoted, setQuoted] = useState(new Map<string, Paise | null>());
  const [placing, setPlacing] = useState(false);
  const underWay = useRef(false);

  function priceNow({productId, unitPrice}: CartLine) {
    const quote = quoted.get(productId);
    if (quote !== undefined) return quote;
    return find(productId)?.unitPrice ?? (pricesAsOf ? null : unitPrice);
  }

  const priced = cart.lines.map((line): PricedLine => ({
    ...line,
    imageUrl: find(line.productId)?.imageUrl,
    priceNow: priceNow(line),
  }));
  const toOrder = priced.flatMap(({priceNow: unitPrice, ...line}) =>
    unitPrice === null ? [] : {...line, unitPrice},
  );

  async function place() {
    if (underWay.current) return;
    underWay.current = true;
    setPlacing(true);
    try {
      const {retailerId, shopName} = buyer;
      const outcome = await outbox.submit('order', {retailerId, lines: toOrder}, {shopName});
      cart.empty();
      setQuoted(new Map());
      toast.success(
        outcome.status === 'sent'
          ? t('catalogue.cart.placed', {number: outcome.answer.number})
          : t('catalogue.cart.queued'),
      );
      onPlaced();
    } catch (error) {
      if (!isFailure(error) || error.code !== 'price_changed') return toast.failure(error);
      const quotes = priceChanges
        .parse(error.details)
        .map(({productId, unitPrice}) => [productId, unitPrice] as const);
      setQuoted(new Map([...quoted, ...quotes]));
    } finally {
      underWay.current = false;
      setPlacing(false);
    }
  }

  return {
    cart,
    priced,
    toOrder,
    changed: priced.some(line => line.priceNow !== line.unitPrice),
    placing,
    place,
  };
}
