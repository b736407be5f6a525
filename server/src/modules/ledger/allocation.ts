import type {Paise} from '@brakeline/contract';

export interface Posting {
  id: string;
  refId: string;
  debit: Paise;
  credit: Paise;
  date: string;
  dueDate: string | null;
  billId: string | null;
  reversesId: string | null;
}

interface Debt {
  entryId: string;
  dueDate: string;
  open: Paise;
}

/**
 * What is unpaid of each debit in one retailer's ledger, given oldest first. A credit goes to the
 * bill that it names and the rest to the oldest due. A reversed entry counts as never made.
 */
export function allocate(ledger: readonly Posting[]): Debt[] {
  const reversed = new Set(ledger.map(({reversesId}) => reversesId));
  const standing = ledger.filter(({id, reversesId}) => !reversesId && !reversed.has(id));
  const debts = new Map(
    standing
      .filter(({debit}) => debit > 0)
      .map(({id, refId, debit, date, dueDate}) => [
        refId,
        {entryId: id, dueDate: dueDate ?? date, open: debit},
      ]),
  );

  const leftAfterPaying = (debt: Debt | undefined, credit: Paise): Paise => {
    if (!debt) return credit;
    const paid = Math.min(debt.open, credit);
    debt.open -= paid;
    return credit - paid;
  };

  let unnamed = 0;
  for (const {billId, credit} of standing)
    unnamed += leftAfterPaying(billId ? debts.get(billId) : undefined, credit);
  const oldestDueFirst = [...debts.values()].sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  for (const debt of oldestDueFirst) unnamed = leftAfterPaying(debt, unnamed);
  return oldestDueFirst.filter(({open}) => open > 0);
}
