import { WHOLE_PHOTO, type Quad } from '@folio/contract/engine/detect';
import { RECEIPT, trueCorners } from '@folio/test/fixtures/photos';
import fc from 'fast-check';
import { A4 } from '../pages/paper';
import { paperSizeFor } from './page-size';
import { trueAspectOf } from './perspective';
import { cornersIn } from './straighten';
import { warp } from './warp';

const quad = (corners: number[][]) => corners.map(([x, y]) => ({ x, y })) as Quad;
const greyRow = (...greys: number[]) => ({
  width: greys.length,
  height: 1,
  data: new Uint8ClampedArray(greys.flatMap((grey) => [grey, grey, grey, 255])),
});

test('a sheet’s proportions come out true however the camera is held', () => {
  const photo = { width: 3000, height: 4000 };
  const pose = fc.record({
    tiltDegrees: fc.integer({ min: 0, max: 35 }),
    turnDegrees: fc.integer({ min: -40, max: 40 }),
  });

  fc.assert(
    fc.property(pose, (held) => {
      const aspect = trueAspectOf(quad(trueCorners({ ...photo, ...held, sheet: RECEIPT })), photo);
      expect(Math.abs(aspect / (80 / 220) - 1)).toBeLessThan(0.02);
    }),
    { seed: 1 },
  );
});

test.each([
  { page: 'near A4', aspect: 0.72, size: A4 },
  { page: 'near Letter on its side', aspect: 1.28, size: { width: 792, height: 612 } },
  { page: 'of a receipt', aspect: 0.25, size: { width: A4.height / 4, height: A4.height } },
])('a page with proportions $page gets that size', ({ aspect, size }) => {
  expect(paperSizeFor(aspect, 0.05)).toEqual(size);
});

test('a quarter turn clockwise brings the bottom left corner to the top left', () => {
  expect(cornersIn({ width: 30, height: 40 }, WHOLE_PHOTO, 90)[0]).toEqual({ x: 0, y: 40 });
});

test('stretching a picture blends its pixels', () => {
  const whole = quad([
    [0, 0],
    [2, 0],
    [2, 1],
    [0, 1],
  ]);

  expect(warp(greyRow(0, 200), whole, { width: 4, height: 1 })).toEqual(greyRow(0, 50, 150, 200));
});

test('the part of a page that lies outside the photo is white', () => {
  const wider = quad([
    [0, 0],
    [3, 0],
    [3, 1],
    [0, 1],
  ]);

  expect(warp(greyRow(10, 20), wider, { width: 3, height: 1 })).toEqual(greyRow(10, 20, 255));
});
