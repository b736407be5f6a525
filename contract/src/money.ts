import * as z from 'zod';
import {limits} from './limits.ts';
import {failsWith, type ProblemCode} from './problems.ts';

/** Money in code is always a whole number of paise. */
export type Paise = number;

const DECORATION = /^(₹|rs\.?|inr)|\/-$/gi;
const AMOUNT = /^(-?)([\d,]*)(?:\.(\d*))?$/;
const THOUSANDS_OR_LAKHS = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}$/;

/** Reads an amount as people type it: `4,000`, `₹ 4000`, `Rs. 1,650/-`, `1,23,456.50`. */
function readAmount(typed: string): Paise | ProblemCode {
  const match = AMOUNT.exec(typed.trim().replace(DECORATION, '').trim());
  const [, sign, rupees = '', fraction = ''] = match ?? [];
  if (!rupees && !fraction) return 'amount_invalid';
  if (rupees.includes(',') && !THOUSANDS_OR_LAKHS.test(rupees)) return 'amount_ambiguous';
  if (fraction.length > 2) return 'amount_too_precise';
  const paise = Number(rupees.replaceAll(',', '') + fraction.padEnd(2, '0'));
  if (!Number.isSafeInteger(paise)) return 'amount_too_big';
  return sign ? 0 - paise : paise;
}

/** `123450` → `1234.50` */
export function toDecimal(paise: Paise): string {
  const size = Math.abs(paise);
  const fraction = size % 100;
  return `${paise < 0 ? '-' : ''}${(size - fraction) / 100}.${fraction < 10 ? '0' : ''}${fraction}`;
}

/** `12345650` → `₹1,23,456.50`; whole rupees drop the paise. */
export function formatRupees(paise: Paise): string {
  const grouped = toDecimal(Math.abs(paise)).replace(/\B(?=(\d\d)*\d{3}\.)/g, ',');
  return `${paise < 0 ? '−' : ''}₹${grouped.replace(/\.00$/, '')}`;
}

/** `value × part ÷ whole` for whole numbers from zero up, rounded once, half up. */
export const shareOf = (value: number, part: number, whole: number): number =>
  Number((2n * BigInt(value) * BigInt(part) + BigInt(whole)) / (2n * BigInt(whole)));

/** Any sum of money: `"1234.50"` on the wire, paise in code. */
export const money = z.codec(z.string().meta({examples: ['1234.50']}), z.number(), {
  decode(typed, {issues}) {
    const read = readAmount(typed);
    if (typeof read === 'number') return read;
    issues.push({code: 'custom', message: read, input: typed});
    return z.NEVER;
  },
  encode: toDecimal,
});

/** Money that someone enters. */
export const amount = money
  .refine(paise => paise > 0, failsWith('amount_not_positive'))
  .refine(paise => paise <= limits.amount, failsWith('amount_too_big'));

/** A rate with up to two decimals: `1.75` or `"1.75"` on the wire, hundredths (175) in code. */
export const rate = z.codec(z.union([z.string(), z.number()]), z.number(), {
  decode(typed, {issues}) {
    const read = readAmount(String(typed).replace(/%\s*$/, ''));
    if (typeof read === 'number' && read >= 0) return read;
    issues.push({code: 'custom', message: 'rate_invalid' satisfies ProblemCode, input: typed});
    return z.NEVER;
  },
  encode: toDecimal,
});

export const rateUpTo = (maximum: number) =>
  rate.check(({value, issues}) => {
    if (value > maximum * 100)
      issues.push({code: 'too_big', origin: 'number', maximum, input: value});
  });
