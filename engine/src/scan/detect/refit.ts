import { distance, type Point } from '@folio/contract/engine/point';
import { fitLine, lineThrough, offsetFrom, pointAt, type Line } from '../geometry';
import { isWithin, type Pixels } from '../plane';
import { dot, toneOf, type Tone } from '../tone';

const PROBES = 48;

/** How far to either side of the rough line the true edge is looked for. */
const REACH_PX = 7;

/** Each fit leaves out the probes that are farther than this from the one before. */
const TOLERANCES_PX = [4, 2.5, 1.5];

export type Ends = [from: Point, to: Point];

/** Moves a roughly known side onto the page's edge, to a fraction of a pixel. `contrast` is the page's against the desk. */
export function refitSide(photo: Pixels, [from, to]: Ends, contrast: Tone): Line {
  const rough = lineThrough(from, to);
  const spacing = distance(from, to) / (PROBES + 1);
  const found = Array.from({ length: PROBES }, (_, probe) =>
    edgeAcross(photo, rough, (probe + 1) * spacing, contrast),
  ).filter((point) => point !== undefined);
  return TOLERANCES_PX.reduce((line, tolerance) => {
    const near = found.filter((point) => Math.abs(offsetFrom(line, point)) < tolerance);
    return near.length > Math.max(4, found.length / 2) ? fitLine(near) : line;
  }, rough);
}

/** Where the photo changes most from desk to page, on a short way across the line. */
function edgeAcross(photo: Pixels, line: Line, along: number, contrast: Tone): Point | undefined {
  const likeness: number[] = [];
  for (let across = -REACH_PX; across <= REACH_PX; across++) {
    const points = [-2, -1, 0, 1, 2].map((aside) => pointAt(line, along + aside, across));
    if (!points.every((point) => isWithin(photo, point))) return undefined;
    likeness.push(dot(toneOfPixels(photo, points), contrast));
  }
  const rises = likeness.slice(2).map((value, index) => value - (likeness[index] ?? 0));
  const steepest = Math.max(...rises);
  const index = rises.indexOf(steepest);
  const [before, after] = [rises[index - 1], rises[index + 1]];
  if (before === undefined || after === undefined) return undefined;
  // The top of the parabola through the steepest rise and its neighbours.
  const fraction = (after - before) / (2 * (2 * steepest - before - after));
  return pointAt(line, along, index + 1 - REACH_PX + fraction);
}

function toneOfPixels({ width, data }: Pixels, points: Point[]): Tone {
  let [red, green, blue] = [0, 0, 0];
  for (const { x, y } of points) {
    const at = 4 * (Math.floor(y) * width + Math.floor(x));
    red += data[at] ?? 0;
    green += data[at + 1] ?? 0;
    blue += data[at + 2] ?? 0;
  }
  return toneOf(red / points.length, green / points.length, blue / points.length);
}
