import type {OrderDetail, OrderFilters} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {together} from '../../database/together.ts';
import type {Actor} from '../../platform/actor.ts';
import {found} from '../../platform/refusal.ts';
import {anyStands, findBillsOfOrder} from '../ledger/bills.queries.ts';
import {salesmanContact} from '../trade/retailer.ts';
import {findDispatch, findHistory, findLines, findOrder, listOrders} from './orders.queries.ts';

/** Nine digits at most, so that a phone number is searched for as one. */
const ORDER_NUMBER = /^#?(\d{1,9})$/;

@Injectable()
export class OrdersService {
  list({tx}: Actor, {q, status, ...filters}: OrderFilters) {
    const number = ORDER_NUMBER.exec(q ?? '')?.[1];
    return listOrders(tx, {
      number,
      q: number ? undefined : q,
      status: status === 'not_cancelled' ? undefined : status,
      otherThan: status === 'not_cancelled' ? 'cancelled' : undefined,
      ...filters,
    });
  }

  async get({tx}: Actor, id: string): Promise<OrderDetail> {
    const order = found(await findOrder(tx, {id}));
    const [lines, history, bills, [dispatch = null]] = await together([
      findLines(tx, {id}),
      findHistory(tx, {id}),
      findBillsOfOrder(tx, {id}),
      findDispatch(tx, {id}),
    ]);
    const {name: salesmanName} = await salesmanContact(tx, order.salesmanId);
    return {...order, salesmanName, billed: anyStands(bills), lines, history, bills, dispatch};
  }
}
