import {Injectable} from '@nestjs/common';
import {newId} from '../../../database/ids.ts';
import type {Actor} from '../../../platform/actor.ts';
import type {BillRow} from '../../ledger/bills.queries.ts';
import {BillsService} from '../../ledger/bills.service.ts';
import {type Importer, type Plan, Tally} from '../importer.ts';
import {lockOrders} from '../imports.queries.ts';
import {inTurns} from '../in-turns.ts';
import type {Row, Table, ValuesOf} from '../reading/table.ts';
import {type ListedBill, sortBills, totalOf} from './bill-book.ts';
import {billColumns} from './columns.ts';
import {retailerFinder} from './look-ups.ts';

type Columns = typeof billColumns;
type Values = ValuesOf<Columns>;

async function listBills({tx}: Actor, table: Table<Values>) {
  const retailerOf = await retailerFinder(tx, table, 'retailer');
  const orderNumbers = table.rows.map(({values}) => values.orderNumber);
  const orders = new Map((await lockOrders(tx, orderNumbers)).map(order => [order.number, order]));

  const listed: (ListedBill & {line: Row<Values>})[] = [];
  await inTurns(table.rows, line => {
    const {billNo, billDate, dueDate, amount, orderNumber} = line.values;
    const retailer = retailerOf(line, line.values.retailer);
    const order = orders.get(Number(orderNumber));
    if (amount && amount < 0) table.fault(line, 'amount', 'amount_not_positive');
    if (billDate && dueDate && dueDate < billDate) table.fault(line, 'dueDate', 'due_before_bill');
    if (!retailer) return;
    if (orderNumber && order?.retailerId !== retailer.id)
      table.fault(line, 'orderNumber', 'order_unknown');
    else if (order?.status === 'cancelled') table.fault(line, 'orderNumber', 'order_cancelled');
    if (!billNo || !billDate || !dueDate || !amount) return;
    const bill = {retailerId: retailer.id, orderId: order?.id, billNo, billDate, dueDate, amount};
    listed.push({line, shopName: retailer.shopName, bill});
  });
  return listed;
}

@Injectable()
export class BillsImporter implements Importer<Columns> {
  readonly columns = billColumns;

  constructor(private readonly bills: BillsService) {}

  async plan(actor: Actor, table: Table<Values>): Promise<Plan> {
    const listed = await listBills(actor, table);
    const {fresh, known} = await sortBills(actor.tx, table, 'billNo', listed);
    const tally = new Tally();
    const bills: BillRow[] = [];
    await inTurns(fresh, ({line, shopName, bill}) => {
      const {retailer, ...given} = line.values;
      tally.count(line, {subject: shopName, isNew: true, given});
      bills.push({...bill, id: newId()});
    });
    const total = totalOf(fresh) + totalOf(known);
    return {tally, total, store: () => this.bills.addMany(actor, bills)};
  }
}
