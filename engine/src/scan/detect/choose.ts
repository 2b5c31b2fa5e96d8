import type { Point } from '@folio/contract/engine/point';
import { areaOf, aroundRing, centreOf, lineThrough, mean, offsetFrom, pointAt } from '../geometry';
import { quantileOf } from '../plane';
import { addTones, meanTone, strengthOf } from '../tone';
import { toneAt, type Ground } from './ground';
import { seenSides, type Outline } from './outlines';
import { inkOf, type PrintPatch } from './print';
import { overrunOf, rankOutlines, type Candidate } from './rank';

/** Edge scores from which an outline is beyond doubt, and from which print inside can make up for its gaps. */
const CLEAR_OUTLINE = 31;
const DOUBTFUL_OUTLINE = 22;

/** What much ink inside a doubtful outline adds to its edge score. */
const PRINT_CREDIT = 2;
const MUCH_INK = 60;

// Differences in brightness, in a `Tone`'s units.
const DARKER_THAN_PAPER = -12;
const MUCH_LIGHTER = 25;

/** No paper has a stronger hue, even in coloured light. */
const MAX_PAPER_HUE = 100;

/** The ink that a doubtful outline must hold: in all, of the photo's, and for its share of the photo's area. */
const MIN_INK = 3;
const MIN_SHARE_OF_INK = 0.3;
const MIN_INK_DENSITY = 15;

/** Cables and specks look like this many patches of print, and like this share of a page's own. */
const STRAY_PATCHES = 8;
const STRAY_SHARE = 0.06;

/** The darkness of sharp black print on a page that fills the frame. */
const CRISP_PRINT = 0.4;

/** The page's outline, unless there is doubt that it is one or that it holds all of the text. */
export function choosePage(outlines: Outline[], ground: Ground, print: PrintPatch[]): Outline | undefined {
  const photo = { area: ground[0].values.length, ink: inkOf(print), white: quantileOf(ground[0], 0.98) };
  const pages = rankOutlines(outlines, ground, print).filter((candidate) => looksLikePage(candidate, photo));
  const [best] = pages;
  if (!best) return undefined;
  const page = pages.find((candidate) => liesOnDesk(candidate, best)) ?? best;
  return cutsOffPrint(page, ground, print) ? undefined : page;
}

function looksLikePage(candidate: Candidate, photo: Record<'area' | 'ink' | 'white', number>): boolean {
  const { edgeScore, margin, corners } = candidate;
  const ink = inkOf(candidate.print);
  const [, redness, yellowness] = meanTone(margin);
  const isPaper =
    lighterBy(candidate) > DARKER_THAN_PAPER &&
    margin.some(([brightness]) => brightness > photo.white - MUCH_LIGHTER) &&
    Math.hypot(redness, yellowness) < MAX_PAPER_HUE;
  const share = Math.min(1, areaOf(corners) / photo.area);
  const isPrinted = ink > Math.max(MIN_INK, MIN_SHARE_OF_INK * photo.ink, MIN_INK_DENSITY * share);
  const goesOn = isOpen(candidate) && seenSides(candidate).some((side) => overrunOf(side) > 0.6);

  if (goesOn) return false;
  if (edgeScore > CLEAR_OUTLINE) return isPaper || isPrinted;
  const credit = PRINT_CREDIT * Math.min(1, ink / MUCH_INK);
  // The more of the photo a page takes, the less there is to gain by cutting it out on a guess.
  return (
    edgeScore + credit > DOUBTFUL_OUTLINE + share ** 2 * (CLEAR_OUTLINE - DOUBTFUL_OUTLINE) &&
    isPaper &&
    isPrinted
  );
}

/** A desk that runs off the photo looks like a page that does, but its print is on a whole sheet that lies on it. */
function liesOnDesk(sheet: Candidate, desk: Candidate): boolean {
  return (
    isOpen(desk) &&
    !isOpen(sheet) &&
    areaOf(sheet.corners) < areaOf(desk.corners) / 3 &&
    inkOf(sheet.print) > inkOf(desk.print) / 2
  );
}

function isOpen(outline: Outline): boolean {
  return seenSides(outline).length < 4;
}

function lighterBy(outline: Outline): number {
  return mean(seenSides(outline).map(({ track, from, to }) => track.contrast(from, to)[0]));
}

/** Whether the ground around an outline has print as dark as its own, and so is more of the page. */
function cutsOffPrint(page: Candidate, ground: Ground, print: PrintPatch[]): boolean {
  if (page.edgeScore > CLEAR_OUTLINE && lighterBy(page) > MUCH_LIGHTER) return false;
  // Around a sheet that is lighter than all beside it, faint marks are the desk's veins or grain.
  const standsOut = page.sides.every(({ track, from, to }) => track.contrast(from, to)[0] > 0);
  const ownDarkness = mean(page.print.map((patch) => patch.darkness)) || 1;
  const darkness = standsOut ? CRISP_PRINT : Math.min(CRISP_PRINT, ownDarkness);
  const around = print.filter((patch) => patch.darkness >= darkness && adjoins(page, patch, ground));
  return around.length > STRAY_PATCHES + STRAY_SHARE * page.print.length;
}

const NEAR_CELLS = 4;
const OTHER_GROUND = 15;

/** Whether a point lies outside an outline, with no edge on the way there. */
function adjoins({ corners }: Outline, point: Point, ground: Ground): boolean {
  const sides = aroundRing(corners, lineThrough);
  const isNear = (place: Point): boolean => sides.every((side) => offsetFrom(side, place) > -NEAR_CELLS);
  if (isNear(point)) return false;
  const way = lineThrough(point, centreOf(corners));
  for (let along = 2; !isNear(pointAt(way, along)); along++) {
    const step = addTones(toneAt(ground, pointAt(way, along)), toneAt(ground, pointAt(way, along - 2)), -1);
    if (strengthOf(step) > OTHER_GROUND) return false;
  }
  return true;
}
