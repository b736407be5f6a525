import type {Paise} from './money.ts';
import type {Role} from './users.ts';

export const orderStatuses = [
  'placed',
  'confirmed',
  'dispatched',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** From each status: where an order may go, and who may take it there. */
const transitions: Record<OrderStatus, Partial<Record<OrderStatus, Role[]>>> = {
  placed: {confirmed: ['admin'], cancelled: ['admin', 'salesman', 'retailer']},
  confirmed: {dispatched: ['admin'], cancelled: ['admin']},
  dispatched: {delivered: ['admin']},
  delivered: {},
  cancelled: {},
};

/** The moves open to a role. Cancelling a billed order reverses its bills, so it takes an admin. */
export function nextStatuses(
  order: {status: OrderStatus; billed: boolean},
  role: Role,
): OrderStatus[] {
  if (order.billed && role !== 'admin') return [];
  return orderStatuses.filter(next => transitions[order.status][next]?.includes(role));
}

export const orderTotal = (lines: readonly {qty: number; unitPrice: Paise}[]): Paise =>
  lines.reduce((total, line) => total + line.qty * line.unitPrice, 0);
