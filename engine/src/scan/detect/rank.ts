import { areaOf, contains, mean, pointAt } from '../geometry';
import { trueAspectOf } from '../perspective';
import { addTones, dot, meanTone, strengthOf, type Tone } from '../tone';
import { toneAt, type Ground } from './ground';
import { seenSides, type Outline, type Side } from './outlines';
import { inkOf, type PrintPatch } from './print';

/** What each trait of an outline adds to its score. They were fitted to half of the corpus and to drawn photos. */
const WEIGHTS = {
  worstSideCover: 8,
  cornerCover: 10,
  overrun: -10,
  agreement: 11,
  balance: 5,
  contrast: 2,
  oddAspect: -8,
  missingSide: -5,
  size: 1.2,
  ink: 1.5,
  unevenMargin: -2.5,
};

/** Looking inside an outline is slow, so only this many, with the best edges, are looked into. */
const SHORTLIST = 40;

const CORNER_SHARE_OF_SIDE = 0.15;
const OVERRUN_CELLS = 12;
const MARGIN_CELLS = 3;

/** Between Letter and A4. */
const USUAL_ASPECT = 1.39;

/** An outline that has been looked into. */
export interface Candidate extends Outline {
  /** How much its sides look like the edges of a sheet, whatever is on it. A perfect one has about 38. */
  edgeScore: number;
  print: PrintPatch[];
  /** Samples of the ground just inside its sides. */
  margin: Tone[];
}

/** The outlines that are most like a page's, the likeliest first. */
export function rankOutlines(outlines: Outline[], ground: Ground, print: PrintPatch[]): Candidate[] {
  return outlines
    .map((outline) => ({ outline, edgeScore: edgeScoreOf(outline, ground) }))
    .sort((a, b) => b.edgeScore - a.edgeScore)
    .slice(0, SHORTLIST)
    .map(({ outline, edgeScore }) => ({
      ...outline,
      edgeScore,
      print: print.filter((patch) => contains(outline.corners, patch)),
      margin: seenSides(outline).flatMap((side) => marginAlong(side, ground)),
    }))
    .map((candidate) => ({ candidate, score: candidate.edgeScore + insideScoreOf(candidate) }))
    .sort((a, b) => b.score - a.score)
    .map(({ candidate }) => candidate);
}

function marginAlong({ track, from, to }: Side, ground: Ground): Tone[] {
  return [0.1, 0.3, 0.5, 0.7, 0.9].map((share) =>
    toneAt(ground, pointAt(track.line, from + share * (to - from), MARGIN_CELLS * Math.sign(to - from))),
  );
}

function edgeScoreOf(outline: Outline, [photo]: Ground): number {
  const { corners } = outline;
  const seen = seenSides(outline);
  const contrasts = seen.map(({ track, from, to }) => track.contrast(from, to));
  const strengths = contrasts.map(strengthOf);
  const faintest = Math.min(...strengths);
  const aspect = trueAspectOf(corners, photo, { isSurelyRectangle: false });
  const oddness = Math.abs(Math.abs(Math.log(aspect)) - Math.log(USUAL_ASPECT));
  return (
    WEIGHTS.worstSideCover * Math.min(...seen.map(({ cover }) => cover)) +
    WEIGHTS.cornerCover * mean(seen.map(cornerCoverOf)) +
    WEIGHTS.overrun * mean(seen.map(overrunOf)) +
    WEIGHTS.agreement * agreementOf(contrasts) +
    WEIGHTS.balance * (faintest / (mean(strengths) || 1)) +
    WEIGHTS.contrast * Math.log1p(Math.min(faintest, 30)) +
    WEIGHTS.oddAspect * (seen.length === 4 ? Math.min(oddness, 0.2) : 0) +
    WEIGHTS.missingSide * (4 - seen.length) +
    WEIGHTS.size * Math.log(areaOf(corners) / photo.values.length)
  );
}

function insideScoreOf({ print, margin }: Candidate): number {
  const paper = meanTone(margin);
  const unevenness = mean(margin.map((tone) => strengthOf(addTones(tone, paper, -1))));
  return WEIGHTS.ink * Math.log1p(5 * inkOf(print)) + WEIGHTS.unevenMargin * Math.log1p(unevenness / 3);
}

/** The share of a side's two ends that has an edge. In a pile, only the top sheet shows all of its corners. */
function cornerCoverOf({ track, from, to, cover }: Side): number {
  const end = CORNER_SHARE_OF_SIDE * (to - from);
  const coverOf = (a: number, b: number): number =>
    (track.edgeLength(a, b) + cover) / (track.visibleLength(a, b) + 1);
  return (coverOf(from, from + end) + coverOf(to - end, to)) / 2;
}

/** At how many of its two ends a side's edge runs on past the corner, as a table's or a shadow's would. */
export function overrunOf({ track, from, to }: Side): number {
  const start = Math.min(from, to) - 2;
  const end = Math.max(from, to) + 2;
  const own = track.contrast(start, end);
  const sameEdge = (a: number, b: number): number =>
    track.edgeLength(a, b) * Math.max(0, Math.min(1, dot(own, track.contrast(a, b)) / (dot(own, own) || 1)));
  return (sameEdge(start - OVERRUN_CELLS, start) + sameEdge(end, end + OVERRUN_CELLS)) / OVERRUN_CELLS;
}

/** 1 if the inside differs from the outside in the same way all round. */
function agreementOf(contrasts: Tone[]): number {
  const sum = contrasts.reduce<Tone>(
    (all, each) => addTones(all, each, 1 / (strengthOf(each) + 0.5)),
    [0, 0, 0],
  );
  return strengthOf(sum) / contrasts.length;
}
