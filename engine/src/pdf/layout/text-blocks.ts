import { around, centerOf, sharedWidth, widthOf, type Extent } from './boxes';
import { endsSentence, isBullet, isRightToLeft, isWrittenWithoutSpaces, startsInLowerCase } from './letters';
import { markerOf, wordsOf, type Line } from './lines';
import type { Alignment, TextBlock } from './model';
import { joinLines, lineSpans, tabsOf } from './spans';
import { median, pairsOf, runsOf, shareOf } from './statistics';

/** Double spacing, in font sizes from one baseline to the next. */
const MAX_PITCH = 2.5;
const SINGLE_PITCH = 1.2;
/** Lines at least this long were wrapped, even where their column has room for more. */
const PROSE_EMS = 22;
const MAX_ADDRESS_LINES = 8;
const MAX_ADDRESS_POINTS = 180;

const CAPTION = /^(fig(ure|\.)|table|abb(ildung|\.)|tab(elle|\.))\s*\d+([.-]\d+)*\s*([.:–—-](?!\d)|$)/i;
const CONTENTS_ENTRY = /(\. ?){4}\s*[\divx]+$/;

/** Joins the lines of one column or cell into paragraphs. */
export function textBlocksOf(lines: Line[], frame: Extent, { isCell = false } = {}): TextBlock[] {
  const pitches = pairsOf(lines)
    .filter(([above, line]) => isSameType(above, line) && readsOn(above, line))
    .map(([above, line]) => pitchOf(above, line));
  const usualPitch = Math.max(SINGLE_PITCH, median(pitches.filter((pitch) => pitch < MAX_PITCH)) ?? 1.35);
  const stacks = runsOf(
    lines,
    (line, above) =>
      isSameType(above, line) &&
      sharedWidth(above, line) > 0 &&
      pitchOf(above, line) < usualPitch * (readsOn(above, line) ? 1.35 : 1.18),
  );
  return stacks.flatMap((stack) => {
    if (!isCell && isAddress(stack)) return stack.map((line) => textBlockOf([line], frame));
    // Lines that each end a sentence say nothing of where the text would have wrapped.
    const room =
      stack.length > 3 && shareOf(stack, ({ text }) => endsSentence(text)) > 0.7 ? frame : around(stack);
    return runsOf(
      stack,
      (line, above, paragraph) => isWrapped(above, line, room, frame) && linesUp(paragraph, above, line),
    ).map((paragraph) => textBlockOf(paragraph, frame));
  });
}

const pitchOf = (above: Line, line: Line): number => (line.baseline - above.baseline) / line.size;
const isBold = (line: Line): boolean => wordsOf(line).every(({ look }) => look.bold);

function readsOn(above: Line, line: Line): boolean {
  return (
    !endsSentence(above.text) &&
    (startsInLowerCase(line.text) ||
      (isWrittenWithoutSpaces(line.text) && widthOf(above) > PROSE_EMS * above.size))
  );
}

/** A few short lines, none of which goes on with the sentence above. */
function isAddress(stack: [Line, ...Line[]]): boolean {
  const isSmall = stack.length <= MAX_ADDRESS_LINES && widthOf(around(stack)) < MAX_ADDRESS_POINTS;
  return isSmall && !isBold(stack[0]) && !pairsOf(stack).some(([above, line]) => readsOn(above, line));
}

function isSameType(above: Line, line: Line): boolean {
  const isSameWeight =
    isBold(above) === isBold(line) || wordsOf(above).at(-1)?.look.bold === wordsOf(line)[0]?.look.bold;
  return Math.abs(above.size / line.size - 1) < 0.08 && isSameWeight;
}

/** Whether `line` starts where it does only because its first word had no room in the line above. */
function isWrapped(above: Line, line: Line, stack: Extent, frame: Extent): boolean {
  if (tabsOf(line).length > 0 || CONTENTS_ENTRY.test(above.text)) return false;
  if (tabsOf(above).some(({ left }) => Math.abs(left - line.left) > 1)) return false;
  const marker = markerOf(line);
  if (
    marker &&
    (isBullet(marker.text) ||
      line.phrases.length > 1 ||
      endsSentence(above.text) ||
      markerOf(above) ||
      line.left < above.left - 1)
  )
    return false;
  const [word = line] = wordsOf(line);
  const needed = (isWrittenWithoutSpaces(line.text) ? line.size : widthOf(word)) + line.size;
  const room = widthOf(stack) > PROSE_EMS * line.size || readsOn(above, line) ? stack : frame;
  const startsAtTheLeft = !isRightToLeft(line.text) && above.left - stack.left < 4 * line.size;
  return (
    (startsAtTheLeft ? room.right - above.right : widthOf(room) - widthOf(above)) <
    needed + (readsOn(above, line) ? 3 * line.size : 0)
  );
}

/** Only a paragraph's first line may start elsewhere than the others. */
function linesUp(paragraph: Line[], above: Line, line: Line): boolean {
  const isNear = (a: number, b: number): boolean => Math.abs(a - b) < 0.6 * line.size;
  if (
    isNear(above.left, line.left) ||
    (isNear(centerOf(above), centerOf(line)) && !isNear(above.right, line.right))
  )
    return true;
  if (isRightToLeft(line.text)) return isNear(above.right, line.right);
  if (readsOn(above, line)) return true;
  if (paragraph.length > 1) return false;
  const hangsUnderAWord = wordsOf(above)
    .slice(1, 3)
    .some(({ left }) => Math.abs(left - line.left) < 1);
  return line.left < above.left
    ? above.left - line.left < 6 * line.size
    : hangsUnderAWord || !endsSentence(above.text);
}

export function textBlockOf(lines: [Line, ...Line[]], frame: Extent): TextBlock {
  const [first] = lines;
  return {
    kind: 'text',
    ...around(lines),
    role: roleOf(first.text),
    marker: isRightToLeft(first.text) ? undefined : markerOf(first),
    spans: joinLines(lines.map(lineSpans)),
    tabs: tabsOf(first),
    lines: lines.map(({ left, top, right, bottom, baseline }) => ({ left, top, right, bottom, baseline })),
    alignment: alignmentOf(lines, frame),
    angle: wordsOf(first)[0]?.angle ?? 0,
    frame: { left: frame.left, right: frame.right },
  };
}

function roleOf(text: string): TextBlock['role'] {
  if (CONTENTS_ENTRY.test(text)) return 'contents';
  return CAPTION.test(text) ? 'caption' : 'body';
}

function alignmentOf(lines: [Line, ...Line[]], frame: Extent): Alignment {
  const [first] = lines;
  const agree = (values: number[]): boolean => Math.max(...values) - Math.min(...values) < first.size / 3;
  const [lefts, rights] = [lines.map(({ left }) => left), lines.map(({ right }) => right)];
  if (tabsOf(first).length > 0) return 'left';
  if (lines.length > 2 && agree(lefts.slice(1)) && agree(rights.slice(0, -1))) return 'justify';
  if (!agree(lefts) && agree(lines.map(centerOf))) return 'center';
  if (!agree(lefts) && agree(rights) && !markerOf(first)) return 'right';
  if (lines.length > 1) return 'left';

  const [before, after] = [first.left - frame.left, frame.right - first.right];
  if (before < 0.8 * first.size) return 'left';
  if (Math.abs(before - after) < Math.min(first.size, before / 2)) return 'center';
  return after < 0.8 * first.size ? 'right' : 'left';
}
