import { around, holds, type Box, type Extent } from '../layout/boxes';
import type { PlacedParagraph } from '../layout/listing';
import type { Alignment, LookSpan, TextBlock, TextLine, Word } from '../layout/model';

/** Text that is set in one piece: a paragraph, or the part of one between its marker and its tabs. */
export interface TextArea extends Box {
  /** What it is to say. */
  spans: LookSpan[];
  /** Where its old text stands. */
  lines: TextLine[];
  words: Word[];
  alignment: Alignment;
  angle: number;
  /** The column or cell that it must stay in. */
  frame: Extent;
  /** Any other area keeps the very glyphs that it has. */
  isRedrawn: boolean;
}

/** All the text of a page. */
export function areasOf(
  paragraphs: PlacedParagraph[],
  newSpans: Map<TextBlock, LookSpan[]>,
  words: Word[],
): TextArea[] {
  const areas = paragraphs.flatMap(({ block }) => {
    const own = words.filter(
      (word) =>
        word.angle === block.angle && holds(block, word) && block.lines.some((line) => holds(line, word)),
    );
    return areasOfBlock(block, newSpans.get(block) ?? block.spans, own);
  });
  redrawThoseDrawnTogether(areas);
  return areas;
}

function areasOfBlock(block: TextBlock, spans: LookSpan[], words: Word[]): TextArea[] {
  const { angle, frame, marker, tabs } = block;
  const area = (
    lines: TextLine[],
    before: LookSpan[],
    after: LookSpan[],
    alignment: Alignment,
  ): TextArea => ({
    ...around(lines),
    spans: after,
    lines,
    words: words.filter((word) => lines.some((line) => holds(line, word))),
    alignment,
    angle,
    frame,
    isRedrawn: wordingOf(before) !== wordingOf(after),
  });

  const lefts = [...(marker ? [marker.textLeft] : []), ...tabs.map(({ left }) => left)];
  const [before, after] = [partsOf(block.spans, block), partsOf(spans, block)];
  const [first, ...others] = block.lines;
  const hasParts = lefts.length > 0 && before.length === lefts.length + 1 && after.length === before.length;
  if (!first || !hasParts) return [area(block.lines, block.spans, spans, block.alignment)];

  return [first.left, ...lefts].map((left, index) => {
    const limit = lefts[index];
    const inPart = words.filter((word) => holds({ ...first, left, right: limit ?? first.right }, word));
    const line = { ...first, left, right: Math.max(left, around(inPart).right) };
    const isLast = limit === undefined;
    const endsAtMargin = isLast && tabs.length > 0 && others.length === 0 && frame.right - line.right < 2;
    const usual = block.alignment === 'justify' ? 'justify' : 'left';
    return area(
      isLast ? [line, ...others] : [line],
      before[index] ?? [],
      after[index] ?? [],
      endsAtMargin ? 'right' : usual,
    );
  });
}

const wordingOf = (spans: LookSpan[]): string => spans.map(({ text }) => text).join('');

/** Cuts text after the block's marker and at each tab. */
function partsOf(spans: LookSpan[], { marker }: TextBlock): LookSpan[][] {
  let markerEnd = marker && wordingOf(spans).startsWith(`${marker.text} `) ? marker.text.length : -1;
  const parts: LookSpan[][] = [[]];
  for (const { text, look } of spans) {
    const endsMarker = markerEnd >= 0 && markerEnd < text.length;
    const tabbed = endsMarker ? `${text.slice(0, markerEnd)}\t${text.slice(markerEnd + 1)}` : text;
    markerEnd -= text.length;
    for (const [index, piece] of tabbed.split('\t').entries()) {
      if (index > 0) parts.push([]);
      if (piece !== '') parts.at(-1)?.push({ text: piece, look });
    }
  }
  return parts;
}

/** Text is removed from one move of the pen to the next, and that can reach across a table's row. */
function redrawThoseDrawnTogether(areas: TextArea[]): void {
  const startsOf = ({ words }: TextArea): string[] => [
    ...new Set(words.flatMap(({ penStarts = [] }) => penStarts.map(String))),
  ];
  const sharing = Map.groupBy(
    areas.flatMap((area) => startsOf(area).map((start) => ({ start, area }))),
    ({ start }) => start,
  );
  const withTheirFellows = (some: TextArea[]): Set<TextArea> => {
    const all = new Set(some);
    for (const area of all)
      for (const other of startsOf(area).flatMap((start) => sharing.get(start) ?? [])) all.add(other.area);
    return all;
  };
  // What can't be read can't be set again, and its numbers would come out wrong.
  const garbled = withTheirFellows(areas.filter(({ words }) => words.some(({ look }) => look.isGarbled)));
  for (const area of withTheirFellows(areas.filter(({ isRedrawn }) => isRedrawn)))
    area.isRedrawn = !garbled.has(area);
}
