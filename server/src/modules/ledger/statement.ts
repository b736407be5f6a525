import {
  formatRupees,
  type LedgerEntryType,
  type LedgerLine,
  type Paise,
  type PaymentMode,
} from '@brakeline/contract';
import {Info} from 'luxon';

export interface Statement {
  shopName: string;
  address: string | null;
  taxId: string | null;
  from: string;
  to: string;
  madeOn: string;
  opening: Paise;
  lines: LedgerLine[];
}

export interface StatementRow {
  date?: string;
  particulars: string;
  /** Goes under the particulars. */
  note?: string;
  debit?: string;
  credit?: string;
  balance: string;
}

const typeNames: Record<LedgerEntryType, string> = {
  bill: 'Bill',
  payment: 'Payment',
  advance: 'Advance',
  credit_note: 'Credit note',
  charge: 'Charge',
  reversal: 'Reversal',
};
const modeNames: Record<PaymentMode, string> = {
  cash: 'Cash',
  bank_transfer: 'Bank transfer',
  cheque: 'Cheque',
  upi: 'UPI',
};

const MONTHS = Info.months('short', {locale: 'en-US'});

export function dayText(day: string): string {
  const [year, month = 1, date] = day.split('-').map(Number);
  return `${date} ${MONTHS[month - 1]} ${year}`;
}

/** Always with paise, so that a column's points line up. */
const amountText = (paise: Paise) => formatRupees(paise) + (paise % 100 === 0 ? '.00' : '');

/** As Indian books have it: Dr is owed by the retailer, Cr is in their favour. */
const balanceText = (paise: Paise) =>
  paise === 0 ? amountText(0) : `${amountText(Math.abs(paise))} ${paise > 0 ? 'Dr' : 'Cr'}`;

function rowOf(line: LedgerLine): StatementRow {
  const {type, mode, reverses, dueDate, orderNumber, debit, credit} = line;
  const name = `${mode ? modeNames[mode] : typeNames[reverses ?? type]} ${line.reference}`.trim();
  const notes = [
    orderNumber && `Order ${orderNumber}`,
    type === 'bill' && dueDate && `Due ${dayText(dueDate)}`,
    line.reason,
  ];
  return {
    date: dayText(line.date),
    particulars: reverses ? `${name} ${line.bounced ? 'bounced' : 'reversed'}` : name,
    note: notes.filter(Boolean).join(' · '),
    ...(debit ? {debit: amountText(debit)} : {credit: amountText(credit)}),
    balance: balanceText(line.balance),
  };
}

export function statementRows({from, to, opening, lines}: Statement) {
  const total = (side: 'debit' | 'credit') => lines.reduce((sum, line) => sum + line[side], 0);
  return {
    opening: {date: dayText(from), particulars: 'Opening balance', balance: balanceText(opening)},
    entries: lines.map(rowOf),
    closing: {
      date: dayText(to),
      particulars: 'Totals and closing balance',
      debit: amountText(total('debit')),
      credit: amountText(total('credit')),
      balance: balanceText(lines.at(-1)?.balance ?? opening),
    },
  };
}
