// Loops over a whole page call a function for each row, because engines optimise one that is called often best.
import type { Point } from '@folio/contract/engine/point';
import type { Size } from '../pages/source';

/** Red, green, blue and alpha, row by row, as in `ImageData`. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** Each pixel as one integer, with red in its lowest byte. A loop over these is several times quicker. */
export function wordsOf({ data }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, data.length / 4);
}

export const WHITE_PIXEL = -1;

/** Leaves a pixel's red and blue, with room above each to calculate in. */
export const EVERY_OTHER_BYTE = 0x00ff00ff;

export const redOf = (pixel: number): number => pixel & 255;
export const greenOf = (pixel: number): number => (pixel >> 8) & 255;
export const blueOf = (pixel: number): number => (pixel >> 16) & 255;

export function opaquePixel(red: number, green: number, blue: number): number {
  return red | (green << 8) | (blue << 16) | (255 << 24);
}

/** From 0 to 255. */
export function brightnessOf(pixel = WHITE_PIXEL): number {
  return (77 * redOf(pixel) + 150 * greenOf(pixel) + 29 * blueOf(pixel)) >> 8;
}

/** One number for each pixel, row by row. */
export interface Plane extends Size {
  values: Float32Array;
}

export type ColorPlanes = [Plane, Plane, Plane];

export function emptyPlane({ width, height }: Size): Plane {
  return { width, height, values: new Float32Array(width * height) };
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

/** The mean red, green and blue of each square of `cell` by `cell` pixels. `cell` is at most 256. */
export function shrinkColors(picture: Pixels, cell: number): ColorPlanes {
  const { width, height } = picture;
  const pixels = wordsOf(picture);
  const size = { width: Math.floor(width / cell), height: Math.floor(height / cell) };
  const [reds, greens, blues] = [emptyPlane(size), emptyPlane(size), emptyPlane(size)];

  function shrinkRow(row: number): void {
    for (let column = 0; column < size.width; column++) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let y = row * cell; y < (row + 1) * cell; y++) {
        const start = y * width + column * cell;
        let redAndBlue = 0;
        for (let at = start; at < start + cell; at++) {
          redAndBlue += (pixels[at] ?? 0) & EVERY_OTHER_BYTE;
          green += greenOf(pixels[at] ?? 0);
        }
        red += redAndBlue & 0xffff;
        blue += redAndBlue >>> 16;
      }
      const index = row * size.width + column;
      reds.values[index] = red / (cell * cell);
      greens.values[index] = green / (cell * cell);
      blues.values[index] = blue / (cell * cell);
    }
  }

  for (let row = 0; row < size.height; row++) shrinkRow(row);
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
