import type { ScanFilter } from '@folio/contract/engine/scan';
import { fillBox, photoPixels, type Scene } from '@folio/test/fixtures/photos';
import { FULL_PAGE } from '@folio/test/fixtures/scenes';
import { isBlurred } from './blur';
import { applyFilter } from './filters';
import { liftBlackPrint } from './ink';

const PIXELS_PER_MM = 4;
const STRAIGHT: Scene = {
  width: 210 * PIXELS_PER_MM,
  height: 297 * PIXELS_PER_MM,
  fill: 1,
  turnDegrees: 0,
  tiltDegrees: 0,
  desk: 'dark',
};

/** Bars across the page, by their top and height in millimetres. The shadow covers those from 200 on. */
const MARKS = {
  litPaper: ['#f4f4f6', 20, 1],
  tintedBox: ['#c4c4c6', 40, 40],
  picture: ['#505050', 100, 40],
  shadedPaper: ['#f4f4f6', 220, 1],
  blackInk: ['#202020', 235, 1],
  blueInk: ['#2440b0', 250, 1],
  pencil: ['#c8c8c8', 265, 1],
} as const;

const marked = photoPixels({
  ...STRAIGHT,
  shadow: 'hard',
  sheet: {
    ...FULL_PAGE,
    print: (pen) =>
      Object.values(MARKS).forEach(([color, top, height]) => fillBox(pen, color, [60, top, 90, height])),
  },
});

function filtered(filter: ScanFilter) {
  const page = { width: marked.width, height: marked.height, data: new Uint8ClampedArray(marked.data) };
  const pixelOf = (mark: keyof typeof MARKS) =>
    (MARKS[mark][1] + MARKS[mark][2] / 2) * PIXELS_PER_MM * page.width + page.width / 2;
  const colourOf = (mark: keyof typeof MARKS) => [
    ...page.data.subarray(4 * pixelOf(mark), 4 * pixelOf(mark) + 3),
  ];
  applyFilter(page, filter);
  return { page, pixelOf, colourOf };
}

test('Auto makes the paper white, in the light and in the shadow', () => {
  const { colourOf } = filtered('auto');

  expect([...colourOf('litPaper'), ...colourOf('shadedPaper')]).toEqual(Array(6).fill(255));
});

test('Auto keeps blue ink blue', () => {
  const [red, green, blue] = filtered('auto').colourOf('blueInk');

  expect(blue).toBeGreaterThan(2 * Math.max(red, green));
});

test.each(['tintedBox', 'pencil'] as const)('Auto does not bleach a %s away', (mark) => {
  expect(Math.max(...filtered('auto').colourOf(mark))).toBeLessThan(240);
});

test('Grey leaves no colour', () => {
  expect(new Set(filtered('grey').colourOf('blueInk')).size).toBe(1);
});

test('Black and white leaves only those two', () => {
  expect(new Set(filtered('blackAndWhite').page.data)).toEqual(new Set([0, 255]));
});

test('Original changes nothing', () => {
  expect(Buffer.from(filtered('original').page.data).equals(Buffer.from(marked.data))).toBe(true);
});

test('only black print is stored as pure black', () => {
  const { page, pixelOf } = filtered('auto');

  const ink = liftBlackPrint(page);

  expect([ink[pixelOf('blackInk')], ink[pixelOf('blueInk')], ink[pixelOf('picture')]]).toEqual([1, 0, 0]);
});

test.each([
  { page: 'sharp print', changes: {}, verdict: false },
  { page: 'print that is out of focus', changes: { blurPx: 2 }, verdict: true },
  { page: 'nothing on it', changes: { sheet: { ...FULL_PAGE, print() {} } }, verdict: false },
])('a page with $page is blurred: $verdict', ({ changes, verdict }) => {
  expect(isBlurred(photoPixels({ ...STRAIGHT, sheet: FULL_PAGE, ...changes }))).toBe(verdict);
});
