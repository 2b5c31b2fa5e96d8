import { heightOf, sharedHeight, sharedWidth, type Box, type Extent } from '../layout/boxes';
import type { TextLine } from '../layout/model';
import type { TextArea } from './areas';

/** Where an area's new text may stand. */
export interface Room {
  /** The old lines, as wide as they can be made. */
  lines: TextLine[];
  bottom: number;
}

/** In line heights: how far text stays from what is beside it. */
const CLEARANCE = 0.4;
/** The rest of the gap below a paragraph stays, so that it still stands apart from the next. */
const USABLE_SHARE_OF_GAP = 0.6;
/** In points. Boxes that were meant to touch overlap by about this much. */
const SLACK = 1;

/** Text may lie on a picture or a fill, but not across its outline. */
export function edgesOf(box: Box): Box[] {
  const { left, top, right, bottom } = box;
  return [
    { left, top, right, bottom: top },
    { left, top: bottom, right, bottom },
    { left, top, right: left, bottom },
    { left: right, top, right, bottom },
  ];
}

export function roomFor(area: TextArea, obstacles: Box[]): Room {
  const lines = area.lines.map((line) => ({ ...line, ...widened(line, area, obstacles) }));
  const last = lines.at(-1) ?? area;
  const below = obstacles.filter(
    (box) => box.top > area.bottom - heightOf(last) / 2 && sharedWidth(box, last) > 0,
  );
  const gap = below.reduce(
    (least, { top }) => Math.min(least, top - area.bottom),
    2 * heightOf(area) + SLACK,
  );
  return { lines, bottom: area.bottom + USABLE_SHARE_OF_GAP * Math.max(0, gap) };
}

function widened(line: TextLine, area: TextArea, obstacles: Box[]): Extent {
  // Several lines show how wide their paragraph is meant to be.
  let { left, right } = area.lines.length > 2 ? area : area.frame;
  const clearance = CLEARANCE * heightOf(line);
  for (const box of obstacles) {
    if (sharedHeight(box, line) < heightOf(line) / 5) continue;
    if (box.left >= line.right - SLACK) right = Math.min(right, box.left - clearance);
    if (box.right <= line.left + SLACK) left = Math.max(left, box.right + clearance);
  }
  const [before, after] = [Math.max(0, line.left - left), Math.max(0, right - line.right)];
  switch (area.alignment) {
    case 'center':
      return { left: line.left - Math.min(before, after), right: line.right + Math.min(before, after) };
    case 'right':
      return { left: line.left - before, right: line.right };
    default:
      return { left: line.left, right: line.right + after };
  }
}
