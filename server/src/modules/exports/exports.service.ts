import type {
  ActiveFilters,
  CommissionFilters,
  DuesFilters,
  OrderFilters,
  Page,
  Paging,
  PaymentFilters,
  ScanFilters,
} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import type {Actor, Caller} from '../../platform/actor.ts';
import {Clock} from '../../platform/clock.ts';
import {type SheetColumn, workbookFile, writeWorkbook} from '../../platform/workbook.ts';
import {listProducts} from '../catalogue/products.queries.ts';
import {listDues} from '../collections/dues.queries.ts';
import {listCommissions} from '../commission/commission.queries.ts';
import {listPayments} from '../ledger/payments.queries.ts';
import {OrdersService} from '../orders/orders.service.ts';
import {ScansService} from '../scans/scans.service.ts';
import {
  ageingColumns,
  catalogueColumns,
  commissionColumns,
  orderColumns,
  paymentColumns,
  scanColumns,
} from './export-columns.ts';
import {findLineRows, findPriceRows} from './exports.queries.ts';

const RECORDS_PER_READ = 500;
/** Dues are listed by amount, so a payment between two reads could list a shop twice. */
const DEBTORS_PER_READ = 50_000;

type ReadPage<Row> = (actor: Actor, paging: Paging) => Promise<Page<Row>>;

/** Each page has a transaction of its own, so that a slow download holds no connection. */
async function* everyPage<Row>(caller: Caller, read: ReadPage<Row>): AsyncGenerator<Row[]> {
  const paging: Paging = {limit: RECORDS_PER_READ};
  do {
    const {items, nextCursor} = await caller.transact(actor => read(actor, paging));
    paging.cursor = nextCursor ?? undefined;
    yield items;
  } while (paging.cursor);
}

const idsOf = ({items}: Page<{id: string}>) => items.map(({id}) => id);

@Injectable()
export class ExportsService {
  constructor(
    private readonly clock: Clock,
    private readonly orderList: OrdersService,
    private readonly scanList: ScansService,
  ) {}

  catalogue(caller: Caller, filters: ActiveFilters) {
    return this.workbook(caller, 'Catalogue', catalogueColumns, async ({tx}, paging) => {
      const page = await listProducts(tx, {...filters, ...paging});
      return {...page, items: await findPriceRows(tx, idsOf(page))};
    });
  }

  orders(caller: Caller, filters: OrderFilters) {
    return this.workbook(caller, 'Orders', orderColumns, async (actor, paging) => {
      const page = await this.orderList.list(actor, {...filters, ...paging});
      return {...page, items: await findLineRows(actor.tx, idsOf(page))};
    });
  }

  payments(caller: Caller, filters: PaymentFilters) {
    return this.workbook(caller, 'Payments', paymentColumns, ({tx}, paging) =>
      listPayments(tx, {...filters, ...paging}),
    );
  }

  ageing(caller: Caller, filters: DuesFilters) {
    const today = this.clock.today();
    return this.workbook(caller, 'Ageing', ageingColumns, ({tx}, {cursor}) =>
      listDues(tx, {...filters, today, cursor, limit: DEBTORS_PER_READ}),
    );
  }

  commission(caller: Caller, filters: CommissionFilters) {
    return this.workbook(caller, 'Commission', commissionColumns, ({tx}, paging) =>
      listCommissions(tx, {...filters, ...paging}),
    );
  }

  scans(caller: Caller, filters: ScanFilters) {
    return this.workbook(caller, 'Scans', scanColumns, (actor, paging) =>
      this.scanList.list(actor, {...filters, ...paging}),
    );
  }

  private workbook<Row>(
    caller: Caller,
    title: string,
    columns: SheetColumn<Row>[],
    read: ReadPage<Row>,
  ) {
    const name = `${title.toLowerCase()}-${this.clock.today()}`;
    return workbookFile(name, writeWorkbook(title, columns, everyPage(caller, read)));
  }
}
