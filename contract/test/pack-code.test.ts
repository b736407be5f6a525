import fc from 'fast-check';
import {expect, test} from 'vitest';
import {formatPackCode, PACK_CODE_RANDOM_BYTES, packCodeFrom, readPackCode} from '../src/index.ts';

fc.configureGlobal({seed: 16, numRuns: 100});

const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];
const PLACES = [...Array(16).keys()];
const codes = fc
  .uint8Array({minLength: PACK_CODE_RANDOM_BYTES, maxLength: PACK_CODE_RANDOM_BYTES})
  .map(packCodeFrom);

const withCharacter = (code, place, character) =>
  code.slice(0, place) + character + code.slice(place + 1);
const accepted = texts => [...new Set(texts.filter(readPackCode))];

test('a code is sixteen Crockford characters, printed in fours', () => {
  fc.assert(
    fc.property(codes, code => {
      expect(formatPackCode(code)).toMatch(/^([0-9A-HJKMNP-TV-Z]{4}(-|$)){4}$/);
      expect(readPackCode(formatPackCode(code))).toBe(code);
    }),
  );
});

test('case, spaces, dashes, O for 0 and I or L for 1 do not matter', () => {
  const lookAlikes = {0: '0Oo', 1: '1IiLl'};
  const gap = fc.constantFrom('', '', ' ', '-', '\u2013', '\u00a0', '\n');
  const typed = character =>
    fc.tuple(
      gap,
      fc.constantFrom(...(lookAlikes[character] ?? character + character.toLowerCase())),
    );
  const typings = codes.chain(code => fc.tuple(fc.constant(code), ...[...code].map(typed)));
  fc.assert(
    fc.property(typings, ([code, ...characters]) => {
      expect(readPackCode(characters.flat().join(''))).toBe(code);
    }),
  );
});

test('any one wrong character, and any two swapped, fail the check', () => {
  fc.assert(
    fc.property(codes, code => {
      const wrong = PLACES.flatMap(at => ALPHABET.map(other => withCharacter(code, at, other)));
      const swapped = PLACES.flatMap(a =>
        PLACES.map(b => withCharacter(withCharacter(code, a, code[b]), b, code[a])),
      );
      expect(accepted([...wrong, ...swapped])).toEqual([code]);
    }),
  );
});

test('a character too few or too many is no code', () => {
  fc.assert(
    fc.property(codes, fc.nat(15), fc.constantFrom(...ALPHABET), (code, at, extra) => {
      const texts = [withCharacter(code, at, ''), withCharacter(code, at, code[at] + extra)];
      expect(accepted(texts)).toEqual([]);
    }),
  );
});
