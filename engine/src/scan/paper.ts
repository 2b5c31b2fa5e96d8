import {
  darkestWithin,
  quantileOf,
  shrinkColors,
  withoutMarks,
  type ColorPlanes,
  type Pixels,
  type Plane,
} from './plane';
import { toneOf } from './tone';

const CELLS_ALONG_PAGE = 280;

/** Strokes up to about 6 mm wide on an A4 page are painted over. */
const STROKE_RADIUS_CELLS = 3;

/** Ground that is darker than the paper by more than this, or differs more in hue, is printed and not shaded. */
const DEEPEST_SHADOW = 95;
const STRONGEST_CAST = 50;

/** How the page would look in this light with nothing printed on it. */
export interface BarePaper {
  cellPx: number;
  colors: ColorPlanes;
}

export function barePaperOf(page: Pixels): BarePaper {
  const { width, height } = page;
  const cellPx = Math.min(width, height, Math.ceil(Math.max(width, height) / CELLS_ALONG_PAGE));
  const ground = eachColor(shrinkColors(page, cellPx), (plane) => withoutMarks(plane, STROKE_RADIUS_CELLS));
  paintOverPrintedGround(ground);
  // Letting shadows reach a cell further keeps their sharp edges from leaving a line.
  return { cellPx, colors: eachColor(ground, (plane) => darkestWithin(withoutBasins(plane), 1)) };
}

function eachColor([reds, greens, blues]: ColorPlanes, change: (plane: Plane) => Plane): ColorPlanes {
  return [change(reds), change(greens), change(blues)];
}

function paintOverPrintedGround([reds, greens, blues]: ColorPlanes): void {
  const [red, green, blue] = [quantileOf(reds, 0.85), quantileOf(greens, 0.85), quantileOf(blues, 0.85)];
  const paper = toneOf(red, green, blue);
  for (let at = 0; at < reds.values.length; at++) {
    const tone = toneOf(reds.values[at] ?? 0, greens.values[at] ?? 0, blues.values[at] ?? 0);
    const cast = Math.hypot(tone[1] - paper[1], tone[2] - paper[2]);
    if (paper[0] - tone[0] < DEEPEST_SHADOW && cast < STRONGEST_CAST) continue;
    reds.values[at] = red;
    greens.values[at] = green;
    blues.values[at] = blue;
  }
}

/**
 * Fills each dark area up to the level at which it would spill over the page's edge. A shadow comes in from
 * outside the page, so it stays. A picture or a tinted box has paper all round, so it goes.
 */
function withoutBasins({ width, height, values }: Plane): Plane {
  const level = values.slice();
  for (let y = 1; y < height - 1; y++) level.fill(Infinity, y * width + 1, (y + 1) * width - 1);

  function drain(at: number): void {
    const lowest = Math.min(
      level[at] ?? 0,
      level[at - 1] ?? 0,
      level[at + 1] ?? 0,
      level[at - width] ?? 0,
      level[at + width] ?? 0,
    );
    level[at] = Math.max(values[at] ?? 0, lowest);
  }

  for (let round = 0; round < 2; round++) {
    for (let at = width; at < level.length - width; at++) drain(at);
    for (let at = level.length - width - 1; at >= width; at--) drain(at);
  }
  return { width, height, values: level };
}
