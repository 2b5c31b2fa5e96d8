import {
  areaOf,
  around,
  boxOf,
  holds,
  sharedWidth,
  touches,
  turned,
  widthOf,
  type Box,
  type Extent,
} from './boxes';
import { isPhrase, splitIntoBands, type Item } from './columns';
import { takeFigures } from './figures';
import { markHeadings } from './headings';
import { linesOf, phrasesOf, type Line } from './lines';
import {
  blocksOf,
  type Band,
  type Block,
  type PageLayout,
  type PageMarks,
  type TextBlock,
  type Word,
} from './model';
import { joinRules, takeUnderlines, type Rules } from './rules';
import { runningLinesOf, type RunningLines } from './running';
import { prevailing, runsOf } from './statistics';
import { takeRuledTables } from './tables/ruled';
import { withUnruledTables } from './tables/unruled';
import { textBlockOf, textBlocksOf } from './text-blocks';

const MIN_DIVIDER_POINTS = 60;

/** A page turned so that most of its text is upright. */
interface UprightPage {
  angle: number;
  box: Box;
  marks: PageMarks;
  lines: Line[];
  rules: Rules;
}

/** Finds the structure of a document's pages, whether their words were drawn by a PDF or recognised in a picture. */
export function analyseLayout(marks: PageMarks[]): PageLayout[] {
  const pages = marks
    .map(uprightPage)
    .map((page, index, all) => layOut(page, runningLinesOf(page, index, all)));
  markHeadings(pages);
  return pages;
}

function uprightPage(shown: PageMarks): UprightPage {
  const angle = prevailing(shown.words, (word) => word.angle) ?? 0;
  const turn = <T extends Box>(boxes: T[]): T[] => boxes.map((box) => turned(box, -angle));
  const { rules, fills, pictures, shapes } = shown;
  const marks = {
    ...shown,
    rules: turn(rules),
    fills: turn(fills),
    pictures: turn(pictures),
    shapes: turn(shapes),
  };
  const { horizontal, vertical } = joinRules(marks.rules);
  const phrases = phrasesOf(
    marks.words.filter((word) => word.angle === angle),
    vertical,
  );
  return {
    angle,
    box: turned(boxOf({ x: 0, y: 0, ...marks.size }), -angle),
    marks,
    rules: { horizontal: takeUnderlines(horizontal, phrases), vertical },
    lines: linesOf(phrases),
  };
}

function layOut(
  { angle, box, marks, lines, rules }: UprightPage,
  { header, footer, printedNumber }: RunningLines,
): PageLayout {
  const body = lines.filter((line) => !header.includes(line) && !footer.includes(line));
  const { tables, rest: outsideTables } = takeRuledTables(
    body.flatMap(({ phrases }) => phrases),
    rules,
  );
  const { figures, rest } = takeFigures(marks, outsideTables, tables);
  const frame = textFrame([...lines, ...tables], box);
  const bands = bandsOf([...rest, ...tables, ...figures], frame, rules);
  const running = (edge: Line[], role: TextBlock['role']): TextBlock[] =>
    edge.map((line) => ({ ...textBlockOf([line], frame), role, marker: undefined }));
  addDividers(bands, rules);
  addFills(bands, marks);
  return {
    ...box,
    angle,
    header: running(header, 'header'),
    bands,
    asides: placeTurnedText(
      marks.words.filter((word) => word.angle !== angle),
      bands,
      angle,
    ),
    footer: running(footer, 'footer'),
    printedNumber,
  };
}

/** Short lines don't show where the right margin is. It is then taken to be as wide as the left one. */
function textFrame(content: Box[], page: Box): Extent {
  if (content.length === 0) return page;
  const { left, right } = around(content);
  const margin = Math.min(left - page.left, page.right - right);
  const isFilled = widthOf({ left, right }) > 0.85 * (widthOf(page) - 2 * margin);
  return isFilled ? { left, right } : { left: page.left + margin, right: page.right - margin };
}

function bandsOf(items: Item[], frame: Extent, rules: Rules): Band[] {
  return splitIntoBands(items).map((columns) => ({
    columns: columns.map((column) => {
      const { left, right } = columns.length === 1 ? frame : around(column);
      const blocks =
        columns.length === 1
          ? columnBlocks(column, frame, rules)
          : blocksOf({ bands: bandsOf(column, { left, right }, rules) });
      return { left, right, blocks };
    }),
  }));
}

function columnBlocks(items: Item[], frame: Extent, rules: Rules): Block[] {
  const isLine = (part: Line | Block): part is Line => 'phrases' in part;
  const placed = items.filter((item) => 'kind' in item);
  const byTop = (a: Box, b: Box): number => a.top - b.top;
  const stretches = (parts: (Line | Block)[]): (Line | Block)[][] =>
    runsOf(parts, (part, last) => isLine(part) && isLine(last));
  const withTables = stretches(
    [...linesOf(items.filter(isPhrase)), ...placed.filter(({ kind }) => kind === 'table')].sort(byTop),
  ).flatMap((parts) => (parts.every(isLine) ? withUnruledTables(parts, rules) : parts));
  const blocks = stretches(withTables).flatMap((parts): Block[] =>
    parts.every(isLine) ? textBlocksOf(parts, frame) : parts.filter((part) => 'kind' in part),
  );
  for (const figure of placed.filter(({ kind }) => kind === 'figure')) insertByTop(blocks, figure);
  return blocks;
}

function insertByTop(blocks: Block[], block: Block): void {
  blocks.splice(blocks.findLastIndex(({ top }) => top <= block.top) + 1, 0, block);
}

function addDividers(bands: Band[], { horizontal }: Rules): void {
  const blocks = blocksOf({ bands });
  const columns = bands.flatMap((band) => band.columns);
  const { bottom } = around(blocks);
  for (const rule of horizontal) {
    const isTaken = blocks.some((block) => touches(block, rule, block.kind === 'text' ? 0 : 5));
    if (isTaken || widthOf(rule) < MIN_DIVIDER_POINTS || rule.top > bottom) continue;
    const column = columns.findLast(
      (one) => sharedWidth(one, rule) > 0.8 * widthOf(rule) && around(one.blocks).top < rule.top,
    );
    if (column) insertByTop(column.blocks, { kind: 'rule', ...rule });
  }
}

function addFills(bands: Band[], { fills, size }: PageMarks): void {
  const patches = fills.filter((fill) => areaOf(fill) < 0.7 * size.width * size.height);
  for (const block of blocksOf({ bands })) {
    if (block.kind !== 'table' && block.kind !== 'text') continue;
    for (const part of block.kind === 'table' ? block.cells : [block]) {
      const color = patches.findLast(
        (fill) => holds(fill, part) && sharedWidth(fill, part) > 0.6 * widthOf(part),
      )?.color;
      if (color !== '#ffffff') part.fill = color;
    }
  }
}

/** Gives text at another angle to the cell or figure that it stands in, and returns the rest. */
function placeTurnedText(words: Word[], bands: Band[], pageAngle: number): TextBlock[] {
  const homes = blocksOf({ bands }).flatMap((block): (Box & { paragraphs: TextBlock[] })[] => {
    if (block.kind === 'table') return block.cells;
    return block.kind === 'figure' ? [block] : [];
  });
  const paragraphs = Array.from(new Set(words.map(({ angle }) => angle))).flatMap((angle) => {
    const phrases = phrasesOf(
      words.filter((word) => word.angle === angle),
      [],
    );
    return runsOf(phrases, (phrase, last) => touches(phrase, last, phrase.size / 2)).flatMap((run) =>
      textBlocksOf(linesOf(run), around(run)),
    );
  });
  return paragraphs.filter((paragraph) => {
    const home = homes.find((box) => holds(box, turned(paragraph, paragraph.angle - pageAngle)));
    home?.paragraphs.push(paragraph);
    return !home;
  });
}
