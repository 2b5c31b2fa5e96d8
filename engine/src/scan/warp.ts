import type { Quad } from '@folio/contract/engine/detect';
import type { Size } from '../pages/source';
import { project, projectionOnto, type Projection } from './perspective';
import { EVERY_OTHER_BYTE, WHITE_PIXEL, wordsOf, type Pixels } from './plane';

/** Over so few pixels, perspective bends a row by far less than a pixel. So only the ends of a run are projected. */
const RUN_PX = 16;

/** Undoes the perspective of a quad, with bilinear interpolation. What lies outside the source comes out white. */
export function warp(source: Pixels, quad: Quad, { width, height }: Size): Pixels {
  const projection = projectionOnto(quad);
  const from = wordsOf(source);
  const to = new Int32Array(width * height);
  for (let row = 0; row < height; row++) {
    warpRow(from, source, projection, (row + 0.5) / height, to.subarray(row * width, (row + 1) * width));
  }
  return { width, height, data: new Uint8ClampedArray(to.buffer) };
}

/** Places in the source are counted in 256ths of a pixel, from its first pixel's centre. */
function warpRow(
  from: Int32Array,
  { width, height }: Size,
  projection: Projection,
  v: number,
  row: Int32Array,
): void {
  const [lastX, lastY] = [256 * (width - 1), 256 * (height - 1)];
  let end = project(projection, 0.5 / row.length, v);
  for (let first = 0; first < row.length; first += RUN_PX) {
    const count = Math.min(RUN_PX, row.length - first);
    const start = end;
    end = project(projection, (first + count + 0.5) / row.length, v);
    const stepX = Math.round((256 * (end.x - start.x)) / count) | 0;
    const stepY = Math.round((256 * (end.y - start.y)) / count) | 0;
    let x = Math.round(256 * start.x - 128) | 0;
    let y = Math.round(256 * start.y - 128) | 0;
    for (let column = first; column < first + count; column++, x += stepX, y += stepY) {
      const hasNeighbours = x >= 0 && y >= 0 && x < lastX && y < lastY;
      row[column] = hasNeighbours ? colourAt(from, width, x, y) : colourNearEdge(from, width, x, y);
    }
  }
}

/** `right` and `down` lead from a pixel to the ones that it is mixed with. */
function colourAt(pixels: Int32Array, width: number, x: number, y: number, right = 1, down = width): number {
  const at = (y >> 8) * width + (x >> 8);
  return mix(
    mix(pixels[at] ?? 0, pixels[at + right] ?? 0, x & 255),
    mix(pixels[at + down] ?? 0, pixels[at + down + right] ?? 0, x & 255),
    y & 255,
  );
}

function colourNearEdge(pixels: Int32Array, width: number, x: number, y: number): number {
  const [lastX, lastY] = [256 * (width - 1), 256 * (pixels.length / width - 1)];
  if (x < -128 || y < -128 || x >= lastX + 128 || y >= lastY + 128) return WHITE_PIXEL;
  const [left, top] = [Math.max(0, x), Math.max(0, y)];
  return colourAt(pixels, width, left, top, left < lastX ? 1 : 0, top < lastY ? width : 0);
}

/** Mixes `weight` 256ths of the second pixel into the first. Each multiplication does two channels at once. */
function mix(first: number, second: number, weight: number): number {
  const rest = 256 - weight;
  const even = Math.imul(first & EVERY_OTHER_BYTE, rest) + Math.imul(second & EVERY_OTHER_BYTE, weight);
  const odd =
    Math.imul((first >> 8) & EVERY_OTHER_BYTE, rest) + Math.imul((second >> 8) & EVERY_OTHER_BYTE, weight);
  return ((even >> 8) & EVERY_OTHER_BYTE) | (odd & ~EVERY_OTHER_BYTE);
}
