import {
  followUpRoutes,
  orderRoutes,
  paymentRoutes,
  scanRoutes,
  type AnswerOf,
  type InputOf,
} from '@brakeline/contract';
import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocalFile} from '../device/device';
import type {Failure} from '../utils/failure';
import type {CartLine} from './cart-lines';
import type {RootState} from './store';

/** The writes that can wait for a connection. */
export const outboxRoutes = {
  scan: scanRoutes.record,
  payment: paymentRoutes.record,
  order: orderRoutes.place,
  followUp: followUpRoutes.add,
};

export type OutboxKind = keyof typeof outboxRoutes;
export type OutboxAnswer<Kind extends OutboxKind> = AnswerOf<(typeof outboxRoutes)[Kind]>;

/** An order waits with its parts' names, so that it can be shown. They are not sent. */
export type OutboxInput<Kind extends OutboxKind> = Kind extends 'order'
  ? {retailerId?: string; lines: CartLine[]}
  : Omit<InputOf<(typeof outboxRoutes)[Kind]>, 'clientId'>;

export interface OutboxExtras {
  /** Whose order, payment or note it is, for showing it while it waits. */
  shopName?: string;
  /** A payment's receipt. */
  photo?: LocalFile;
}

interface ItemOfKind<Kind extends OutboxKind> extends OutboxExtras {
  clientId: string;
  userId: string;
  kind: Kind;
  input: OutboxInput<Kind>;
  queuedAt: string;
  /** Its place in the queue, which a change of the device's clock must not disturb. */
  position: number;
  state: 'waiting' | 'refused' | 'sent';
  serverErrors: number;
  /** A scan that waits for a new day's limit. */
  notBefore?: string;
  /** Why it was refused. */
  failure?: Failure;
  /** What it came to, once sent. */
  answer?: OutboxAnswer<Kind>;
}

export type OutboxItem<Kind extends OutboxKind = OutboxKind> = {[K in Kind]: ItemOfKind<K>}[Kind];

const initialState: Record<string, OutboxItem> = {};

/** Every user's items on this device, by `clientId`. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** `undefined` removes an item. */
    itemsChanged(state, {payload}: PayloadAction<Record<string, OutboxItem | undefined>>) {
      for (const [clientId, item] of Object.entries(payload)) {
        if (item) state[clientId] = item;
        else delete state[clientId];
      }
    },
  },
});

export const {itemsChanged} = outboxSlice.actions;

/** The signed-in user's items, oldest first. */
export const selectOutboxItems = createSelector(
  [(state: RootState) => state.outbox, (state: RootState) => state.session.user?.id],
  ({_persist, ...items}, userId): OutboxItem[] =>
    Object.values(items)
      .filter(item => item.userId === userId)
      .sort((a, b) => a.position - b.position),
);
