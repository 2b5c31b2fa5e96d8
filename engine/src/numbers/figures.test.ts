import { findFigures } from './figures';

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
