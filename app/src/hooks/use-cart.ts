import {orderTotal} from '@brakeline/contract';
import {useMemo} from 'react';
import {repriced, type CartLine} from '../features/cart-lines';
import {cartEmptied, cartKey, linesSet} from '../features/carts.slice';
import type {Failure} from '../utils/failure';
import {useAppDispatch, useAppSelector} from './use-data';
import {useUser} from './use-session';

/** A retailer's own cart needs no `retailerId`. A salesman has one for each shop. */
function useCartKey(retailerId?: string) {
  const user = useUser();
  return cartKey(user.id, retailerId ?? user.id);
}

/** For a catalogue row: it renders again only when its own part's quantity changes. */
export function useCartQuantity(productId: string, retailerId?: string) {
  const key = useCartKey(retailerId);
  return useAppSelector(state => state.carts[key]?.[productId]?.qty ?? 0);
}

/** For the cart's tab: it renders again only when a line comes or goes. */
export function useCartLineCount() {
  const key = useCartKey();
  return useAppSelector(state => Object.keys(state.carts[key] ?? {}).length);
}

/** Changes a cart without rendering again when it changes. */
export function useCartActions(retailerId?: string) {
  const key = useCartKey(retailerId);
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      /** Adds or replaces these lines. A quantity of zero removes one. */
      setLines: (lines: readonly CartLine[]) => dispatch(linesSet({key, lines})),
      empty: () => dispatch(cartEmptied(key)),
    }),
    [dispatch, key],
  );
}

export function useCart(retailerId?: string) {
  const key = useCartKey(retailerId);
  const actions = useCartActions(retailerId);
  const cart = useAppSelector(state => state.carts[key]);
  const lines = useMemo(() => Object.values(cart ?? {}), [cart]);
  return {
    ...actions,
    lines,
    /** Before tax. */
    total: orderTotal(lines),
    /** Takes the prices that a `price_changed` refusal names, for the buyer to confirm. */
    reprice(refusal: Failure) {
      actions.empty();
      actions.setLines(repriced(lines, refusal));
    },
  };
}
