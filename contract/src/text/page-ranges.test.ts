import fc from 'fast-check';
import { parsePageRanges } from './page-ranges';

const pairs = (text: string, pageCount = 9) =>
  parsePageRanges(text, pageCount).map(({ first, last }) => `${first} to ${last}`);

test.each([
  '1-3,5',
  '1 – 3; 5',
  ' 1—3 5, ',
  '1 bis 3 und 5',
  '1 to 3 and 5',
  '1..3\n5',
  '1.-3., 5.',
  '１－３，５',
])('%j is pages 1 to 3, and page 5', (text) => {
  expect(pairs(text)).toEqual(['1 to 3', '5 to 5']);
});

test('an open range runs to the end of the document that it leaves out', () => {
  expect(pairs('-2, 4-')).toEqual(['1 to 2', '4 to 9']);
});

test.each([
  ['1, x', 'rangeUnreadable', 'x'],
  ['1.5', 'rangeUnreadable', '1.5'],
  ['1-2-3', 'rangeUnreadable', '1-2-3'],
  ['-', 'rangeUnreadable', '-'],
  ['0', 'rangeOutside', '0'],
  ['2, 8-12', 'rangeOutside', '8-12'],
  ['10-', 'rangeOutside', '10-'],
  ['5-3', 'rangeBackwards', '5-3'],
])('%j fails with %s and names %j', (text, code, range) => {
  expect(() => pairs(text)).toThrow(
    expect.objectContaining({ code, details: expect.objectContaining({ range }) }),
  );
});

test('any ranges are read back as they were written', () => {
  const page = fc.integer({ min: 1, max: 500 });
  const range = fc.tuple(page, page).map((ends) => ({ first: Math.min(...ends), last: Math.max(...ends) }));
  const property = fc.property(
    fc.array(range, { minLength: 1 }),
    fc.constantFrom(',', '; ', ' '),
    (ranges, separator) => {
      const text = ranges.map(({ first, last }) => `${first}-${last}`).join(separator);
      expect(parsePageRanges(text, 500)).toEqual(ranges);
    },
  );
  fc.assert(property, { seed: 5 });
});
