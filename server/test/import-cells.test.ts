import {formatRupees, limits, toDecimal} from '@brakeline/contract';
import fc from 'fast-check';
import {DateTime} from 'luxon';
import {expect, test} from 'vitest';
import {amountCell, balanceCell, dayCell, phoneCell} from '../src/modules/imports/reading/cells.ts';

fc.configureGlobal({seed: 7, numRuns: 300});

const paise = fc.integer({min: 1, max: limits.amount});
const spelling = fc.constantFrom(
  toDecimal,
  formatRupees,
  sum => String(sum / 100),
  sum => `Rs. ${(sum / 100).toLocaleString('en-US')}/-`,
  sum => (sum / 100).toLocaleString('hi-IN-u-nu-deva'),
);

test('an amount is read exactly, however it is spelt', () => {
  fc.assert(
    fc.property(paise, spelling, (sum, spell) => {
      expect(amountCell.read(spell(sum))).toEqual({value: sum});
      expect(balanceCell.read(`${spell(sum)} Dr`)).toEqual({value: sum});
      expect(balanceCell.read(spell(sum))).toEqual({value: sum});
      expect(balanceCell.read(spell(sum), 'Cr')).toEqual({value: -sum});
      for (const advance of [
        `${spell(sum)} Cr`,
        `-${spell(sum)}`,
        `${toDecimal(sum)}-`,
        `(${spell(sum)})`,
      ])
        expect(balanceCell.read(advance)).toEqual({value: -sum});
    }),
  );
});

test('a decimal comma is never read as another amount', () => {
  fc.assert(
    fc.property(paise, sum => {
      const european = (sum / 100).toLocaleString('de-DE', {minimumFractionDigits: 2});
      expect(amountCell.read(european)).toHaveProperty('code');
      expect(amountCell.read(toDecimal(sum).replace('.', ','))).toHaveProperty('code');
    }),
  );
});

test('a date is read with its day first, and one that cannot be is refused', () => {
  const forms = [
    'dd/MM/yyyy',
    'd-M-yy',
    'd.M.yyyy',
    'd-MMM-yy',
    'd MMMM yyyy',
    'MMM d, yyyy',
    'yyyy-MM-dd HH:mm:ss',
  ];
  fc.assert(
    fc.property(
      fc.integer({min: 36_526, max: 73_000}),
      fc.constantFrom(...forms),
      (serial, form) => {
        const day = DateTime.utc(1899, 12, 30, {locale: 'en-US'}).plus({days: serial});
        expect(dayCell.read(day.toFormat(form))).toEqual({value: day.toISODate()});
        expect(dayCell.read(String(serial))).toEqual({value: day.toISODate()});
        if (day.day > 12) expect(dayCell.read(day.toFormat('M/d/yyyy'))).toHaveProperty('code');
      },
    ),
  );
  for (const text of ['29/02/2027', '5 Foo 2026', '12', 'Nov-26'])
    expect(dayCell.read(text)).toEqual({code: 'day_unreadable'});
});

test('text without digits is no amount, date or phone number', () => {
  const text = fc.string({unit: 'binary', minLength: 1}).filter(typed => !/\p{Nd}/u.test(typed));
  fc.assert(
    fc.property(text, typed => {
      for (const cell of [amountCell, balanceCell, dayCell, phoneCell])
        expect(cell.read(typed)).toHaveProperty('code');
    }),
  );
});
