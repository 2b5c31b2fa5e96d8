import { areaOf, around, heightOf, holds, intersection, touches, widthOf, type Box } from './boxes';
import { clustersOf } from './clusters';
import { linesOf, type Phrase } from './lines';
import type { FigureBlock, PageMarks } from './model';
import { sum } from './statistics';
import { textBlocksOf } from './text-blocks';

/** The strokes of one drawing lie within this many points of one another. */
const REACH = 6;
const MIN_SIDE = 4;
const MIN_DRAWING_SIDE = 16;
/** What is covered by more text than this is a background or a frame. */
const MAX_TEXT_SHARE = 0.14;
const MAX_LABEL_WORDS = 7;

/** The pictures and drawings of a page with their labels, and the text that remains. */
export function takeFigures(
  marks: PageMarks,
  phrases: Phrase[],
  tables: Box[],
): { figures: FigureBlock[]; rest: Phrase[] } {
  const pageArea = marks.size.width * marks.size.height;
  const isBackground = (box: Box): boolean => {
    const text = phrases.filter((phrase) => holds(box, phrase));
    const hasSentences = text.filter(({ words }) => words.length > MAX_LABEL_WORDS).length > 2;
    const isWholePage = text.length > 0 && areaOf(box) > 0.7 * pageArea;
    return (
      hasSentences ||
      isWholePage ||
      sum(text, areaOf) > MAX_TEXT_SHARE * areaOf(box) ||
      tables.some((table) => holds(box, table) && areaOf(box) > areaOf(table) / 2)
    );
  };
  const pictures = marks.pictures.filter((box) => !isBackground(box));
  const drawings = drawingsOf(marks, tables, phrases).filter((box) => !isBackground(box));

  let rest = phrases;
  const figures = clustersOf([...pictures, ...drawings], 1)
    .map((parts) => ({ ...around(parts), isPhoto: parts.every((part) => !drawings.includes(part)) }))
    .filter((box) => Math.min(widthOf(box), heightOf(box)) >= MIN_SIDE)
    .map((box): FigureBlock => {
      const isLabel = (phrase: Phrase): boolean =>
        holds(box, phrase) || (!box.isPhoto && phrase.words.length <= 2 && touches(box, phrase, REACH));
      const labels = rest.filter(isLabel);
      rest = rest.filter((phrase) => !isLabel(phrase));
      const whole = around([box, ...labels]);
      return {
        kind: 'figure',
        ...box,
        ...whole,
        paragraphs: labels.flatMap((label) => textBlocksOf(linesOf([label]), label)),
      };
    });
  return { figures, rest };
}

/** Curves and slopes, with the straight lines and boxes that they touch, such as a chart's axes. */
function drawingsOf({ shapes, rules, fills, size }: PageMarks, tables: Box[], phrases: Phrase[]): Box[] {
  const isFree = (box: Box): boolean =>
    areaOf(box) < (size.width * size.height) / 2 &&
    !tables.some((table) => touches(table, box) && areaOf(intersection(table, box)) >= areaOf(box) / 2);
  const curved = new Set(shapes.filter(isFree));
  const bars = new Set<Box>(
    fills.filter((fill) => isFree(fill) && !phrases.some((phrase) => holds(fill, phrase))),
  );
  return clustersOf([...curved, ...rules.filter(isFree), ...fills.filter(isFree)], REACH)
    .filter(
      (parts) =>
        areMoreThanCorners(parts.filter((part) => curved.has(part))) ||
        isBarChart(parts.filter((part) => bars.has(part))),
    )
    .map(around)
    .filter((box) => Math.min(widthOf(box), heightOf(box)) >= MIN_DRAWING_SIDE);
}

function areMoreThanCorners(curves: Box[]): boolean {
  return (
    curves.length > 4 || curves.some((curve) => Math.max(widthOf(curve), heightOf(curve)) >= MIN_DRAWING_SIDE)
  );
}

/** Shaded cells come in a few sizes, and bars in many. */
function isBarChart(bars: Box[]): boolean {
  const sizes = (sideOf: (box: Box) => number): number =>
    new Set(bars.map((bar) => Math.round(sideOf(bar)))).size;
  return Math.max(sizes(widthOf), sizes(heightOf)) >= Math.max(5, bars.length / 3);
}
