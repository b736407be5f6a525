import type {Screens} from '../screen';

export type OrdersParams = Record<never, never>;

export const ordersScreens: Screens<OrdersParams> = {};
