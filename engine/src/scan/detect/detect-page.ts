import { scaleQuad, type Crop, type Quad } from '@folio/contract/engine/detect';
import { aroundRing, lineThrough, offsetFrom, pointAt, quadBetween, type Four, type Line } from '../geometry';
import type { Pixels } from '../plane';
import { choosePage } from './choose';
import { findEdges } from './edges';
import { CELL_PX, groundOf } from './ground';
import { findOutlines, type Side } from './outlines';
import { findPrint } from './print';
import { refitSide, type Ends } from './refit';

/** The length of the longer side of the photos that `detectPage` is made for. */
export const DETECTION_SIZE_PX = 960;

/** Finds the page in a photo. Gives null if there is none, or if cutting it out might lose text. */
export function detectPage(photo: Pixels): Crop | null {
  const ground = groundOf(photo);
  const page = choosePage(findOutlines(findEdges(ground), ground), ground, findPrint(photo, ground));
  if (!page) return null;
  const lines = aroundRing(turnsOf(page.sides), ([side, next, opposite]) =>
    side.track.isFrame
      ? missingSide(side, next, opposite)
      : refitSide(photo, endsOf(side), side.track.contrast(side.from, side.to)),
  );
  return scaleQuad(fromTopLeft(quadBetween(lines)), 1 / photo.width, 1 / photo.height);
}

function turnsOf<T>([a, b, c, d]: Four<T>): Four<Four<T>> {
  return [
    [a, b, c, d],
    [b, c, d, a],
    [c, d, a, b],
    [d, a, b, c],
  ];
}

function endsOf({ track: { line }, from, to }: Side): Ends {
  const inPixels = { ...line, x: line.x * CELL_PX, y: line.y * CELL_PX };
  return [pointAt(inPixels, from * CELL_PX), pointAt(inPixels, to * CELL_PX)];
}

/** A side that lies outside the photo is laid square with the page, just beyond the frame. The frame itself would skew the text. */
function missingSide(side: Side, next: Side, opposite: Side): Line {
  const [beside, across] = [lineThrough(...endsOf(next)), lineThrough(...endsOf(opposite))];
  const direction = opposite.track.isFrame
    ? { dx: beside.dy, dy: -beside.dx }
    : { dx: -across.dx, dy: -across.dy };
  const [start, end] = endsOf(side);
  const throughStart = { ...start, ...direction };
  return offsetFrom(throughStart, end) >= 0 ? throughStart : { ...end, ...direction };
}

/** Starts a clockwise quad with the side that points most nearly to the right. */
function fromTopLeft(quad: Quad): Quad {
  const rightward = ([first, second]: Quad): number => lineThrough(first, second).dx;
  return turnsOf(quad).reduce((best, next) => (rightward(next) > rightward(best) ? next : best));
}
