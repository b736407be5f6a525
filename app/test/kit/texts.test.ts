import {failureText, i18n} from '../../src/i18n';
import {resources} from '../../src/i18n/resources';

afterEach(() => i18n.changeLanguage('en'));

function slotsOf(node) {
  if (typeof node === 'string') return [...new Set(node.match(/{{.*?}}/g))].sort();
  // Hindi uses the singular for zero too, so it needs the count where English may say "one".
  const comparable = Object.entries(node).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(comparable.map(([key, child]) => [key, slotsOf(child)]));
}

it('has the same texts, with the same slots, in Hindi as in English', () => {
  expect(slotsOf(resources.hi)).toEqual(slotsOf(resources.en));
});

it('translates a refusal by its code and fills in its details', async () => {
  await i18n.changeLanguage('hi');
  const text = failureText({
    status: 429,
    code: 'resend_too_soon',
    message: 'Wait',
    details: {retryAfter: 12},
  });
  expect(text).toContain('12 सेकंड');
});

it("shows the server's words for an unknown refusal, and never a program's own error", () => {
  expect(failureText({status: 422, code: 'shop_shut', message: 'We are shut.'})).toBe(
    'We are shut.',
  );
  expect(failureText(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

it.each([
  ['रेट', /दाम/],
  ['कुल रकम', /टोटल/],
  ['नग', /पीस/],
  ['पार्ट', /प्रोडक्ट/],
  ['पेमेंट', /भुगतान/],
  ['कन्फ़र्म', /पक्का/],
  ['स्थिति', /स्टेटस/],
  ['रोल', /भूमिका/],
  ['फ़ोटो', /तस्वीर/],
  ['नेटवर्क', /सिग्नल/],
  ['GST अलग', /GST (से पहले|के बिना)/],
])('always says %s in Hindi, never %s', (_word, synonym) => {
  expect(JSON.stringify(resources.hi).match(synonym)?.[0]).toBeUndefined();
});
