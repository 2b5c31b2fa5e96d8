import type { ScanFilter } from '@folio/contract/engine/scan';
import { findInk } from './ink';
import { barePaperOf } from './paper';
import { brightnessAt, quantileOf, shrinkColors, type Pixels, type Plane } from './plane';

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

const ROWS_PER_GAIN = 4;
const WELL_LIT = 240;

/** Keeps a nearly black photo from turning into noise. */
const DARKEST_PAPER = 40;

/** Changes a straightened page's pixels in place. */
export function applyFilter(page: Pixels, filter: ScanFilter): void {
  if (filter === 'original') return;
  evenOutLight(page, filter === 'colour' || filter === 'grey' ? GENTLE : CRISP);
  if (filter === 'grey') paintGrey(page, (pixel) => brightnessAt(page, pixel));
  if (filter === 'blackAndWhite') {
    const ink = findInk(page);
    paintGrey(page, (pixel) => (ink[pixel] ? 0 : 255));
  }
}

/** Makes up for dim light alone, and leaves every tint and pattern as it is. */
export function brighten(picture: Pixels): void {
  const brightest = Math.max(...shrinkColors(picture, 8).map((plane) => quantileOf(plane, 0.98)));
  const gain = Math.max(1, WELL_LIT / Math.max(DARKEST_PAPER, brightest));
  const { data } = picture;
  for (let at = 0; at < data.length; at++) data[at] = gain * (data[at] ?? 0);
}

function paintGrey({ data }: Pixels, greyAt: (pixel: number) => number): void {
  for (let at = 0; at < data.length; at += 4) data[at] = data[at + 1] = data[at + 2] = greyAt(at / 4);
}

/** Divides each pixel by the bare paper's colour there, which removes shadows and the light's tint. */
function evenOutLight(page: Pixels, tones: Curve): void {
  const { width, height, data } = page;
  const { cellPx, colors } = barePaperOf(page);
  const gains = new Float32Array(4 * width);
  for (let y = 0; y < height; y++) {
    // The light changes too slowly to be worth working out for every row.
    if (y % ROWS_PER_GAIN === 0)
      colors.forEach((paper, channel) => fillGains(gains, channel, paper, y, cellPx));
    for (let at = 4 * y * width, x = 0; x < gains.length; at += 4, x += 4) {
      data[at] = tones[Math.min(255, ((data[at] ?? 0) * (gains[x] ?? 0)) | 0)] ?? 0;
      data[at + 1] = tones[Math.min(255, ((data[at + 1] ?? 0) * (gains[x + 1] ?? 0)) | 0)] ?? 0;
      data[at + 2] = tones[Math.min(255, ((data[at + 2] ?? 0) * (gains[x + 2] ?? 0)) | 0)] ?? 0;
    }
  }
}

/** Sets, for one channel of a row of pixels, the factors that would make the bare paper white. */
function fillGains(
  gains: Float32Array,
  channel: number,
  { width, height, values }: Plane,
  y: number,
  cellPx: number,
): void {
  const row = Math.max(0, Math.min(height - 1, (y + ROWS_PER_GAIN / 2) / cellPx - 0.5));
  const [above, below] = [Math.floor(row) * width, Math.ceil(row) * width];
  const ofCells = new Float32Array(width).map((_, column) => {
    const paper = between(values[above + column] ?? 0, values[below + column] ?? 0, row % 1);
    return 255 / Math.max(DARKEST_PAPER, paper);
  });
  for (let x = 0; 4 * x < gains.length; x++) {
    const column = Math.max(0, Math.min(width - 1, (x + 0.5) / cellPx - 0.5));
    const left = Math.floor(column);
    gains[4 * x + channel] = between(ofCells[left] ?? 0, ofCells[Math.ceil(column)] ?? 0, column - left);
  }
}

function between(from: number, to: number, share: number): number {
  return from + share * (to - from);
}
