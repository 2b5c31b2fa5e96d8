import { findFigures, haveSameFigures, keepsMonths } from './numbers';

test.each([
  ['Pay €224.72 by 05.03.2027.', ['€', '224.72', '05.03.2027']],
  ['To DE89 3704 0044 0532 0130 00 only', ['DE89 3704 0044 0532 0130 00']],
  ['Invoice INV-2027/014, § 4, ≤ 5%', ['INV-2027/014', '§', '4', '≤', '5', '%']],
  [
    'See https://example.com/a?b=1, or ask a.b@example.com.',
    ['https://example.com/a?b=1', 'a.b@example.com'],
  ],
  ['A 30-day term from 2027-03-05 at -4.5', ['30', '2027-03-05', '-4.5']],
  ['Pages 10-12', ['10', '12']],
])('finds the figures in "%s"', (text, figures) => {
  expect(findFigures(text).map((figure) => figure.text)).toEqual(figures);
});

test('figures may change their order', () => {
  expect(haveSameFigures('€5 within 30 days', 'innerhalb von 30 Tagen 5 €')).toBe(true);
});

test.each([
  ['€224.72', '24,72 €'],
  ['12,345.67', '12.345.67'],
  ['§ 4', '4'],
  ['-5', '5'],
  ['1:01 p.m.', '1:01 Uhr'],
  ['5 and 5', '5'],
  ['$5', '€5'],
])('"%s" and "%s" differ', (one, other) => {
  expect(haveSameFigures(one, other)).toBe(false);
});

test.each([
  ['Due on March 5', 'Fällig am 5. März', true],
  ['Due on 5 June', 'Fällig am 5. Juli', false],
  ['Clause 4 may apply', 'Ziffer 4 kann gelten', true],
])('whether "%s" keeps its month in "%s"', (english, german, isKept) => {
  expect(keepsMonths({ text: english, language: 'en' }, { text: german, language: 'de' })).toBe(isKept);
});
