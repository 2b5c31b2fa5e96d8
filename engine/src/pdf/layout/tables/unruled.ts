import { around, sharedWidth, widthOf } from '../boxes';
import { isFigure, isListMarker, startsInLowerCase } from '../letters';
import { cellPhrasesOf, type Line, type Phrase } from '../lines';
import type { Rule, TableBlock } from '../model';
import type { Rules } from '../rules';
import { median, pairsOf, runsOf, shareOf, sum } from '../statistics';
import { tableOf, type Grid } from './grid';
import { isAligned, lanesOf, lanesUnder, type Lane } from './lanes';

/** Room for an empty row or two. */
const MAX_ROW_GAP_EMS = 3.6;
const MAX_LINES_BETWEEN_ROWS = 6;
const CELL_PADDING = 2;

/** Finds the tables among a column's lines by how their phrases line up. The other lines come back as they are. */
export function withUnruledTables(column: Line[], rules: Rules): (Line | TableBlock)[] {
  const lines = column.map((line) => ({ ...line, phrases: cellPhrasesOf(line) }));
  const found: (Line | TableBlock)[] = [];
  for (let start = 0; start < lines.length;) {
    const end = tableEnd(lines, start);
    const grid = end > start + 1 ? gridOf(lines.slice(start, end), rules.horizontal) : undefined;
    found.push(...(grid ? [tableOf(grid, rules)] : column.slice(start, end)));
    start = end;
  }
  return found;
}

function isRow({ phrases, text }: Line): boolean {
  const [first, second] = phrases;
  if (!first || !second || /(\. ?){5}/.test(text)) return false;
  const isNumberedText =
    (isListMarker(first.text) || /^(\[\d+\]|\d\d?(\.\d)+\.?)$/.test(first.text)) && !isFigure(second.text);
  return phrases.length > 2 || !isNumberedText;
}

/** Where the lines end that may form a table with the one at `start`. */
function tableEnd(lines: Line[], start: number): number {
  let lastRow = lines[start];
  let end = start + 1;
  if (!lastRow || !isRow(lastRow)) return end;
  for (let at = end; at - end < MAX_LINES_BETWEEN_ROWS; at++) {
    const [above, line] = [lines[at - 1], lines[at]];
    if (!above || !line || line.top - above.bottom > MAX_ROW_GAP_EMS * line.size) break;
    const isAfterGap = line.top - above.bottom > 1.2 * line.size;
    if (isRow(line)) {
      if ((isAfterGap || at > end) && !fitsUnder(line, lastRow)) break;
      [lastRow, end] = [line, at + 1];
    } else if (line.size > 1.15 * lastRow.size || (!fitsUnder(line, lastRow) && (isAfterGap || at > end))) {
      break;
    } else if (
      at === end &&
      !isAfterGap &&
      fitsUnder(line, lastRow) &&
      (line.left > (lastRow.phrases[0]?.right ?? 0) || isFigure(line.text))
    ) {
      end = at + 1;
    }
  }
  return end;
}

/** Whether no phrase of either line reaches across two of the other's. */
function fitsUnder(line: Line, row: Line): boolean {
  const reachesAcross = (a: Line, b: Line): boolean =>
    a.phrases.some((phrase) => b.phrases.filter((other) => sharedWidth(phrase, other) > 0).length > 1);
  return !reachesAcross(line, row) && !reachesAcross(row, line);
}

function gridOf(lines: Line[], horizontal: Rule[]): Grid | undefined {
  const lanes = lanesOf(lines.map(({ phrases }) => phrases));
  const phrases = lines.flatMap((line) => line.phrases);
  const inOneLane = sum(lanes, ({ entries }) => new Set(entries.map(({ line }) => line)).size);
  const isOrderly =
    lanes.filter(isAligned).length >= Math.max(2, lanes.length / 3) ||
    lines.some(
      (line) =>
        line.phrases.length === lanes.length && shareOf(line.phrases, ({ text }) => isFigure(text)) >= 0.5,
    );
  if (lanes.length < 2 || lines.filter(isRow).length < 2 || !isOrderly || inOneLane < 0.7 * phrases.length)
    return undefined;

  const box = around(lines);
  const reach = lines[0]?.size ?? 0;
  const rules = horizontal.filter(
    (rule) => sharedWidth(rule, box) > 0 && rule.top > box.top - reach && rule.top < box.bottom + reach,
  );
  const across = rules.filter((rule) => widthOf(rule) > widthOf(box) / 2);
  const outline = around([
    { ...box, left: box.left - CELL_PADDING, right: box.right + 2 * CELL_PADDING },
    ...across,
  ]);
  const rows = rowsOf(lines, across);
  const edgeBetween = (top: number, bottom: number): number | undefined =>
    rules.find((rule) => rule.top > top - 1 && rule.top < bottom + 1)?.top;
  return {
    columnEdges: [outline.left, ...pairsOf(lanes).map(columnEdge), outline.right],
    rowEdges: [
      edgeBetween(-Infinity, box.top) ?? box.top - 1,
      ...pairsOf(rows.map(around)).map(
        ([{ bottom }, { top }]) => edgeBetween(bottom, top) ?? (bottom + top) / 2,
      ),
      edgeBetween(box.bottom, Infinity) ?? box.bottom + 1,
    ],
    cells: rows.flatMap((row, index) =>
      cellsOf(
        row.flatMap((line) => line.phrases),
        index,
        lanes,
      ),
    ),
  };
}

/** Text starts at its cell's edge, and figures end at theirs. */
function columnEdge([before, lane]: [Lane, Lane]): number {
  const middle = (before.right + lane.left) / 2;
  const startsFlush = lane.entries.every(
    ({ phrase }) => phrase.left - lane.left < 1 && !isFigure(phrase.text),
  );
  return startsFlush ? Math.max(middle, lane.left - CELL_PADDING) : middle;
}

/** Groups the lines of cells whose text wraps. */
function rowsOf(lines: Line[], rules: Rule[]): Line[][] {
  const isRuledOff = (above: Line, line: Line): boolean =>
    rules.some(({ top }) => top > above.baseline && top < line.baseline);
  const figuresOf = ({ phrases }: Line): Phrase[] => phrases.filter(({ text }) => isFigure(text));
  const most = Math.max(...lines.map(({ phrases }) => phrases.length));
  const isFull = ({ phrases }: Line): boolean => phrases.length > Math.max(1, most / 2);
  const steps = pairsOf(lines).filter(([, line]) => isFull(line));
  const rowPitch = median(steps.map(([above, line]) => line.baseline - above.baseline)) ?? 0;
  const hasRuledRows = steps.length > 1 && shareOf(steps, ([above, line]) => isRuledOff(above, line)) > 0.7;
  const left = Math.min(...lines.map((line) => line.left));

  return runsOf(lines, (line, above, row) => {
    const stacksFigures =
      row
        .flatMap(figuresOf)
        .some((figure) => line.phrases.some((phrase) => sharedWidth(figure, phrase) > 0)) ||
      figuresOf(line).some((figure) => above.phrases.some((phrase) => sharedWidth(figure, phrase) > 0));
    const pitch = line.baseline - above.baseline;
    if (isRuledOff(above, line) || stacksFigures || pitch > 1.6 * line.size) return false;
    const readsOn =
      !isFull(line) &&
      line.left > left + line.size &&
      startsInLowerCase(line.text) &&
      line.text.includes(' ');
    return (
      (pitch < 0.92 * rowPitch && !(isFull(line) && isFull(above) && pitch > 1.25 * line.size)) ||
      hasRuledRows ||
      readsOn
    );
  });
}

function cellsOf(phrases: Phrase[], row: number, lanes: Lane[]): Grid['cells'] {
  const placed = phrases.map((phrase) => {
    const under = lanesUnder(phrase, lanes).map((lane) => lanes.indexOf(lane));
    return { phrase, first: under[0] ?? 0, last: under.at(-1) ?? 0 };
  });
  const isSpannedOver = (column: number): boolean =>
    placed.some(({ first, last }) => first < column && last >= column) &&
    !placed.some(({ first }) => first === column);
  return runsOf(Array.from(lanes.keys()), isSpannedOver).map((columns) => ({
    row,
    column: columns[0],
    rowSpan: 1,
    columnSpan: columns.length,
    phrases: placed.filter(({ first }) => first === columns[0]).map(({ phrase }) => phrase),
  }));
}
