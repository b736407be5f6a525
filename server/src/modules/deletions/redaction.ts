import type {UserRow} from '../users/users.queries.ts';

const STRUCK_OUT = '…';
const LETTER = '[\\p{L}\\p{M}]';
const LETTER_OR_DIGIT = '[\\p{L}\\p{M}\\p{N}]';
const GAP = '[^\\p{L}\\p{M}\\p{N}]*';
/** A shorter part of a name, such as an initial, tells nothing and is found everywhere. */
const SHORTEST_NAME_PART = 3;

const wordsOf = (text: string | null): string[] =>
  text?.match(new RegExp(`${LETTER_OR_DIGIT}+`, 'gu')) ?? [];

const phrasePattern = (words: string[]) => `(?<!${LETTER})${words.join(GAP)}(?!${LETTER})`;

const phonePattern = (phone: string) =>
  phone.replace(/\D/g, '').slice(-10).split('').join('[\\s().-]*');

/** Strikes a person's details out of a text, whatever their case, spacing and punctuation. */
export function redactorFor({
  name,
  phone,
  email,
  address,
}: Pick<UserRow, 'name' | 'phone' | 'email' | 'address'>) {
  const nameParts = wordsOf(name).filter(part => part.length >= SHORTEST_NAME_PART);
  const patterns = [email, address, name, ...nameParts]
    .map(wordsOf)
    .filter(words => words.length > 0)
    .map(phrasePattern)
    .concat(phone ? phonePattern(phone) : []);
  const details = patterns.map(pattern => new RegExp(pattern, 'giu'));
  return (text: string) => details.reduce((rest, detail) => rest.replace(detail, STRUCK_OUT), text);
}
