import { clamp } from '@folio/contract/clamp';
import { isConvex, mapCorners, WHOLE_PHOTO, type Crop } from '@folio/contract/engine/detect';
import type { Point } from '@folio/contract/engine/point';
import type { Box } from '@folio/contract/engine/recognition';

/** Keeps the corners apart, and off the line between their neighbours. */
const LEAST_TURN = 0.004;

/** The box around the photo and all corners of these crops, some of which may lie outside it. */
export function reachOf(...crops: Crop[]): Box {
  const corners = [WHOLE_PHOTO, ...crops].flat();
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** The crop with one corner moved as near to `target` as `reach` allows, unless that would fold it. */
export function withCornerAt(crop: Crop, corner: number, target: Point, reach: Box): Crop {
  const x = clamp(target.x, reach.x, reach.x + reach.width);
  const y = clamp(target.y, reach.y, reach.y + reach.height);
  const moved = mapCorners(crop, (point, index) => (index === corner ? { x, y } : point));
  return isConvex(moved, LEAST_TURN) ? moved : crop;
}
