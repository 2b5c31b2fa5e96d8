import type { Quad } from '@folio/contract/engine/detect';
import type { Point } from '@folio/contract/engine/point';
import type { Size } from '../pages/source';

/** Takes `u` and `v`, each from 0 to 1, to x = (a·u + b·v + c) / w and y = (d·u + e·v + f) / w, where w = g·u + h·v + 1. */
export type Projection = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

/** A phone's main camera has about 28 mm on a film whose diagonal is 43 mm. */
const FOCAL_LENGTH_PER_DIAGONAL = 0.65;

/** The projection of the unit square onto a quad. */
export function projectionOnto([p0, p1, p2, p3]: Quad): Projection {
  const [sumX, sumY] = [p0.x - p1.x + p2.x - p3.x, p0.y - p1.y + p2.y - p3.y];
  const [x1, y1, x3, y3] = [p1.x - p2.x, p1.y - p2.y, p3.x - p2.x, p3.y - p2.y];
  const g = (sumX * y3 - sumY * x3) / (x1 * y3 - y1 * x3);
  const h = (x1 * sumY - y1 * sumX) / (x1 * y3 - y1 * x3);
  const [a, b] = [p1.x - p0.x + g * p1.x, p3.x - p0.x + h * p3.x];
  const [d, e] = [p1.y - p0.y + g * p1.y, p3.y - p0.y + h * p3.y];
  return { a, b, c: p0.x, d, e, f: p0.y, g, h };
}

export function project({ a, b, c, d, e, f, g, h }: Projection, u: number, v: number): Point {
  const w = g * u + h * v + 1;
  return { x: (a * u + b * v + c) / w, y: (d * u + e * v + f) / w };
}

/** Below this, the sides of a quad converge too little to tell the focal length. */
const TELLING_CONVERGENCE = 0.04;

/**
 * Width by height of the rectangle that a camera sees as this quad, which is in the photo's pixels. A quad
 * that is surely a rectangle's may tell the focal length. Otherwise a usual phone's is assumed.
 */
export function trueAspectOf(quad: Quad, { width, height }: Size, { isSurelyRectangle = true } = {}): number {
  const { a, b, d, e, g, h } = projectionOnto(quad);
  const across = { x: a - (g * width) / 2, y: d - (g * height) / 2 };
  const down = { x: b - (h * width) / 2, y: e - (h * height) / 2 };

  const usual = FOCAL_LENGTH_PER_DIAGONAL * Math.hypot(width, height);
  const squaring = Math.sqrt(-(across.x * down.x + across.y * down.y) / (g * h));
  const isTelling =
    Math.min(Math.abs(g), Math.abs(h)) > TELLING_CONVERGENCE && squaring > usual / 2 && squaring < 3 * usual;
  const focalLength = isSurelyRectangle && isTelling ? squaring : usual;
  return Math.hypot(across.x, across.y, g * focalLength) / Math.hypot(down.x, down.y, h * focalLength);
}
