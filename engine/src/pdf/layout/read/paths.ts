import { transformPoint, type Matrix, type Point } from '../../drawing/matrix';
import { around, heightOf, intersection, middleOf, centerOf, touches, widthOf, type Box } from '../boxes';
import type { PageMarks, Rule } from '../model';
import { pairsOf } from '../statistics';
import type { GraphicsState } from './state';

// pdf.js lists a path as steps: a code, and then this many points.
const [MOVE, LINE, CLOSE] = [0, 1, 4];
const POINTS_OF_STEP = [1, 1, 3, 2, 0];

/** A filled box that is no thicker than this, in points, is a line. */
const MAX_RULE_THICKNESS = 3;
const MAX_SLOPE_POINTS = 0.8;
const MIN_FRAME_WIDTH = 100;
const MAX_ROUNDED_BOX_POINTS = 20;
const PAPER = '#ffffff';

interface Subpath {
  points: Point[];
  isCurved: boolean;
  straightSteps: number;
}

function subpathsOf(steps: ArrayLike<number>, toPage: Matrix): Subpath[] {
  const subpaths: Subpath[] = [];
  for (let at = 0; at < steps.length;) {
    const step = steps[at++] ?? CLOSE;
    if (step === MOVE) subpaths.push({ points: [], isCurved: false, straightSteps: 0 });
    const subpath = subpaths.at(-1);
    for (let count = POINTS_OF_STEP[step] ?? 0; count > 0; count--) {
      const point = transformPoint(toPage, [steps[at++] ?? 0, steps[at++] ?? 0]);
      subpath?.points.push(point);
    }
    if (step === CLOSE) subpath?.points.push(...subpath.points.slice(0, 1));
    else if (subpath && step === LINE) subpath.straightSteps++;
    else if (subpath && step > LINE) subpath.isCurved = true;
  }
  return subpaths.filter(({ points }) => points.length > 1);
}

const boxAround = (points: Point[]): Box =>
  around(points.map(([x, y]) => ({ left: x, right: x, top: y, bottom: y })));
const thicknessOf = (box: Box): number => Math.min(widthOf(box), heightOf(box));

/** A box with rounded corners frames text or a table like any other. */
function withSharpCorners(subpath: Subpath): Subpath {
  if (!subpath.isCurved || subpath.straightSteps < 3 || subpath.points.length > MAX_ROUNDED_BOX_POINTS)
    return subpath;
  const { left, top, right, bottom } = boxAround(subpath.points);
  const isOnEdge = ([x, y]: Point): boolean =>
    Math.min(x - left, right - x, y - top, bottom - y) < MAX_SLOPE_POINTS;
  if (right - left < MIN_FRAME_WIDTH || !subpath.points.every(isOnEdge)) return subpath;
  const points = [left, right, right, left, left].map((x, corner): Point => [
    x,
    corner === 2 || corner === 3 ? bottom : top,
  ]);
  return { ...subpath, points, isCurved: false };
}

function ruleAlong(box: Box, color: string): Rule {
  return widthOf(box) >= heightOf(box)
    ? { ...box, top: middleOf(box), bottom: middleOf(box), color }
    : { ...box, left: centerOf(box), right: centerOf(box), color };
}

/** Sorts the parts of a painted path into rules, fills and shapes. */
export function addPath(
  marks: PageMarks,
  steps: ArrayLike<number>,
  paint: { fills: boolean; strokes: boolean },
  { toPage, clip, fillColor, strokeColor, fillOpacity }: GraphicsState,
): void {
  const addRule = (box: Box, color: string): void => {
    if (touches(box, clip, 1)) marks.rules.push(ruleAlong(intersection(box, clip), color));
  };
  for (const { points, isCurved } of subpathsOf(steps, toPage).map(withSharpCorners)) {
    const box = boxAround(points);
    if (!touches(box, clip, 1)) continue;
    const sides = isCurved ? [] : pairsOf(points).map(boxAround);
    const isThin = !isCurved && thicknessOf(box) <= MAX_RULE_THICKNESS;
    if (paint.fills && isThin) {
      if (fillColor !== PAPER) addRule(box, fillColor);
    } else if (isCurved || sides.some((side) => thicknessOf(side) > MAX_SLOPE_POINTS)) {
      if (paint.strokes || fillColor !== PAPER) marks.shapes.push(intersection(box, clip));
    } else {
      if (paint.strokes) for (const side of sides) addRule(side, strokeColor);
      if (paint.fills && fillOpacity > 0.5)
        marks.fills.push({ ...intersection(box, clip), color: fillColor });
    }
  }
}
