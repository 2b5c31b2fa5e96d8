import { heightOf, type Box } from './boxes';
import type { Line } from './lines';

/** The share of a page's height, at its top and at its bottom, in which headers and footers stand. */
const MARGIN_SHARE = 0.13;
const MAX_LINES = 5;
/** Books have one header on left pages and another on right ones. */
const NEIGHBOURS = [-2, -1, 1, 2];
const PAGE_NUMBER = /^(?:page|seite)?[\s–-]*(\d{1,4})[\s–-]*(?:(?:of|von|\/)\s*\d+)?$/i;

interface LinedPage {
  box: Box;
  lines: Line[];
}

export interface RunningLines {
  header: Line[];
  footer: Line[];
  printedNumber?: number;
}

/** The lines at a page's edges that stand apart from its body, and come again on the pages around it. */
export function runningLinesOf(page: LinedPage, index: number, pages: LinedPage[]): RunningLines {
  const twinsOf = (line: Line): { text: string; distance: number }[] =>
    NEIGHBOURS.flatMap((distance) =>
      (pages[index + distance]?.lines ?? [])
        .filter(
          ({ baseline, size }) =>
            Math.abs(baseline - line.baseline) < size / 3 && Math.abs(size - line.size) < 1,
        )
        .map(({ text }) => ({ text, distance })),
    );
  const pageNumberIn = (line: Line): number | undefined => {
    const alone = Number(PAGE_NUMBER.exec(line.text)?.[1]);
    if (alone === index + 1) return alone;
    return twinsOf(line).flatMap(({ text, distance }) => countingNumber(line.text, text, distance) ?? [])[0];
  };
  const isRunning = (line: Line): boolean =>
    pageNumberIn(line) !== undefined || twinsOf(line).some(({ text }) => text === line.text);

  const margin = MARGIN_SHARE * heightOf(page.box);
  const header = leadingLines(page.lines, (line) => line.bottom < page.box.top + margin && isRunning(line));
  const footer = leadingLines(
    page.lines.toReversed(),
    (line) => line.top > page.box.bottom - 1.3 * margin && isRunning(line),
  ).reverse();
  return {
    header,
    footer,
    printedNumber: [...footer, ...header].flatMap((line) => pageNumberIn(line) ?? [])[0],
  };
}

/** A table's repeated heading comes again too, but has its rows close under it. */
function headsTable(line: Line, next: Line): boolean {
  return (
    Math.min(line.phrases.length, next.phrases.length) > 1 &&
    Math.abs(next.baseline - line.baseline) < 2.6 * line.size
  );
}

function leadingLines(fromEdge: Line[], isRunning: (line: Line) => boolean): Line[] {
  let count = 0;
  for (const [index, line] of fromEdge.slice(0, MAX_LINES).entries()) {
    const next = fromEdge[index + 1];
    if (!isRunning(line) || (next && headsTable(line, next) && !isRunning(next))) break;
    if (!next || Math.abs(next.baseline - line.baseline) > 1.7 * line.size) count = index + 1;
  }
  return count === fromEdge.length ? [] : fromEdge.slice(0, count);
}

/** The number in `text` that has grown by `distance` in `other`, where the two are otherwise alike or it is at an end. */
function countingNumber(text: string, other: string, distance: number): number | undefined {
  const [numbers, others] = [text, other].map((one) => Array.from(one.matchAll(/\d+/g), Number));
  if (text.replace(/\d+/g, '') === other.replace(/\d+/g, '')) {
    const changed = (numbers ?? []).flatMap((number, at) =>
      others?.[at] === number ? [] : [{ number, step: (others?.[at] ?? 0) - number }],
    );
    return changed.every(({ step }) => step === distance) ? changed[0]?.number : undefined;
  }
  const end = [/^\d+(?= )/, /(?<= )\d+$/].find(
    (pattern) => Number(pattern.exec(other)?.[0]) - Number(pattern.exec(text)?.[0]) === distance,
  );
  return end && Number(end.exec(text)?.[0]);
}
