import type { Size } from '../../pages/source';
import { pointAt, type Line } from '../geometry';
import { addTones, type Tone } from '../tone';
import type { EdgePoint } from './edges';
import { toneAt, type Ground } from './ground';
import { liesOn } from './lines';

/** How many cells to either side of a line its contrast is taken. */
const CONTRAST_REACH = 2.5;

/** A line with running totals of what lies along it, so that any stretch of it can be judged at once. */
export class Track {
  private readonly reach: number;
  private readonly visible: Float32Array;
  private readonly edged: Float32Array;
  private readonly contrasts: Tone[] = [[0, 0, 0]];

  constructor(
    readonly line: Line,
    edges: EdgePoint[],
    ground: Ground,
    /** It is a side of the photo, which stands in for a side of the page that lies beyond it. */
    readonly isFrame = false,
  ) {
    this.reach = Math.ceil(Math.hypot(ground[0].width, ground[0].height));
    const hasEdge = new Uint8Array(2 * this.reach);
    for (const edge of edges) {
      if (!liesOn(line, edge)) continue;
      const along = this.reach + (edge.x - line.x) * line.dx + (edge.y - line.y) * line.dy;
      // On a slanted line, neighbouring points are more than a cell apart.
      hasEdge[Math.floor(along - 0.25)] = hasEdge[Math.floor(along + 0.25)] = 1;
    }

    this.visible = new Float32Array(hasEdge.length + 1);
    this.edged = new Float32Array(hasEdge.length + 1);
    let contrast: Tone = [0, 0, 0];
    for (let step = 0; step < hasEdge.length; step++) {
      const along = step + 0.5 - this.reach;
      const isVisible = hasEdge[step] || showsBothSides(line, along, ground[0]);
      this.visible[step + 1] = (this.visible[step] ?? 0) + (isVisible ? 1 : 0);
      this.edged[step + 1] = (this.edged[step] ?? 0) + (hasEdge[step] ?? 0);
      if (hasEdge[step]) contrast = addTones(contrast, contrastAt(line, along, ground));
      this.contrasts.push(contrast);
    }
  }

  /** How much of a stretch is far enough inside the photo for an edge to show. */
  visibleLength(from: number, to: number): number {
    return Math.abs((this.visible[this.stepAt(to)] ?? 0) - (this.visible[this.stepAt(from)] ?? 0));
  }

  edgeLength(from: number, to: number): number {
    return Math.abs((this.edged[this.stepAt(to)] ?? 0) - (this.edged[this.stepAt(from)] ?? 0));
  }

  /** How the ground on the right differs from that on the left, on the way from `from` to `to`. */
  contrast(from: number, to: number): Tone {
    const none: Tone = [0, 0, 0];
    const total = addTones(
      this.contrasts[this.stepAt(to)] ?? none,
      this.contrasts[this.stepAt(from)] ?? none,
      -1,
    );
    return addTones(none, total, 1 / Math.max(1, this.edgeLength(from, to)));
  }

  private stepAt(along: number): number {
    return Math.max(0, Math.min(2 * this.reach, Math.round(along + this.reach)));
  }
}

function showsBothSides({ x, y, dx, dy }: Line, along: number, { width, height }: Size): boolean {
  return (
    Math.abs(x + along * dx - width / 2) + CONTRAST_REACH * Math.abs(dy) < width / 2 &&
    Math.abs(y + along * dy - height / 2) + CONTRAST_REACH * Math.abs(dx) < height / 2
  );
}

function contrastAt(line: Line, along: number, ground: Ground): Tone {
  const right = toneAt(ground, pointAt(line, along, CONTRAST_REACH));
  return addTones(right, toneAt(ground, pointAt(line, along, -CONTRAST_REACH)), -1);
}
