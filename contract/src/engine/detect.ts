import type { Call, Engine } from './define';
import type { InputFile } from './files';
import type { Point } from './point';

/** Four corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

/**
 * The part of a photo that is the page, in shares of the upright photo's width and height. Where a page
 * runs off the photo, a corner lies below 0 or above 1.
 */
export type Crop = Quad;

export const WHOLE_PHOTO: Crop = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export interface Detection {
  /** The upright photo's size in pixels. */
  width: number;
  height: number;
  /** Null where there is no page, or cutting it out might lose text. */
  crop: Crop | null;
}

export interface DetectCalls {
  findPage: Call<{ photo: InputFile }, Detection>;
  /** For the live outline. The glimpse is a small JPEG in base64, which is never stored. */
  findPageInGlimpse: Call<{ glimpse: string }, Detection>;
}

/** It has a worker to itself, so that the live outline never waits for other work. */
export const detectEngine: Engine<DetectCalls> = { name: 'detect', runsIn: 'worker' };

export function mapCorners([a, b, c, d]: Quad, change: (corner: Point, index: number) => Point): Quad {
  return [change(a, 0), change(b, 1), change(c, 2), change(d, 3)];
}

export function scaleQuad(quad: Quad, width: number, height: number): Quad {
  return mapCorners(quad, ({ x, y }) => ({ x: x * width, y: y * height }));
}

/** Twice the area of a triangle. It is positive if the corners go clockwise on the screen. */
export function turn(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x);
}

/** Whether a quad turns clockwise at every corner, by more than `leastTurn`. */
export function isConvex([a, b, c, d]: Quad, leastTurn = 0): boolean {
  return Math.min(turn(a, b, c), turn(b, c, d), turn(c, d, a), turn(d, a, b)) > leastTurn;
}
