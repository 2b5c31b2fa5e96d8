import type { Size } from '../../pages/source';
import { fitLine, offsetFrom, type Line } from '../geometry';
import type { EdgePoint } from './edges';

const MAX_LINES = 48;
const MIN_VOTES = 20;
const DEGREES = 180;

/** An edge point votes for lines within this many degrees of its own direction. */
const VOTE_SPREAD = 5;

/** Beyond this strength an edge gets no further votes, so that dark clutter can't outvote a pale page. */
const STRONG_EDGE = 25;

const COSINES = Float32Array.from({ length: DEGREES }, (_, degree) => Math.cos((degree * Math.PI) / DEGREES));
const SINES = Float32Array.from({ length: DEGREES }, (_, degree) => Math.sin((degree * Math.PI) / DEGREES));

/** Whether an edge point is on a line and runs along it, within 1.5 cells and about 20 degrees. */
export function liesOn(line: Line, edge: EdgePoint): boolean {
  return (
    Math.abs(offsetFrom(line, edge)) < 1.5 && Math.abs(edge.acrossX * line.dx + edge.acrossY * line.dy) < 0.35
  );
}

/** The longest straight edges, by a Hough transform. Each line takes its points' votes away, so none is found twice. */
export function findLines(edges: EdgePoint[], size: Size): Line[] {
  const ballot = new Ballot(size, edges);
  const lines: Line[] = [];
  const taken = new Set<EdgePoint>();
  for (let round = 0; round < MAX_LINES; round++) {
    const winner = ballot.takeWinner();
    if (!winner) break;
    const points = edges.filter((edge) => liesOn(winner, edge) && !taken.has(edge));
    for (const point of points) {
      taken.add(point);
      ballot.vote(point, -1);
    }
    if (points.length > 1) lines.push(fitLine(points));
  }
  return lines;
}

/** Votes for lines, by the angle of their normal and their distance from the picture's centre. */
class Ballot {
  private readonly reach: number;
  private readonly votes: Float32Array;
  /** Votes are only ever taken away, so no other line can win. */
  private readonly contenders: number[] = [];

  constructor(
    private readonly size: Size,
    edges: EdgePoint[],
  ) {
    this.reach = Math.ceil(Math.hypot(size.width, size.height) / 2) + 1;
    this.votes = new Float32Array(DEGREES * 2 * this.reach);
    for (const edge of edges) this.vote(edge, 1);
    for (let at = 0; at < this.votes.length; at++)
      if ((this.votes[at] ?? 0) > MIN_VOTES) this.contenders.push(at);
  }

  vote(edge: EdgePoint, sign: 1 | -1): void {
    const { votes, reach, size } = this;
    const weight = sign * Math.sqrt(Math.min(edge.strength, STRONG_EDGE));
    const ownDegree = Math.round((Math.atan2(edge.acrossY, edge.acrossX) * DEGREES) / Math.PI);
    const x = edge.x - size.width / 2;
    const y = edge.y - size.height / 2;
    for (let spread = -VOTE_SPREAD; spread <= VOTE_SPREAD; spread++) {
      const degree = (ownDegree + spread + DEGREES) % DEGREES;
      const offset = x * (COSINES[degree] ?? 0) + y * (SINES[degree] ?? 0);
      const at = degree * 2 * reach + Math.floor(offset + reach + 0.5);
      votes[at] = (votes[at] ?? 0) + weight;
    }
  }

  takeWinner(): Line | undefined {
    const { votes, reach, size } = this;
    let winner = -1;
    let most = MIN_VOTES;
    for (const at of this.contenders) {
      const count = votes[at] ?? 0;
      if (count <= most) continue;
      most = count;
      winner = at;
    }
    if (winner < 0) return undefined;
    votes[winner] = 0;
    const degree = Math.floor(winner / (2 * reach));
    const offset = (winner % (2 * reach)) - reach;
    const [cosine, sine] = [COSINES[degree] ?? 0, SINES[degree] ?? 0];
    return { x: size.width / 2 + offset * cosine, y: size.height / 2 + offset * sine, dx: -sine, dy: cosine };
  }
}
