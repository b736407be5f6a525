import {formatRupees, type Paise} from '@brakeline/contract';

const LAKH = 100_000_00;
const CRORE = 100 * LAKH;
const THOUSAND = LAKH / 100;

/** `123456` → `1,23,456` */
export const formatCount = (count: number) =>
  formatRupees(Math.round(count * 100)).replace('₹', '');

/** Hundredths, as the contract holds a rate: `175` → `1.75` */
export const formatRate = (hundredths: number) => String(hundredths / 100);

/** `₹18.4L` and `₹2.1Cr`. Under a lakh it is whole rupees, or `₹29.3K` where room is `tight`. */
export function formatCompactRupees(paise: Paise, {tight = false} = {}): string {
  const size = Math.abs(paise);
  const tenthsOf = (unit: number) => Math.round((size * 10) / unit);
  const inUnits = (unit: number, suffix: string) =>
    `${paise < 0 ? '−' : ''}₹${tenthsOf(unit) / 10}${suffix}`;

  // Comparing after rounding keeps 99.96 lakh from reading "100L".
  if (tenthsOf(LAKH) >= 1000) return inUnits(CRORE, 'Cr');
  if (tenthsOf(THOUSAND) >= 1000) return inUnits(LAKH, 'L');
  if (tight && size >= THOUSAND) return inUnits(THOUSAND, 'K');
  return formatRupees(Math.round(paise / 100) * 100);
}
