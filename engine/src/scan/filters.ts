import type { ScanFilter } from '@folio/contract/engine/scan';
import { findInk } from './ink';
import { barePaperOf } from './paper';
import {
  blueOf,
  brightnessOf,
  greenOf,
  opaquePixel,
  quantileOf,
  redOf,
  shrinkColors,
  wordsOf,
  type Pixels,
  type Plane,
} from './plane';

/** Maps a pixel's share of the bare paper's brightness, in 255ths, to its new value. */
type Curve = Uint8ClampedArray;

function curve({ black, white, gamma }: Record<'black' | 'white' | 'gamma', number>): Curve {
  return new Uint8ClampedArray(256).map(
    (_, value) => 255 * Math.max(0, (value / 255 - black) / (white - black)) ** gamma,
  );
}

/** Takes away the paper's grain and what shows through from its back. */
const CRISP = curve({ black: 0.1, white: 0.89, gamma: 1.25 });

/** Keeps pale tints, and the shades of photos. */
const GENTLE = curve({ black: 0.04, white: 0.96, gamma: 1.05 });

/** Gains are whole numbers, with this many bits behind the point. */
const GAIN_BITS = 16;
const ROWS_PER_GAIN = 4;
const WELL_LIT = 240;

/** Keeps a nearly black photo from turning into noise. */
const DARKEST_PAPER = 40;

/** Changes a straightened page's pixels in place. */
export function applyFilter(page: Pixels, filter: ScanFilter): void {
  if (filter === 'original') return;
  evenOutLight(page, filter === 'colour' || filter === 'grey' ? GENTLE : CRISP);
  if (filter === 'grey') paintGrey(page, brightnessOf);
  if (filter === 'blackAndWhite') {
    const ink = findInk(page);
    paintGrey(page, (_, index) => (ink[index] ? 0 : 255));
  }
}

/** Makes up for dim light alone, and leaves every tint and pattern as it is. */
export function brighten(picture: Pixels): void {
  const brightest = Math.max(...shrinkColors(picture, 8).map((plane) => quantileOf(plane, 0.98)));
  const gain = Math.max(1, WELL_LIT / Math.max(DARKEST_PAPER, brightest));
  const { data } = picture;
  for (let at = 0; at < data.length; at++) data[at] = gain * (data[at] ?? 0);
}

function paintGrey(page: Pixels, greyOf: (pixel: number, index: number) => number): void {
  const pixels = wordsOf(page);
  for (let index = 0; index < pixels.length; index++) {
    const grey = greyOf(pixels[index] ?? 0, index);
    pixels[index] = opaquePixel(grey, grey, grey);
  }
}

/** Divides each pixel by the bare paper's colour there, which removes shadows and the light's tint. */
function evenOutLight(page: Pixels, tones: Curve): void {
  const { width, height } = page;
  const pixels = wordsOf(page);
  const { cellPx, colors } = barePaperOf(page);
  const gains = new Int32Array(3 * width);
  for (let y = 0; y < height; y++) {
    // The light changes too slowly to be worth working out for every row.
    if (y % ROWS_PER_GAIN === 0)
      colors.forEach((paper, channel) => fillGains(gains, channel, paper, y, cellPx));
    amplify(pixels.subarray(y * width, (y + 1) * width), gains, tones);
  }
}

function amplify(row: Int32Array, gains: Int32Array, tones: Curve): void {
  const toned = (value: number, gain = 0): number => tones[Math.min(255, (value * gain) >> GAIN_BITS)] ?? 0;
  for (let x = 0; x < row.length; x++) {
    const pixel = row[x] ?? 0;
    row[x] = opaquePixel(
      toned(redOf(pixel), gains[3 * x]),
      toned(greenOf(pixel), gains[3 * x + 1]),
      toned(blueOf(pixel), gains[3 * x + 2]),
    );
  }
}

/** Sets, for one channel of a row of pixels, the factors that would make the bare paper white. */
function fillGains(
  gains: Int32Array,
  channel: number,
  { width, height, values }: Plane,
  y: number,
  cellPx: number,
): void {
  const row = Math.max(0, Math.min(height - 1, (y + ROWS_PER_GAIN / 2) / cellPx - 0.5));
  const [above, below, downward] = [Math.floor(row) * width, Math.ceil(row) * width, row % 1];
  const gainOf = (cell: number): number => {
    const paper = between(values[above + cell] ?? 0, values[below + cell] ?? 0, downward);
    return (255 << GAIN_BITS) / Math.max(DARKEST_PAPER, paper);
  };
  // Each stretch ends at the middle of a cell, and the last one at the row's end.
  let left = gainOf(0);
  for (let cell = 0, x = 0; cell <= width; cell++) {
    const right = gainOf(Math.min(cell, width - 1));
    const end = cell < width ? (cell + 0.5) * cellPx - 0.5 : gains.length / 3;
    const slope = (right - left) / cellPx;
    for (; x < end; x++) gains[3 * x + channel] = right - slope * (end - x);
    left = right;
  }
}

function between(from: number, to: number, share: number): number {
  return from + share * (to - from);
}
