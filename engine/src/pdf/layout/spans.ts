import type { Extent } from './boxes';
import { isRightToLeft, isWrittenWithoutSpaces, startsInLowerCase, WORD_GAP_EMS } from './letters';
import { markerOf, wordsOf, type Line } from './lines';
import type { Look, LookSpan, Word } from './model';
import { pairsOf, prevailing, runsOf } from './statistics';

const MIN_TAB_EMS = 1.6;

/** After "Ein-" in "Ein- und Ausgang", the hyphen stands for a word's end. */
const CONJUNCTION = /^(und|oder|bzw|sowie|and|or)\b/;

function isSameLook(a: Look, b: Look): boolean {
  return a === b || lookKey(a) === lookKey(b);
}

export function lookKey({ font, size, bold, italic, color, underline, script, link }: Look): string {
  return [font, size, bold, italic, color, underline, script, link].join('|');
}

/** The stretches of a line that follow a wide gap. The gap after a list's marker is not one. */
export function tabsOf(line: Line): Extent[] {
  if (line.phrases.length === 1) return [];
  const textLeft = markerOf(line)?.textLeft;
  return runsOf(
    line.phrases,
    ({ left }, last) => left - last.right < MIN_TAB_EMS * line.size || left === textLeft,
  )
    .slice(1)
    .map((run) => ({ left: run[0].left, right: Math.max(...run.map(({ right }) => right)) }));
}

/** A line's text in the order in which it is read. */
export function lineSpans(line: Line): LookSpan[] {
  const words = wordsOf(line);
  const tabs = new Set(tabsOf(line).map(({ left }) => left));
  const pieces = words.slice(0, 1).map((word) => spanOf(word, line));
  for (const [before, word] of pairsOf(words)) {
    const gap = word.left - before.right;
    const isApart =
      (word.spacesBefore > 0 && !isRightToLeft(word.text)) ||
      gap >= wordGapEms(before, word) * line.size ||
      gap < -line.size;
    const look =
      before.look.underline || before.look.link || before.look.size < word.look.size
        ? word.look
        : before.look;
    if (isApart) pieces.push({ text: tabs.delete(word.left) ? '\t' : ' ', look });
    pieces.push(spanOf(word, line));
  }
  return mergeSpans(isRightToLeft(line.text) ? inReadingOrder(pieces) : pieces);
}

const wordGapEms = (a: Word, b: Word): number =>
  isWrittenWithoutSpaces(a.text) && isWrittenWithoutSpaces(b.text) ? 0.5 : WORD_GAP_EMS;

function spanOf({ text, look, baseline }: Word, line: Line): LookSpan {
  const drop = (baseline - line.baseline) / line.size;
  if (look.size > 0.85 * line.size || Math.abs(drop) < 0.12 || text.length > 6) return { text, look };
  return { text, look: { ...look, size: line.size, script: drop < 0 ? 'superscript' : 'subscript' } };
}

/** Turns round the stretches that are read from the right, and the whole line if most of it is. */
function inReadingOrder(pieces: LookSpan[]): LookSpan[] {
  const isStrong = ({ text }: LookSpan): boolean => /[\p{L}\p{N}]/u.test(text) || isRightToLeft(text);
  const isMostlyRightToLeft = prevailing(pieces.filter(isStrong), ({ text }) => isRightToLeft(text));
  const ordered = isMostlyRightToLeft ? pieces.toReversed() : pieces;
  const isContrary = (piece?: LookSpan): boolean =>
    piece !== undefined && isRightToLeft(piece.text) !== isMostlyRightToLeft;
  const marked = ordered.map((piece, index) => ({
    piece,
    isContrary:
      isContrary(ordered.slice(0, index + 1).findLast(isStrong)) &&
      isContrary(ordered.slice(index).find(isStrong)),
  }));
  return runsOf(marked, (one, last) => one.isContrary && last.isContrary).flatMap((run) =>
    run.map(({ piece }) => piece).reverse(),
  );
}

export function mergeSpans(spans: LookSpan[]): LookSpan[] {
  return runsOf(spans, (span, last) => isSameLook(span.look, last.look)).map((run) => ({
    text: run.map(({ text }) => text).join(''),
    look: run[0].look,
  }));
}

/** Joins lines into running text, and mends the words that were split between them. */
export function joinLines(lines: LookSpan[][]): LookSpan[] {
  const joined = lines.flatMap((spans, index) => {
    const [last, next] = [spans.at(-1), lines[index + 1]?.[0]];
    return last && next ? spans.with(-1, { ...last, text: endBefore(last.text, next.text) }) : spans;
  });
  return mergeSpans(joined);
}

/** How a line's text ends where the next line's follows it. */
export function endBefore(end: string, next: string): string {
  const lastTwo = end.slice(-2);
  if (isWrittenWithoutSpaces(end.slice(-1) + next.charAt(0))) return end;
  if (!/\S[-‐]/.test(lastTwo) || CONJUNCTION.test(next)) return `${end} `;
  return /^\p{L}/u.test(lastTwo) && startsInLowerCase(next) ? end.slice(0, -1) : end;
}
