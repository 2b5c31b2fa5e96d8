import { turn, type Quad } from '@folio/contract/engine/detect';
import { distance, type Point } from '@folio/contract/engine/point';

/** A straight line through `x`, `y`, along the unit vector `dx`, `dy`. */
export interface Line extends Point {
  dx: number;
  dy: number;
}

export type Four<T> = [T, T, T, T];

/** Calls `combine` for each of four things in a ring, with the one after it. */
export function aroundRing<T, R>(
  [a, b, c, d]: Four<T>,
  combine: (one: T, next: T, index: number) => R,
): Four<R> {
  return [combine(a, b, 0), combine(b, c, 1), combine(c, d, 2), combine(d, a, 3)];
}

export function lineThrough(from: Point, to: Point): Line {
  const length = distance(from, to);
  return { x: from.x, y: from.y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length };
}

/** The point that lies `along` the line and `across` to its right, which is inside a clockwise quad. */
export function pointAt({ x, y, dx, dy }: Line, along: number, across = 0): Point {
  return { x: x + along * dx - across * dy, y: y + along * dy + across * dx };
}

/** How far a point lies to the right of a line. */
export function offsetFrom(line: Line, { x, y }: Point): number {
  return (y - line.y) * line.dx - (x - line.x) * line.dy;
}

/** How far along `line` it meets `other`. */
export function crossing(line: Line, other: Line): number {
  return offsetFrom(other, line) / (line.dx * other.dy - line.dy * other.dx);
}

/** The quad whose top, right, bottom and left sides lie on these lines. */
export function quadBetween([top, right, bottom, left]: Four<Line>): Quad {
  return aroundRing([left, top, right, bottom], (line, next) => pointAt(line, crossing(line, next)));
}

/** The line that is nearest to all the points, by least squares. */
export function fitLine(points: Point[]): Line {
  const { x, y } = centreOf(points);
  let [spread, slant] = [0, 0];
  for (const point of points) {
    spread += (point.x - x) ** 2 - (point.y - y) ** 2;
    slant += 2 * (point.x - x) * (point.y - y);
  }
  const angle = Math.atan2(slant, spread) / 2;
  return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
}

export function mean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function centreOf(points: Point[]): Point {
  return { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
}

export function areaOf([a, b, c, d]: Quad): number {
  return (turn(a, b, c) + turn(a, c, d)) / 2;
}

export function contains([a, b, c, d]: Quad, point: Point): boolean {
  return turn(a, b, point) >= 0 && turn(b, c, point) >= 0 && turn(c, d, point) >= 0 && turn(d, a, point) >= 0;
}
