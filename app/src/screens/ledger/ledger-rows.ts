import type {LedgerLine, Payment} from '@brakeline/contract';

type LedgerRow = LedgerLine | Payment;

const dayOf = (row: LedgerRow) => ('paidOn' in row ? row.paidOn : row.date);

/** Pending payments come first. Rejected ones stand among the entries, by their day. */
export function ledgerRows(lines: LedgerLine[], uncredited: Payment[]): LedgerRow[] {
  const pending = uncredited.filter(({status}) => status === 'pending_verification');
  const rejected = uncredited.filter(({status}) => status === 'rejected');
  return [
    ...pending,
    ...[...rejected, ...lines].sort((a, b) => Date.parse(dayOf(b)) - Date.parse(dayOf(a))),
  ];
}
