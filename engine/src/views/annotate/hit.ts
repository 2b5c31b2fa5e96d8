import { clamp } from '@folio/contract/clamp';
import type { Rect } from '../../pages/source';
import { boxOf, type Mark } from '../../pdf/annotate/marks';
import { distance, type Point } from '../../pdf/drawing/matrix';

/** 0 inside the box. */
export function distanceToBox([x, y]: Point, box: Rect): number {
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

export function pointBetween(from: Point, to: Point, share: number): Point {
  return [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
}

function distanceToLine(point: Point, from: Point, to: Point): number {
  const along = (point[0] - from[0]) * (to[0] - from[0]) + (point[1] - from[1]) * (to[1] - from[1]);
  const share = clamp(along / distance(from, to) ** 2 || 0, 0, 1);
  return distance(point, pointBetween(from, to, share));
}

/** A pen's mark counts only along its line, so that what it encircles can still be reached. */
export function distanceToMark(point: Point, mark: Mark): number {
  if (mark.kind === 'highlight') return Math.min(...mark.boxes.map((box) => distanceToBox(point, box)));
  if (mark.kind !== 'ink' || mark.isSignature) return distanceToBox(point, boxOf(mark));
  return mark.strokes
    .flatMap((stroke) => stroke.map((from, index) => distanceToLine(point, from, stroke[index + 1] ?? from)))
    .reduce((least, next) => Math.min(least, next));
}

/** The nearest item within `reach`. Of equally near ones it is the last, which lies on top. */
export function nearest<Item>(
  items: Item[],
  distanceOf: (item: Item) => number,
  reach = Infinity,
): Item | undefined {
  let found: Item | undefined;
  let least = reach;
  for (const item of items) {
    const away = distanceOf(item);
    if (away <= least) [found, least] = [item, away];
  }
  return found;
}
