import { isConvex, scaleQuad, WHOLE_PHOTO, type Quad } from '@folio/contract/engine/detect';
import type { Size } from '../../pages/source';
import { areaOf, aroundRing, crossing, lineThrough, pointAt, type Four } from '../geometry';
import type { EdgePoint } from './edges';
import type { Ground } from './ground';
import { findLines } from './lines';
import { Track } from './track';

const MIN_SIDE_CELLS = 18;
const MIN_SHARE_WITH_EDGE = 0.25;
const MIN_SHARE_OF_PHOTO = 0.025;

/** The sine of the sharpest corner that a page may have in a photo. */
const SHARPEST_CORNER = Math.sin(Math.PI / 4);

/** How far a corner may lie outside the photo, as a share of its size. */
const MAX_OVERHANG = 0.2;

/** The stretch of a track between two others. */
export interface Side {
  track: Track;
  from: number;
  to: number;
  /** The share of its visible length that has an edge. */
  cover: number;
}

/** Four sides that could be the page's. They go clockwise, and each starts at the corner of the same index. */
export interface Outline {
  sides: Four<Side>;
  corners: Quad;
}

/** The sides that are edges in the photo, and not its frame. */
export function seenSides({ sides }: Pick<Outline, 'sides'>): Side[] {
  return sides.filter(({ track }) => !track.isFrame);
}

/** Every convex quad whose sides lie on edges, or on at most two sides of the photo. */
export function findOutlines(edges: EdgePoint[], ground: Ground): Outline[] {
  const [size] = ground;
  const frame = aroundRing(scaleQuad(WHOLE_PHOTO, size.width, size.height), lineThrough);
  const tracks = [
    ...findLines(edges, size).map((line) => new Track(line, edges, ground)),
    ...frame.map((line) => new Track(line, [], ground, true)),
  ];
  return tracks
    .flatMap((first, index) => ringsFrom(first, tracks.slice(index + 1)))
    .map(clockwiseOutline)
    .filter((outline) => isPlausible(outline, size));
}

function ringsFrom(first: Track, others: Track[]): Four<Side>[] {
  const rings: Four<Side>[] = [];
  const neighbours = others.filter((other) => formCorner(first, other));
  for (const [index, second] of neighbours.entries()) {
    const opposites = others.filter((other) => formCorner(second, other));
    for (const fourth of neighbours.slice(index + 1)) {
      const a = sideBetween(fourth, first, second);
      if (!a) continue;
      for (const third of opposites) {
        const b = formCorner(third, fourth) && sideBetween(first, second, third);
        const c = b && sideBetween(second, third, fourth);
        const d = c && sideBetween(third, fourth, first);
        if (d && hasEnoughEdge([a, b, c, d])) rings.push([a, b, c, d]);
      }
    }
  }
  return rings;
}

function formCorner({ line: a }: Track, { line: b }: Track): boolean {
  return Math.abs(a.dx * b.dy - a.dy * b.dx) > SHARPEST_CORNER;
}

function sideBetween(before: Track, track: Track, after: Track): Side | undefined {
  const from = crossing(track.line, before.line);
  const to = crossing(track.line, after.line);
  if (track.isFrame) return Math.abs(to - from) < MIN_SIDE_CELLS ? undefined : { track, from, to, cover: 0 };
  const visible = track.visibleLength(from, to);
  const cover = track.edgeLength(from, to) / visible;
  return visible < MIN_SIDE_CELLS || cover < MIN_SHARE_WITH_EDGE ? undefined : { track, from, to, cover };
}

/** The fewer of a page's sides are in the photo, the clearer they must be. */
function hasEnoughEdge(sides: Four<Side>): boolean {
  const seen = seenSides({ sides }).length;
  const cover = sides.reduce((sum, side) => sum + side.cover, 0) / seen;
  return seen === 4 ? cover > 0.42 : seen >= 2 && cover > 0.7;
}

function clockwiseOutline(sides: Four<Side>): Outline {
  const [a, b, c, d] = aroundRing(sides, ({ track, from }) => pointAt(track.line, from));
  if (areaOf([a, b, c, d]) >= 0) return { sides, corners: [a, b, c, d] };
  const [first, second, third, fourth] = aroundRing(sides, (side) => ({
    ...side,
    from: side.to,
    to: side.from,
  }));
  return { sides: [fourth, third, second, first], corners: [a, d, c, b] };
}

function isPlausible({ corners }: Outline, { width, height }: Size): boolean {
  return (
    isConvex(corners) &&
    areaOf(corners) > MIN_SHARE_OF_PHOTO * width * height &&
    corners.every(
      ({ x, y }) => Math.max(Math.abs(x / width - 0.5), Math.abs(y / height - 0.5)) < 0.5 + MAX_OVERHANG,
    )
  );
}
