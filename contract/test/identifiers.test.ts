import fc from 'fast-check';
import {expect, test} from 'vitest';
import {check, phone, taxId} from '../src/index.ts';

fc.configureGlobal({seed: 1042});

test.each([
  ['98765 43210', '+919876543210'],
  ['098765-43210', '+919876543210'],
  ['+91 98765 43210', '+919876543210'],
  ['919876543210', '+919876543210'],
  ['\u202a+91 98765 43210\u202c', '+919876543210'],
  ['9160912345', '+919160912345'],
  ['+977 9812345678', '+9779812345678'],
])('the phone number %s is %s', (typed, number) => {
  expect(phone.parse(typed)).toBe(number);
});

test.each(['98765 4321', '98765 432100', '+9160912345', '1234567890', 'call me'])(
  '%s is no mobile number',
  typed => {
    expect(check(phone, typed).problems).toMatchObject([{code: 'phone_invalid'}]);
  },
);

test('every spelling of a mobile number gives the same one', () => {
  const digits = fc.integer({min: 6e9, max: 1e10 - 1}).map(String);
  const prefix = fc.constantFrom('', '0', '91', '+91', '0091', '(+91) ');
  fc.assert(
    fc.property(
      digits,
      prefix,
      fc.constantFrom('', ' ', '-'),
      fc.nat(10),
      (number, start, gap, at) => {
        expect(phone.parse(start + number.slice(0, at) + gap + number.slice(at))).toBe(
          `+91${number}`,
        );
      },
    ),
  );
});

test('a tax ID is judged by its check character, whatever its case and spaces', () => {
  expect(taxId.parse(' 27 aapfu0939f 1zv')).toBe('27AAPFU0939F1ZV');
  expect(check(taxId, '27AAPFU0939F1ZO').problems).toMatchObject([{code: 'tax_id_invalid'}]);
});

test('any one wrong character of a tax ID is caught', () => {
  fc.assert(
    fc.property(fc.nat(14), fc.integer({min: 1, max: 35}), (at, shift) => {
      const characters = [...'27AAPFU0939F1ZV'];
      characters[at] = ((parseInt(characters[at], 36) + shift) % 36).toString(36);
      expect(taxId.safeParse(characters.join('')).success).toBe(false);
    }),
  );
});
