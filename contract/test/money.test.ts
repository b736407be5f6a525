import fc from 'fast-check';
import {expect, test} from 'vitest';
import {amount, check, formatRupees, limits, money, rate, shareOf} from '../src/index.ts';

fc.configureGlobal({seed: 1042});
const anyAmount = fc.integer({min: 1, max: limits.amount});

test.each([
  ['4,000', 400_000],
  ['₹ 4000', 400_000],
  ['1,23,456.50', 12_345_650],
  ['123,456.5', 12_345_650],
  ['Rs. 1,650/-', 165_000],
  ['.5', 50],
  ['19.99', 1999],
  ['9999999999.99', limits.amount],
])('%s is %i paise', (typed, paise) => {
  expect(amount.parse(typed)).toBe(paise);
});

test.each([
  ['13,75', 'amount_ambiguous'],
  ['0,500', 'amount_ambiguous'],
  ['0', 'amount_not_positive'],
  ['-5', 'amount_not_positive'],
  ['1.005', 'amount_too_precise'],
  ['10000000000', 'amount_too_big'],
  ['9'.repeat(400), 'amount_too_big'],
  ['1e3', 'amount_invalid'],
  ['1.234,50', 'amount_invalid'],
  ['', 'amount_invalid'],
  [12.5, 'not_text'],
])('%s is refused as %s', (typed, code) => {
  expect(check(amount, typed).problems).toMatchObject([{code}]);
});

test('any amount survives the wire and being shown', () => {
  fc.assert(
    fc.property(anyAmount, paise => {
      expect(money.decode(money.encode(-paise))).toBe(-paise);
      expect(amount.parse(formatRupees(paise))).toBe(paise);
    }),
  );
});

test('rupees are grouped as in India', () => {
  const india = new Intl.NumberFormat('en-IN', {
    style: 'currency',
    currency: 'INR',
    trailingZeroDisplay: 'stripIfInteger',
  });
  fc.assert(fc.property(anyAmount, paise => formatRupees(paise) === india.format(paise / 100)));
  expect(formatRupees(-1_500_000)).toBe('−₹15,000');
});

test('any text is either whole paise or a named problem', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'0159,.- ₹e')}), typed => {
      const {value, problems} = check(amount, typed);
      expect(
        problems
          ? problems[0].code.startsWith('amount_')
          : Number.isSafeInteger(value) && value > 0,
      ).toBe(true);
    }),
    {numRuns: 2000},
  );
});

test('a share is the nearest paisa, and a half goes up', () => {
  expect([shareOf(25, 2, 100), shareOf(24, 2, 100)]).toEqual([1, 0]);
  fc.assert(
    fc.property(anyAmount, fc.nat(10_000), (value, part) => {
      const error = BigInt(shareOf(value, part, 10_000)) * 10_000n - BigInt(value) * BigInt(part);
      return error > -5000n && error <= 5000n;
    }),
  );
});

test('a rate is read from a number or from text', () => {
  expect([1.15, '1.15', '2 %', 0].map(typed => rate.parse(typed))).toEqual([115, 115, 200, 0]);
  expect(check(rate, -1).problems).toMatchObject([{code: 'rate_invalid'}]);
});
