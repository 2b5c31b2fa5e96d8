import { clamp } from '@folio/contract/clamp';
import type { Point } from '@folio/contract/engine/point';
import type { Box } from '@folio/contract/engine/recognition';

/** A level stroke covers a line of print: this is 5 mm on a card. */
const LEAST_HEIGHT = 0.095;

const onPicture = (share: number): number => clamp(share, 0, 1);

/** The box that a drag makes. All is in shares of the picture's width and height. */
export function boxBetween(from: Point, to: Point): Box {
  const middle = (from.y + to.y) / 2;
  const reach = Math.max(Math.abs(to.y - from.y), LEAST_HEIGHT) / 2;
  const [x, y] = [onPicture(Math.min(from.x, to.x)), onPicture(middle - reach)];
  return { x, y, width: onPicture(Math.max(from.x, to.x)) - x, height: onPicture(middle + reach) - y };
}
