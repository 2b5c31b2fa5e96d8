import { clamp } from '@folio/contract/clamp';
import type { Point } from '@folio/contract/engine/point';
import { emptyPlane, quantileOf, type Plane } from '../plane';
import type { Ground } from './ground';

/** A step in tone is an edge if it is this many times the photo's noise. */
const ABOVE_NOISE = 2.5;

/** Whatever the noise, a smaller step than the first never counts, and a greater one than the second always does. */
const FAINTEST_EDGE = 2.5;
const CLEAR_EDGE = 9;

export interface EdgePoint extends Point {
  /** The direction across the edge, as a unit vector. */
  acrossX: number;
  acrossY: number;
  strength: number;
}

interface Gradients {
  strength: Plane;
  /** The cosine and sine of twice the gradient's angle, unscaled. Doubling lets opposite gradients add up. */
  cosine: Float32Array;
  sine: Float32Array;
}

/** The points where the ground changes more than on either side of them. */
export function findEdges(ground: Ground): EdgePoint[] {
  const {
    strength: { width, height, values },
    cosine,
    sine,
  } = gradientsOf(ground);
  // Most of a photo has no edge, so the median gradient is its noise or its desk's grain.
  const threshold = clamp(ABOVE_NOISE * quantileOf({ values }, 0.5), FAINTEST_EDGE, CLEAR_EDGE);
  const edges: EdgePoint[] = [];
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const at = y * width + x;
      const strength = values[at] ?? 0;
      if (strength < threshold) continue;
      const step = stepAcross(cosine[at] ?? 0, sine[at] ?? 0, width);
      if (strength < (values[at - step] ?? 0) || strength <= (values[at + step] ?? 0)) continue;
      const angle = Math.atan2(sine[at] ?? 0, cosine[at] ?? 0) / 2;
      edges.push({ x: x + 0.5, y: y + 0.5, acrossX: Math.cos(angle), acrossY: Math.sin(angle), strength });
    }
  }
  return edges;
}

/** How far it is in a plane's values to the neighbour across the edge. */
function stepAcross(cosine: number, sine: number, width: number): number {
  if (Math.abs(cosine) > Math.abs(sine)) return cosine > 0 ? 1 : width;
  return sine > 0 ? width + 1 : width - 1;
}

/** Sobel's gradient of each plane, joined into one by Di Zenzo's structure tensor. */
function gradientsOf(ground: Ground): Gradients {
  const strength = emptyPlane(ground[0]);
  const { width, values: energy } = strength;
  const [cosine, sine] = [new Float32Array(energy.length), new Float32Array(energy.length)];
  for (const { values } of ground) {
    for (let at = width + 1; at < values.length - width - 1; at++) {
      const falling = (values[at + width + 1] ?? 0) - (values[at - width - 1] ?? 0);
      const rising = (values[at - width + 1] ?? 0) - (values[at + width - 1] ?? 0);
      const x = (falling + rising + 2 * ((values[at + 1] ?? 0) - (values[at - 1] ?? 0))) / 4;
      const y = (falling - rising + 2 * ((values[at + width] ?? 0) - (values[at - width] ?? 0))) / 4;
      energy[at] = (energy[at] ?? 0) + x * x + y * y;
      cosine[at] = (cosine[at] ?? 0) + x * x - y * y;
      sine[at] = (sine[at] ?? 0) + 2 * x * y;
    }
  }
  for (let at = 0; at < energy.length; at++) energy[at] = Math.sqrt(energy[at] ?? 0);
  return { strength, cosine, sine };
}
