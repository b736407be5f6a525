import type {Paise} from '@brakeline/contract';

/** Rates are hundredths of a point for each ₹100, which is 10,000 paise. */
const RATE_DIVISOR = 100n * 10_000n;

interface RatedLine {
  qty: number;
  unitPrice: Paise;
  rate: number;
}

/** The lines are added exactly, and only their sum is rounded down. */
export const pointsForLines = (lines: readonly RatedLine[]): number =>
  Number(
    lines.reduce(
      (sum, {qty, unitPrice, rate}) => sum + BigInt(qty * unitPrice) * BigInt(rate),
      0n,
    ) / RATE_DIVISOR,
  );

/** The share of an order's points that belongs to the goods not returned, rounded down. */
export const pointsKept = (earned: number, total: Paise, returned: Paise): number =>
  Number((BigInt(earned) * BigInt(total - returned)) / BigInt(total));
