import type * as z from 'zod';
import {productRoutes} from './catalogue.ts';
import {duesFilters} from './collections.ts';
import {commissionFilters} from './commission.ts';
import {orderFilters} from './orders.ts';
import {paymentFilters} from './payments.ts';
import {defineRoutes, file} from './route.ts';
import {scanFilters} from './scans.ts';

const paging = {limit: true, cursor: true} as const;

const workbook = <Input extends z.ZodObject>(name: string, summary: string, input: Input) =>
  ({method: 'GET', path: `/exports/${name}.xlsx`, summary, input, answer: file}) as const;

/** Each takes the filters of its list. */
export const exportRoutes = defineRoutes({
  catalogue: workbook(
    'catalogue',
    'Products and their prices, in the form that imports back',
    productRoutes.list.input.omit(paging),
  ),
  orders: workbook('orders', 'Orders, a row for each line', orderFilters.omit(paging)),
  payments: workbook('payments', 'Payments', paymentFilters.omit(paging)),
  ageing: workbook('ageing', 'What each retailer owes, by age', duesFilters.omit(paging)),
  commission: workbook('commission', 'Commission', commissionFilters.omit(paging)),
  scans: workbook('scans', 'Scans', scanFilters.omit(paging)),
});
