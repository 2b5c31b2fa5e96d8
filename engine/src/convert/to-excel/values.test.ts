import fc from 'fast-check';
import { columnReader, conventionOf } from './values';

/** Reads `text` in a column of its own, in a document whose other cells are `others`. */
const read = (text: string, ...others: string[]) =>
  columnReader([text], conventionOf([text, ...others], []))(text).value;

test.each([
  ['1.234,50', 1234.5],
  ['1,234.50', 1234.5],
  ['1 234,50 €', 1234.5],
  ['CHF 1’234.50', 1234.5],
  ['12,- €', 12],
  ['−0,5', -0.5],
  ['1.234,50-', -1234.5],
  ['($1,200.00)', -1200],
  ['7,7 %', 0.077],
  ['42', 42],
  ['07.01.2027', 46394],
  ['2027-01-07', 46394],
  ['7. Januar 2027', 46394],
  ['Jan 7, 2027', 46394],
])('%s is %d', (text, value) => {
  expect(read(text)).toBe(value);
});

test.each([
  ['an IBAN', 'DE89 3704 0044 0532 0130 00'],
  ['a postcode with a leading zero', '01067'],
  ['a formula', '=1+2'],
  ['a phone number', '+49221123456'],
  ['a card number', '4111111111111111'],
  ['a note mark', '(1)'],
  ['a section number', '1.2.10'],
  ['a day that does not exist', '31.02.2027'],
  ['a number that either convention could have written', '1.234'],
  ['a date that could start with its day or its month', '03/04/2027'],
])('%s stays text', (_, text) => {
  expect(read(text)).toBe(text);
});

test('the other numbers in the document decide what 1.234 is', () => {
  expect([read('1.234', '19,99'), read('1.234', '19.99')]).toEqual([1234, 1.234]);
});

test('1.234 stays text in a document that writes amounts both ways', () => {
  expect(read('1.234', '1.000,50', '1,000.50')).toBe('1.234');
});

test('item 1.10 stays text in a quotation with decimal commas', () => {
  expect(read('1.10', '1.250,00 €')).toBe('1.10');
});

test('the other dates in the document decide what 01/07/2027 is', () => {
  expect([read('01/07/2027', '01/13/2027'), read('07/01/2027', '13/01/2027')]).toEqual([46394, 46394]);
});

test('any amount comes back as it was written in any of four countries', () => {
  fc.assert(
    fc.property(fc.integer(), fc.constantFrom('de-DE', 'en-US', 'de-CH', 'fr-FR'), (cents, locale) => {
      expect(read((cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 }))).toBe(cents / 100);
    }),
    { seed: 7 },
  );
});
