import type { Point } from '@folio/contract/engine/point';
import type { Pixels } from '../plane';
import { CELL_PX, type Ground } from './ground';

const PATCH_CELLS = 4;
const PATCH_PX = PATCH_CELLS * CELL_PX;

/** Ink is at most this bright, as a share of the paper around it. */
const INK = 0.82;

/** Pixels at least this bright, as a share of the brightest, are bare paper. */
const PAPER = 0.92;

const DARKEST_PAPER = 70;
const MIN_SHARE_OF_PAPER = 0.3;

/** The most that the ground's brightness varies under print. */
const EVEN_GROUND = 14;

/** At 1 all strokes in a patch run the same way, as those of a cable, a joint or wood grain do. */
const MAX_ALIGNMENT = 0.8;

/** A small square that looks printed. `x` and `y` are its centre, in cells. */
export interface PrintPatch extends Point {
  /** From 0 for no ink to 1 for black on white. */
  darkness: number;
}

/** The patches that look printed: thin dark strokes in several directions on even paper. */
export function findPrint(photo: Pixels, ground: Ground): PrintPatch[] {
  const print: PrintPatch[] = [];
  for (let y = 0; y + PATCH_CELLS <= ground[0].height; y += PATCH_CELLS) {
    for (let x = 0; x + PATCH_CELLS <= ground[0].width; x += PATCH_CELLS) {
      const start = 4 * CELL_PX * (y * photo.width + x) + 1;
      const darkness = isEven(ground, x, y) ? inkDarkness(photo, start) : 0;
      if (darkness > 0 && alignment(photo, start) < MAX_ALIGNMENT) {
        print.push({ x: x + PATCH_CELLS / 2, y: y + PATCH_CELLS / 2, darkness });
      }
    }
  }
  return print;
}

/** How much ink there is. Faint patches count for little, because a desk's grain makes those too. */
export function inkOf(patches: PrintPatch[]): number {
  return patches.reduce((sum, { darkness }) => sum + darkness ** 2, 0);
}

function isEven([{ width, values }]: Ground, left: number, top: number): boolean {
  let darkest = Infinity;
  let brightest = 0;
  for (let y = top; y < top + PATCH_CELLS; y++) {
    for (let x = left; x < left + PATCH_CELLS; x++) {
      darkest = Math.min(darkest, values[y * width + x] ?? 0);
      brightest = Math.max(brightest, values[y * width + x] ?? 0);
    }
  }
  return brightest - darkest < EVEN_GROUND;
}

/** 0 unless the patch is ink on paper. `start` is where the green of the patch's first pixel is. Green stands in for brightness. */
function inkDarkness({ width, data }: Pixels, start: number): number {
  const end = start + 4 * width * PATCH_PX;
  let darkest = 255;
  let brightest = 0;
  for (let row = start; row < end; row += 4 * width) {
    for (let at = row; at < row + 4 * PATCH_PX; at += 4) {
      darkest = Math.min(darkest, data[at] ?? 0);
      brightest = Math.max(brightest, data[at] ?? 0);
    }
  }
  if (brightest < DARKEST_PAPER || darkest > INK * brightest) return 0;

  let paper = 0;
  for (let row = start; row < end; row += 4 * width) {
    for (let at = row; at < row + 4 * PATCH_PX; at += 4) if ((data[at] ?? 0) > PAPER * brightest) paper++;
  }
  return paper > MIN_SHARE_OF_PAPER * PATCH_PX ** 2 ? 1 - darkest / brightest : 0;
}

/** The coherence of the patch's structure tensor. */
function alignment({ width, data }: Pixels, start: number): number {
  let [energy, cosine, sine] = [0, 0, 0];
  for (let row = start; row < start + 4 * width * (PATCH_PX - 1); row += 4 * width) {
    for (let at = row; at < row + 4 * (PATCH_PX - 1); at += 4) {
      const falling = (data[at + 4 * width + 4] ?? 0) - (data[at] ?? 0);
      const rising = (data[at + 4] ?? 0) - (data[at + 4 * width] ?? 0);
      energy += falling * falling + rising * rising;
      cosine += falling * falling - rising * rising;
      sine += 2 * falling * rising;
    }
  }
  return Math.hypot(cosine, sine) / energy;
}
