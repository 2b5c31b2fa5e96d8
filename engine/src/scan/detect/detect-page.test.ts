import { photoPixels, trueCorners } from '@folio/test/fixtures/photos';
import { overlap } from '@folio/test/fixtures/overlap';
import { KINDS_WITH_EDGES, scene } from '@folio/test/fixtures/scenes';
import { detectPage } from './detect-page';

function cornersIn(photo: ReturnType<typeof scene>) {
  return detectPage(photoPixels(photo))?.map(({ x, y }) => [x * photo.width, y * photo.height]) ?? [];
}

test.each(KINDS_WITH_EDGES.map((kind, seed) => ({ kind, seed })))('it finds $kind', ({ kind, seed }) => {
  const photo = scene(kind, seed);

  expect(overlap(cornersIn(photo), trueCorners(photo), photo)).toBeGreaterThan(0.98);
});

test('the corners go clockwise from the top left, each within two pixels', () => {
  const photo = scene('white paper on a pale desk', 1);

  const errors = cornersIn(photo)
    .flat()
    .map((value, index) => Math.abs(value - trueCorners(photo).flat()[index]));

  expect(errors.filter((error) => error < 2)).toHaveLength(8);
});

test('a picture on a page that covers the frame is not taken for the page', () => {
  expect(cornersIn(scene('a page that covers the frame', 0))).toEqual([]);
});

test('a shadow’s edge does not cut a page that covers the frame', () => {
  expect(cornersIn(scene('a page that covers the frame', 1))).toEqual([]);
});

test('a notebook and a phone on a desk are no page', () => {
  expect(cornersIn(scene('no page', 2))).toEqual([]);
});

test('a picture of one row of pixels has no page', () => {
  expect(detectPage({ width: 960, height: 1, data: new Uint8ClampedArray(4 * 960) })).toBeNull();
});
