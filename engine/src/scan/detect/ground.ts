import type { Point } from '@folio/contract/engine/point';
import {
  blurred,
  emptyPlane,
  shrinkColors,
  valueAt,
  withoutMarks,
  type ColorPlanes,
  type Pixels,
} from '../plane';
import { toneOf, type Tone } from '../tone';

/** The search for the page works on cells of this many pixels each way. */
export const CELL_PX = 3;

/** A photo in cells and without its print, as a plane for each part of a `Tone`. */
export type Ground = ColorPlanes;

export function groundOf(photo: Pixels): Ground {
  const [reds, greens, blues] = shrinkColors(photo, CELL_PX);
  const [brightness, redness, yellowness] = [emptyPlane(reds), emptyPlane(reds), emptyPlane(reds)];
  for (let index = 0; index < reds.values.length; index++) {
    const tone = toneOf(reds.values[index] ?? 0, greens.values[index] ?? 0, blues.values[index] ?? 0);
    brightness.values[index] = tone[0];
    redness.values[index] = tone[1];
    yellowness.values[index] = tone[2];
  }
  // Black print hardly shows in the hues, but a camera's noise does.
  return [withoutMarks(brightness, 2), blurred(redness, 1), blurred(yellowness, 1)];
}

export function toneAt(ground: Ground, point: Point): Tone {
  return [valueAt(ground[0], point), valueAt(ground[1], point), valueAt(ground[2], point)];
}
