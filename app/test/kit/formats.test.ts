import fc from 'fast-check';
import {i18n} from '../../src/i18n';
import {dateRanges} from '../../src/utils/date-ranges';
import {formatDay, formatInstant, formatMonth} from '../../src/utils/dates';
import {initialsOf} from '../../src/utils/initials';
import {formatCompactRupees, formatCount} from '../../src/utils/numbers';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7)}));
afterEach(() => i18n.changeLanguage('en'));

it('names the year only when it is another', () => {
  expect(formatDay('2027-01-05')).toBe('5 Jan');
  expect(formatDay('2026-12-28')).toBe('28 Dec 2026');
  expect(formatInstant(new Date(2027, 0, 4, 16, 5).toISOString())).toBe('4 Jan, 16:05');
});

it('writes Hindi months with Latin digits', async () => {
  await i18n.changeLanguage('hi');
  expect(formatDay('2026-03-15')).toBe('15 मार्च 2026');
  expect(formatMonth('2027-01-01')).toBe('जनवरी');
});

it('turns the financial year on 1 April', () => {
  jest.setSystemTime(new Date(2027, 2, 31));
  expect(dateRanges.financialYear()).toEqual({from: '2026-04-01', to: '2027-03-31'});
  expect(dateRanges.lastMonth()).toEqual({from: '2027-02-01', to: '2027-02-28'});
  jest.setSystemTime(new Date(2027, 3, 1));
  expect(dateRanges.financialYear()).toEqual({from: '2027-04-01', to: '2028-03-31'});
});

it('groups counts in lakhs', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      count => formatCount(count) === count.toLocaleString('en-IN').replace('-', '−'),
    ),
    {seed: 1},
  );
  expect(i18n.t('common.form.chosen', {count: 123456})).toBe('1,23,456 chosen');
});

it.each([
  [0, '₹0', '₹0'],
  [29_310_40, '₹29,310', '₹29.3K'],
  [99_999_99, '₹1L', '₹1L'],
  [18_40_000_00, '₹18.4L', '₹18.4L'],
  [99_96_000_00, '₹1Cr', '₹1Cr'],
  [-2_10_000_00, '−₹2.1L', '−₹2.1L'],
])('shortens %d paise to %s, or %s', (paise, short, shorter) => {
  expect(formatCompactRupees(paise)).toBe(short);
  expect(formatCompactRupees(paise, {tight: true})).toBe(shorter);
});

it.each([
  [' sai  auto spares', 'SA'],
  ['Shah & Sons', 'SS'],
  ['Imran', 'I'],
  ['श्री मोटर्स', 'श्रीमो'],
])('takes the initials of "%s"', (name, initials) => expect(initialsOf(name)).toBe(initials));
