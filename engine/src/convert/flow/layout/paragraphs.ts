import { widthOf, type Extent } from '../../../pdf/layout/boxes';
import { sizeOf } from '../../../pdf/layout/headings';
import type { LookSpan, TextBlock } from '../../../pdf/layout/model';
import type { Paragraph, Run } from '../model';

const SINGLE_SPACING = 1.15;
const LEADER_DOTS = /\s*(\. ?){4,}\s*/;

/** From one baseline to the next. */
function lineHeightOf(block: TextBlock): number {
  const [first, last] = [block.lines[0], block.lines.at(-1)];
  return first && last && first !== last
    ? (last.baseline - first.baseline) / (block.lines.length - 1)
    : SINGLE_SPACING * sizeOf(block);
}

/** Where a word processor would start the block's first line. It puts a line's spacing above its letters. */
export const lineTopOf = (block: TextBlock): number => block.top + sizeOf(block) - lineHeightOf(block);

/** `frame` is what the paragraph's indents will be measured from. */
export function paragraphOf(block: TextBlock, frame: Extent): Paragraph {
  const marker = block.role === 'body' ? block.marker : undefined;
  const runs = withoutFirst(block.spans, marker ? marker.text.length + 1 : 0).map(({ text, look }): Run => ({
    ...look,
    text,
  }));
  const paragraph: Paragraph = {
    kind: 'paragraph',
    runs,
    headingLevel: block.level,
    marker: marker?.text,
    alignment: block.alignment,
    indent: indentOf(block, frame, marker?.textLeft),
    tabs: block.tabs.map((tab) => tabStopFor(tab, frame)),
    lineHeight: lineHeightOf(block),
    fill: block.fill,
  };
  return block.role === 'contents' ? withLeader(paragraph, block.right - frame.left) : paragraph;
}

function withoutFirst(spans: LookSpan[], characters: number): LookSpan[] {
  const [first, ...rest] = spans;
  if (!first || characters === 0) return spans;
  return first.text.length > characters
    ? [{ ...first, text: first.text.slice(characters) }, ...rest]
    : withoutFirst(rest, characters - first.text.length);
}

function indentOf(block: TextBlock, frame: Extent, textLeft: number | undefined): Paragraph['indent'] {
  const [before, after] = [block.left - frame.left, frame.right - block.right];
  if (block.alignment === 'center')
    return { left: Math.max(0, before - after), right: Math.max(0, after - before), firstLine: 0 };
  if (block.alignment === 'right') return { left: 0, right: Math.max(0, after - 2), firstLine: 0 };
  const [first = block, second] = block.lines;
  const left = textLeft ?? (second ?? first).left;
  // Only justified text shows where its right edge is.
  const right =
    block.alignment === 'justify' && after > sizeOf(block) && Math.abs(after - before) < widthOf(frame) / 10
      ? after - 2
      : 0;
  return { left: Math.max(0, left - frame.left), right, firstLine: first.left - left };
}

function tabStopFor({ left, right }: Extent, frame: Extent): NonNullable<Paragraph['tabs']>[number] {
  const endsTheLine = frame.right - right < 8 && right - left < widthOf(frame) / 2;
  return endsTheLine
    ? { position: right - frame.left, alignment: 'right' }
    : { position: left - frame.left, alignment: 'left' };
}

/** The row of dots in a table of contents becomes a tab, which keeps its length in any font. */
function withLeader(paragraph: Paragraph, position: number): Paragraph {
  const dotted = paragraph.runs.findIndex(({ text }) => LEADER_DOTS.test(text));
  if (dotted < 0) return paragraph;
  const runs = paragraph.runs.map((run, index) => {
    if (index === dotted) return { ...run, text: run.text.replace(LEADER_DOTS, '\t') };
    return index > dotted ? { ...run, text: run.text.trim() } : run;
  });
  const tabs = paragraph.tabs?.filter((tab) => tab.position < position / 3) ?? [];
  return {
    ...paragraph,
    runs,
    alignment: 'left',
    tabs: [...tabs, { position, alignment: 'right', hasDots: true }],
  };
}

/** Makes the place where a header or footer prints `pageNumber` a field. */
export function withPageNumber(paragraph: Paragraph, pageNumber: number | undefined): Paragraph {
  const pattern = new RegExp(`(?<![\\w.,/])(?<!\\w-)${pageNumber}(?![\\w]|[.,-]\\d)`);
  const at = paragraph.runs.findIndex(({ text }) => pattern.test(text));
  const run = paragraph.runs[at];
  if (pageNumber === undefined || !run) return paragraph;
  const start = run.text.search(pattern);
  const parts = [
    { ...run, text: run.text.slice(0, start) },
    { ...run, text: String(pageNumber), isPageNumber: true },
    { ...run, text: run.text.slice(start + String(pageNumber).length) },
  ];
  return { ...paragraph, runs: paragraph.runs.toSpliced(at, 1, ...parts.filter(({ text }) => text !== '')) };
}
