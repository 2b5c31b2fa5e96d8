import { around, sharedHeight, widthOf, type Box } from './boxes';
import { isFigure, isRightToLeft, startsInLowerCase } from './letters';
import { linesOf, type Phrase } from './lines';
import type { FigureBlock, TableBlock } from './model';
import { pairsOf, prevailing, runsOf, shareOf } from './statistics';

export type Item = Phrase | TableBlock | FigureBlock;

const MIN_GUTTER_EMS = 0.7;
const MIN_PROSE_EMS = 9;
const MIN_PROSE_LINES = 3;
const MAX_GUTTERS_TRIED = 8;
const MAX_LETTERHEAD_ITEMS = 20;
/** In points. */
const LETTERHEAD_GAP = 24;

export const isPhrase = (item: Item): item is Phrase => 'words' in item;

/** Cuts a page into bands from top to bottom, and each band into its columns in reading order. */
export function splitIntoBands(items: Item[]): Item[][][] {
  if (items.length === 0) return [];
  const [split] = columnStarts(items.filter(isPhrase))
    .flatMap((start) => splitsAt(start, items))
    .sort((a, b) => b.left.length + b.right.length - a.left.length - a.right.length);
  if (!split) return [[items]];

  const taken = new Set([...split.left, ...split.right]);
  const { top } = around([...taken]);
  const others = items.filter((item) => !taken.has(item));
  const sides = [split.left, split.right];
  if (prevailing([...taken].filter(isPhrase), ({ text }) => isRightToLeft(text))) sides.reverse();
  const columns = sides.flatMap((side) => {
    const [only, ...more] = splitIntoBands(side);
    return only && more.length === 0 ? only : [side];
  });
  return [
    ...splitIntoBands(others.filter((item) => item.top < top)),
    columns,
    ...splitIntoBands(others.filter((item) => item.top >= top)),
  ];
}

/** The leftmost phrase of each edge at which several start. */
function columnStarts(phrases: Phrase[]): Phrase[] {
  const sorted = phrases.filter(({ text }) => !isFigure(text)).sort((a, b) => a.left - b.left);
  const left = sorted[0]?.left ?? 0;
  return runsOf(sorted, (phrase, _, [first = phrase]) => phrase.left - first.left < phrase.size / 2)
    .filter((edge) => edge.length >= MIN_PROSE_LINES && edge[0].left > left + 4 * edge[0].size)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_GUTTERS_TRIED)
    .map(([first]) => first);
}

/** The stretches down the page in which nothing crosses the gutter before `start`, and that read as columns. */
function splitsAt(start: Phrase, items: Item[]): { left: Item[]; right: Item[] }[] {
  const edge = start.left - 0.5;
  const crosses = ({ left, right }: Box): boolean =>
    left < edge && right > edge - MIN_GUTTER_EMS * start.size;
  const barriers = items.filter(crosses);
  const isBarred = (item: Item): boolean =>
    barriers.some((barrier) => barrier === item || sharedHeight(barrier, item) > start.size / 2);
  const marked = items.toSorted((a, b) => a.top - b.top).map((item) => ({ item, isFree: !isBarred(item) }));
  return runsOf(marked, (one, last) => one.isFree && last.isFree)
    .map((stretch) => stretch.map(({ item }) => item))
    .map((stretch) =>
      sideBySide(
        stretch.filter(({ left }) => left < edge),
        stretch.filter(({ left }) => left >= edge),
      ),
    )
    .filter(({ left, right }) => areColumns(left.filter(isPhrase), right.filter(isPhrase)));
}

/** Leaves out what stands on the left above the right side, such as a title, and a letter's text below its head. */
function sideBySide(left: Item[], right: Item[]): { left: Item[]; right: Item[] } {
  const { top, bottom } = around(right);
  const level = left.filter((item) => item.bottom > top - 1);
  if (right.length > MAX_LETTERHEAD_ITEMS) return { left: level, right };
  const [head = []] = runsOf(
    level,
    (item, above) => item.top < bottom || item.top - above.bottom < LETTERHEAD_GAP,
  );
  return { left: head, right };
}

/** A table is drawn row by row, and its rows share their baselines. Columns are drawn one after the other. */
function areColumns(left: Phrase[], right: Phrase[]): boolean {
  if (Math.min(left.length, right.length) < MIN_PROSE_LINES || sharedHeight(around(left), around(right)) <= 0)
    return false;
  const fewer = Math.min(linesOf(left).length, linesOf(right).length);
  const onTheLeft = new Set(left);
  const drawn = [...left, ...right].sort((a, b) => a.order - b.order);
  const crossings = pairsOf(drawn).filter(([a, b]) => onTheLeft.has(a) !== onTheLeft.has(b)).length;
  const isDrawnApart = crossings <= Math.max(2, fewer / 4);
  if (isProse(left) && isProse(right)) return isDrawnApart || (fewer > 8 && flows(left) && flows(right));
  const isLevel = (a: Phrase, b: Phrase): boolean =>
    Math.abs(a.baseline - b.baseline) < (a.words[0]?.look.isRecognized ? a.size / 2 : 0.7);
  const rows = linesOf(right.filter((phrase) => left.some((other) => isLevel(phrase, other))));
  return isDrawnApart && rows.length < 0.7 * fewer;
}

function isProse(phrases: Phrase[]): boolean {
  const isLong = (phrase: Phrase): boolean => widthOf(phrase) > MIN_PROSE_EMS * phrase.size;
  return (
    phrases.filter(isLong).length >= MIN_PROSE_LINES &&
    prevailing(phrases, isLong) === true &&
    shareOf(phrases, ({ text }) => isFigure(text)) < 0.3
  );
}

const flows = (phrases: Phrase[]): boolean =>
  shareOf(phrases, ({ text, words }) => words.length > 3 && startsInLowerCase(text)) > 0.3;
