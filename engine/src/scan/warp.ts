import type { Quad } from '@folio/contract/engine/detect';
import type { Size } from '../pages/source';
import { projectionOnto } from './perspective';
import { WHITE_PIXEL, type Pixels } from './plane';

const EVERY_OTHER_BYTE = 0x00ff00ff;

/** Undoes the perspective of a quad, with bilinear interpolation. What lies outside the source comes out white. */
export function warp(source: Pixels, quad: Quad, { width, height }: Size): Pixels {
  const { a, b, c, d, e, f, g, h } = projectionOnto(quad);
  const { width: sourceWidth, height: sourceHeight } = source;
  const from = new Int32Array(source.data.buffer);
  const to = new Int32Array(width * height).fill(WHITE_PIXEL);

  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const nearness = 1 / (g * u + h * v + 1);
      const x = (a * u + b * v + c) * nearness;
      const y = (d * u + e * v + f) * nearness;
      if (!(x >= 0 && y >= 0 && x < sourceWidth && y < sourceHeight)) continue;

      // In 256ths of a pixel, from the first pixel's centre.
      const fineX = Math.max(0, (256 * x - 128) | 0);
      const fineY = Math.max(0, (256 * y - 128) | 0);
      const above = (fineY >> 8) * sourceWidth + (fineX >> 8);
      const below = fineY >> 8 < sourceHeight - 1 ? above + sourceWidth : above;
      const right = fineX >> 8 < sourceWidth - 1 ? 1 : 0;
      to[row * width + column] = mix(
        mix(from[above] ?? 0, from[above + right] ?? 0, fineX & 255),
        mix(from[below] ?? 0, from[below + right] ?? 0, fineX & 255),
        fineY & 255,
      );
    }
  }
  return { width, height, data: new Uint8ClampedArray(to.buffer) };
}

/** Mixes `weight` 256ths of the second pixel into the first. Each multiplication does two channels at once. */
function mix(first: number, second: number, weight: number): number {
  const rest = 256 - weight;
  const even = Math.imul(first & EVERY_OTHER_BYTE, rest) + Math.imul(second & EVERY_OTHER_BYTE, weight);
  const odd =
    Math.imul((first >> 8) & EVERY_OTHER_BYTE, rest) + Math.imul((second >> 8) & EVERY_OTHER_BYTE, weight);
  return ((even >> 8) & EVERY_OTHER_BYTE) | (odd & ~EVERY_OTHER_BYTE);
}
