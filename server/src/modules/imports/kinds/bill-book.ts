import {formatRupees, type ImportColumn} from '@brakeline/contract';
import type {Transaction} from '../../../database/transaction.ts';
import type {BillRow} from '../../ledger/bills.queries.ts';
import {findReversedBills, findStandingBills} from '../imports.queries.ts';
import {inTurns} from '../in-turns.ts';
import type {Line} from '../reading/sheet.ts';
import type {Table} from '../reading/table.ts';

export interface ListedBill {
  line: Line;
  shopName: string;
  bill: Omit<BillRow, 'id'>;
}

type Bill = ListedBill['bill'];

/** A bill number is unique in its financial year, which starts in April. */
function numberInYear({billNo, billDate}: Bill): string {
  const year = Number(billDate.slice(0, 4)) - Number(billDate.slice(5) < '04');
  return `${year} ${billNo.toLowerCase()}`;
}

const particulars = (bill: Bill) =>
  [numberInYear(bill), bill.retailerId, bill.amount, bill.billDate, bill.dueDate].join();

export const totalOf = (listed: ListedBill[]) =>
  listed.reduce((sum, {bill}) => sum + bill.amount, 0);

/**
 * Sorts a file's bills into the new and those that the ledger has. A repeated row is in neither,
 * and a bill that clashes with the ledger or with another row is a fault.
 */
export async function sortBills<Listed extends ListedBill>(
  tx: Transaction,
  table: Table,
  numberColumn: ImportColumn,
  listed: Listed[],
) {
  const numbers = listed.map(({bill}) => bill.billNo);
  const standing = new Map<string, Bill & {shopName: string}>();
  await inTurns(await findStandingBills(tx, numbers), bill =>
    standing.set(numberInYear(bill), bill),
  );
  const retailerIds = listed.map(({bill}) => bill.retailerId);
  const reversed = new Set((await findReversedBills(tx, retailerIds)).map(particulars));

  const sorted: Record<'fresh' | 'known', Listed[]> = {fresh: [], known: []};
  const seen = new Map<string, Listed>();
  await inTurns(listed, each => {
    const {line, bill} = each;
    const key = numberInYear(bill);
    const [earlier, stored] = [seen.get(key), standing.get(key)];
    if (earlier) {
      if (particulars(earlier.bill) !== particulars(bill) || earlier.bill.orderId !== bill.orderId)
        table.fault(line, numberColumn, 'contradicts_row', {row: earlier.line.row});
      return;
    }
    seen.set(key, each);
    if (stored?.retailerId === bill.retailerId && stored.amount === bill.amount) {
      sorted.known.push(each);
    } else if (stored) {
      const params = {shop: stored.shopName, amount: formatRupees(stored.amount)};
      table.fault(line, numberColumn, 'bill_differs', params);
    } else if (reversed.has(particulars(bill))) {
      table.fault(line, numberColumn, 'entry_was_reversed');
    } else {
      sorted.fresh.push(each);
    }
  });
  return sorted;
}
