import { firstHeading } from './suggested-name';

/** Lines from the top down, each with the width of its letters. */
const page = (...lines: [text: string, size: number][]) =>
  lines.map(([text, size], row) => ({
    words: text.split(' ').map((word) => ({
      text: word,
      box: { x: 0, y: 50 * row, width: word.length * size, height: 2 * size },
    })),
  }));

test('the heading is the largest print, not the sender’s line above it', () => {
  expect(
    firstHeading(page(['Musterweg 1, Musterstadt', 6], ['Rechnung 2027-014', 14], ['Guten Tag,', 8])),
  ).toBe('Rechnung 2027-014');
});

test('of two headings of about one size, the first is taken', () => {
  expect(firstHeading(page(['Mietvertrag', 13], ['Anhang', 14]))).toBe('Mietvertrag');
});

test('a logo that was read as signs is no heading', () => {
  expect(firstHeading(page(['@ //A', 40], ['Angebot', 12]))).toBe('Angebot');
});

test('a long line is cut between words', () => {
  expect(
    firstHeading(page(['Hiermit kündige ich den Vertrag über die Räume, die ich gemietet habe', 8])),
  ).toBe('Hiermit kündige ich den Vertrag über die Räume');
});

test('a page without words has no heading', () => {
  expect(firstHeading([])).toBeUndefined();
});
