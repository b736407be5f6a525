import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CartLine} from './cart-lines';

/** Lines by product, in the order in which they were added. */
export type Cart = Record<string, CartLine>;

export const cartKey = (userId: string, retailerId: string) => `${userId}/${retailerId}`;

const initialState: Record<string, Cart> = {};

export const cartsSlice = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    /** A quantity of zero removes a line. */
    linesSet(state, {payload}: PayloadAction<{key: string; lines: readonly CartLine[]}>) {
      const cart = (state[payload.key] ??= {});
      for (const line of payload.lines) {
        if (line.qty > 0) cart[line.productId] = line;
        else delete cart[line.productId];
      }
      if (Object.keys(cart).length === 0) delete state[payload.key];
    },
    cartEmptied(state, {payload: key}: PayloadAction<string>) {
      delete state[key];
    },
  },
});

export const {linesSet, cartEmptied} = cartsSlice.actions;
