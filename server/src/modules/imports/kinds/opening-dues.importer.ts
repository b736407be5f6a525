import type {Paise} from '@brakeline/contract';
import {Injectable} from '@nestjs/common';
import {newId} from '../../../database/ids.ts';
import type {Transaction} from '../../../database/transaction.ts';
import type {Actor} from '../../../platform/actor.ts';
import type {BillRow} from '../../ledger/bills.queries.ts';
import {BillsService} from '../../ledger/bills.service.ts';
import type {NewEntry} from '../../ledger/ledger.queries.ts';
import {LedgerService} from '../../ledger/ledger.service.ts';
import {type Importer, type Plan, Tally} from '../importer.ts';
import {countStandingEntries, findAdjustments} from '../imports.queries.ts';
import {inTurns} from '../in-turns.ts';
import type {Row, Table, ValuesOf} from '../reading/table.ts';
import {type ListedBill, sortBills, totalOf} from './bill-book.ts';
import {dueColumns} from './columns.ts';
import {retailerFinder} from './look-ups.ts';

type Columns = typeof dueColumns;
type Values = ValuesOf<Columns>;
type Due = ListedBill & {line: Row<Values>};

const NO_BILL_NUMBER = /^(on account|opening( balance)?|)$/i;

/** The other dues are advances, and debts that the books tie to no bill. */
const isBill = ({bill}: Due) => bill.amount > 0 && !NO_BILL_NUMBER.test(bill.billNo);

async function listDues(tx: Transaction, table: Table<Values>): Promise<Due[]> {
  const retailerOf = await retailerFinder(tx, table, 'party');
  const dues: Due[] = [];
  await inTurns(table.rows, line => {
    const {party, reference: billNo = '', pending: amount, date: billDate, dueOn} = line.values;
    const retailer = retailerOf(line, party);
    if (!retailer || !billDate || !amount) return;
    const dueDate = dueOn ?? billDate;
    if (amount > 0 && dueDate < billDate) table.fault(line, 'dueOn', 'due_before_bill');
    const bill = {retailerId: retailer.id, billNo, amount, billDate, dueDate};
    dues.push({line, shopName: retailer.shopName, bill});
  });
  return dues;
}

const adjustmentKey = (retailerId: string, date: string, amount: Paise, reference: string) =>
  [retailerId, date, amount, reference.toLowerCase()].join();

/** Two advances may be alike in every way, so each entry of the ledger answers for one row only. */
async function sortAdjustments(tx: Transaction, table: Table, dues: Due[]) {
  const retailerIds = dues.map(({bill}) => bill.retailerId);
  const unmatched = new Map<string, number>();
  const reversed = new Set<string>();
  await inTurns(await findAdjustments(tx, retailerIds), entry => {
    const key = adjustmentKey(entry.retailerId, entry.date, entry.amount, entry.reference);
    if (entry.reversalId) reversed.add(key);
    else unmatched.set(key, (unmatched.get(key) ?? 0) + 1);
  });

  const sorted: Record<'fresh' | 'known', Due[]> = {fresh: [], known: []};
  await inTurns(dues, due => {
    const {retailerId, billDate, amount, billNo} = due.bill;
    const key = adjustmentKey(retailerId, billDate, amount, billNo);
    const left = unmatched.get(key) ?? 0;
    unmatched.set(key, left - 1);
    if (left > 0) sorted.known.push(due);
    else if (reversed.has(key)) table.fault(due.line, 'pending', 'entry_was_reversed');
    else sorted.fresh.push(due);
  });
  return sorted;
}

/** How many entries each retailer with a new due has, beyond those that the file itself lists. */
async function countOtherEntries(tx: Transaction, fresh: Due[], known: Due[]) {
  const retailerIds = fresh.map(({bill}) => bill.retailerId);
  const counts = await countStandingEntries(tx, retailerIds);
  const others = new Map(counts.map(({retailerId, count}) => [retailerId, count]));
  for (const {bill} of known) others.set(bill.retailerId, (others.get(bill.retailerId) ?? 0) - 1);
  return others;
}

function toAdjustment({bill}: Due): Omit<NewEntry, 'id'> {
  const {retailerId, billNo: reference, billDate: date, dueDate, amount} = bill;
  const entry = {refId: newId(), retailerId, reference, date};
  return amount < 0
    ? {...entry, type: 'advance', credit: -amount}
    : {...entry, type: 'charge', debit: amount, dueDate, reason: 'Balance brought forward'};
}

@Injectable()
export class OpeningDuesImporter implements Importer<Columns> {
  readonly columns = dueColumns;

  constructor(
    private readonly bills: BillsService,
    private readonly ledger: LedgerService,
  ) {}

  async plan(actor: Actor, table: Table<Values>): Promise<Plan> {
    const {tx} = actor;
    const dues = await listDues(tx, table);
    const unbilled = dues.filter(due => !isBill(due));
    const billed = await sortBills(tx, table, 'reference', dues.filter(isBill));
    const adjusted = await sortAdjustments(tx, table, unbilled);
    const fresh = [...billed.fresh, ...adjusted.fresh].sort((a, b) => a.line.row - b.line.row);
    const known = [...billed.known, ...adjusted.known];
    const otherEntries = await countOtherEntries(tx, fresh, known);

    const tally = new Tally();
    const bills: BillRow[] = [];
    const adjustments: Omit<NewEntry, 'id'>[] = [];
    await inTurns(fresh, due => {
      const {party, ...given} = due.line.values;
      if (otherEntries.get(due.bill.retailerId)) table.fault(due.line, 'party', 'ledger_in_use');
      tally.count(due.line, {subject: due.shopName, isNew: true, given});
      if (isBill(due)) bills.push({...due.bill, id: newId()});
      else adjustments.push(toAdjustment(due));
    });
    return {
      tally,
      total: totalOf(fresh) + totalOf(known),
      store: async () => {
        await this.bills.addMany(actor, bills);
        await this.ledger.post(actor, adjustments);
      },
    };
  }
}
