import * as z from 'zod';
import {
  byId,
  clientId,
  id,
  pageOf,
  reason,
  reportFilters,
  searching,
  stored,
  text,
} from './fields.ts';
import {bill} from './ledger.ts';
import {limits} from './limits.ts';
import {amount, money} from './money.ts';
import {orderStatuses, orderTotal} from './order-process.ts';
import {failsWith} from './problems.ts';
import {defineErrors, defineRoutes} from './route.ts';
import {roles} from './users.ts';

const order = z.object({
  id: stored.id,
  clientId: stored.id,
  number: z.number(),
  retailerId: stored.id,
  shopName: z.string(),
  salesmanId: stored.id,
  bookedBy: stored.id,
  status: z.enum(orderStatuses),
  /** Before tax. */
  total: money,
  createdAt: stored.instant,
});
export type Order = z.output<typeof order>;

const orderLine = z.object({
  productId: stored.id,
  partNumber: z.string(),
  name: z.string(),
  qty: z.number(),
  /** More than `qty` where the order was cut for short supply. */
  orderedQty: z.number(),
  unitPrice: money,
});
export type OrderLine = z.output<typeof orderLine>;

const orderDetail = order.extend({
  salesmanName: z.string(),
  /** Whether a bill stands against it. */
  billed: z.boolean(),
  lines: z.array(orderLine),
  history: z.array(
    z.object({
      status: z.enum(orderStatuses),
      byRole: z.enum(roles),
      /** The order's total after this step. */
      total: money,
      reason: z.string().nullable(),
      at: stored.instant,
    }),
  ),
  bills: z.array(bill),
  dispatch: z
    .object({carrier: z.string(), trackingNo: z.string(), dispatchedAt: stored.instant})
    .nullable(),
});
export type OrderDetail = z.output<typeof orderDetail>;

const linesOf = <Line extends z.ZodType<{productId: string}>>(line: Line) =>
  z
    .array(line)
    .min(1)
    .max(limits.orderLines)
    .refine(
      lines => new Set(lines.map(({productId}) => productId)).size === lines.length,
      failsWith('part_repeated'),
    );

const quantity = z.int().max(limits.lineQuantity);

const newOrder = z
  .object({
    clientId,
    retailerId: id.optional(),
    /** Each `unitPrice` is the one that the buyer saw. */
    lines: linesOf(z.object({productId: id, qty: quantity.min(1), unitPrice: amount})),
  })
  .refine(({lines}) => orderTotal(lines) <= limits.amount, failsWith('amount_too_big', 'lines'));
export type NewOrder = z.output<typeof newOrder>;

const statusChange = z.object({
  id,
  status: z.enum(orderStatuses),
  carrier: text(100).optional(),
  trackingNo: text(100).optional(),
  reason: reason.optional(),
  /** When confirming: the lines to lower for short supply. Zero drops a part. */
  lines: linesOf(z.object({productId: id, qty: quantity.min(0)})).optional(),
});
export type StatusChange = z.output<typeof statusChange>;

export const orderFilters = searching.extend({
  ...reportFilters,
  retailerId: id.optional(),
  /** `not_cancelled` selects the orders that count as sales. */
  status: z.enum([...orderStatuses, 'not_cancelled']).optional(),
});
export type OrderFilters = z.output<typeof orderFilters>;

/** The `details` of `price_changed`. A null `unitPrice` means that the part is no longer sold. */
export const priceChanges = z.array(
  z.object({
    productId: stored.id,
    partNumber: z.string().nullable(),
    name: z.string().nullable(),
    unitPrice: money.nullable(),
  }),
);

export const orderRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/orders',
    summary: 'Orders, newest first; `q` is an order number or a shop',
    input: orderFilters,
    answer: pageOf(order),
  },
  get: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'An order with its lines, history, bills and dispatch',
    input: byId,
    answer: orderDetail,
  },
  place: {
    method: 'POST',
    path: '/orders',
    summary: 'Place an order',
    input: newOrder,
    answer: order,
  },
  changeStatus: {
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Confirm, dispatch, deliver or cancel an order',
    input: statusChange,
    answer: orderDetail,
  },
});

export const orderErrors = defineErrors({
  no_salesman: [422, 'No salesman is assigned to this shop. Ask the company to assign one.'],
  retailer_inactive: [422, "This retailer's account is not active."],
  price_changed: [409, 'Some prices or parts have changed. Check the order and confirm it again.'],
  order_move_refused: [409, 'This order has moved on, so that is no longer possible.'],
  cut_invalid: [422, 'Quantities can only be lowered, while confirming, and one part must remain.'],
});
