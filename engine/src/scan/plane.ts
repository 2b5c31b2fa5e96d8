import type { Point } from '@folio/contract/engine/point';
import type { Size } from '../pages/source';

/** Red, green, blue and alpha, row by row, as in `ImageData`. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** A pixel's four bytes read as one 32-bit integer. */
export const WHITE_PIXEL = -1;

/** One number for each pixel, row by row. */
export interface Plane extends Size {
  values: Float32Array;
}

export type ColorPlanes = [Plane, Plane, Plane];

export function emptyPlane({ width, height }: Size): Plane {
  return { width, height, values: new Float32Array(width * height) };
}

/** From 0 to 255. Pixels are counted row by row. */
export function brightnessAt({ data }: Pixels, pixel: number): number {
  return (
    (77 * (data[4 * pixel] ?? 0) + 150 * (data[4 * pixel + 1] ?? 0) + 29 * (data[4 * pixel + 2] ?? 0)) >> 8
  );
}

export function isWithin({ width, height }: Size, { x, y }: Point): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

/** The value of the pixel that holds the point, or of the nearest one. */
export function valueAt({ width, height, values }: Plane, { x, y }: Point): number {
  const column = Math.max(0, Math.min(width - 1, Math.floor(x)));
  const row = Math.max(0, Math.min(height - 1, Math.floor(y)));
  return values[row * width + column] ?? 0;
}

const SAMPLE_SIZE = 1000;

/** A prime, so that a sample falls into no pattern of rows and columns. */
const SAMPLE_STEP = 7919;

/** The value that this share of a plane's values lies below, going by a sample. */
export function quantileOf({ values }: Pick<Plane, 'values'>, share: number): number {
  const sample = new Float32Array(SAMPLE_SIZE).map(
    (_, index) => values[(index * SAMPLE_STEP) % values.length] ?? 0,
  );
  return sample.sort()[Math.floor(share * (SAMPLE_SIZE - 1))] ?? 0;
}

/** The mean red, green and blue of each square of `cell` by `cell` pixels. */
export function shrinkColors({ width, height, data }: Pixels, cell: number): ColorPlanes {
  const size = { width: Math.floor(width / cell), height: Math.floor(height / cell) };
  const [reds, greens, blues] = [emptyPlane(size), emptyPlane(size), emptyPlane(size)];
  for (let row = 0, index = 0; row < size.height; row++) {
    for (let column = 0; column < size.width; column++, index++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let y = row * cell; y < (row + 1) * cell; y++) {
        const start = 4 * (y * width + column * cell);
        for (let at = start; at < start + 4 * cell; at += 4) {
          red += data[at] ?? 0;
          green += data[at + 1] ?? 0;
          blue += data[at + 2] ?? 0;
        }
      }
      reds.values[index] = red / (cell * cell);
      greens.values[index] = green / (cell * cell);
      blues.values[index] = blue / (cell * cell);
    }
  }
  return [reds, greens, blues];
}

/** Paints over dark marks up to `2 * radius` wide and leaves other edges in place: a morphological closing. */
export function withoutMarks(plane: Plane, radius: number): Plane {
  return darkestWithin(sweep(sweep(plane, radius, 1), radius, 1), radius);
}

export function darkestWithin(plane: Plane, radius: number): Plane {
  return sweep(sweep(plane, radius, -1), radius, -1);
}

/**
 * The greatest value within `radius` in each row, or with a `sign` of -1 the least. The result is transposed,
 * so that a second sweep does the columns and turns it back.
 */
function sweep({ width, height, values }: Plane, radius: number, sign: 1 | -1): Plane {
  const result = emptyPlane({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const last = y * width + Math.min(width - 1, x + radius);
      let best = -Infinity;
      for (let at = y * width + Math.max(0, x - radius); at <= last; at++) {
        const value = sign * (values[at] ?? 0);
        if (value > best) best = value;
      }
      result.values[x * height + y] = sign * best;
    }
  }
  return result;
}

/** The mean of the square that reaches `radius` around each value. */
export function blurred(plane: Plane, radius: number): Plane {
  return blurRows(blurRows(plane, radius), radius);
}

/** Transposes, as `sweep` does. */
function blurRows({ width, height, values }: Plane, radius: number): Plane {
  const result = emptyPlane({ width: height, height: width });
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const first = y * width + Math.max(0, x - radius);
      const last = y * width + Math.min(width - 1, x + radius);
      let sum = 0;
      for (let at = first; at <= last; at++) sum += values[at] ?? 0;
      result.values[x * height + y] = sum / (last - first + 1);
    }
  }
  return result;
}
