// What the end of a page or a column has cut in two is put together again.
import { sharedWidth, type Extent } from '../../../pdf/layout/boxes';
import { endsSentence, isFigure, startsInLowerCase } from '../../../pdf/layout/letters';
import { endBefore } from '../../../pdf/layout/spans';
import { pairsOf } from '../../../pdf/layout/statistics';
import { textOfCell, type Block, type Paragraph, type Row, type Table } from '../model';

const MAX_HEADING_ROWS = 4;

/** Adds the blocks of the next page or column to `blocks`. */
export function continueWith(blocks: Block[], next: Block[]): void {
  const last = blocks.at(-1);
  const [first, second] = next;
  const startsWithTable =
    first?.kind === 'paragraph' &&
    first.runs.length === 0 &&
    !first.pictures?.length &&
    second?.kind === 'table';
  let taken = 0;
  if (last?.kind === 'table' && startsWithTable && continueTable(last, second, first.startsPage)) taken = 2;
  if (last?.kind === 'paragraph' && first?.kind === 'paragraph' && continueParagraph(last, first)) taken = 1;
  blocks.push(...next.slice(taken));
}

function continueParagraph(paragraph: Paragraph, rest: Paragraph): boolean {
  const [end, start] = [paragraph.runs.at(-1), rest.runs[0]];
  if (!end || !start || paragraph.headingLevel || rest.startsPage || rest.marker || rest.pictures?.length)
    return false;
  if (endsSentence(end.text) || !startsInLowerCase(start.text) || end.size !== start.size) return false;
  paragraph.runs = [
    ...paragraph.runs.with(-1, { ...end, text: endBefore(end.text, start.text) }),
    ...rest.runs,
  ];
  return true;
}

/** A column without lines is not found on a page where it is empty, so either part may have fewer columns. */
function continueTable(table: Table, rest: Table, isAfterPageBreak = false): boolean {
  if (isAfterPageBreak && repeatedRows(table, rest) === 0) return false;
  const [coarse, fine] = rest.columnEdges.length > table.columnEdges.length ? [table, rest] : [rest, table];
  const isSameShape = coarse.columnEdges.length === fine.columnEdges.length;
  const places = placesOf(coarse, fine);
  const linesUp = places !== undefined && places.length >= 0.6 * (fine.columnEdges.length - 1);
  if (!linesUp && !(isSameShape && repeatedRows(table, rest) > 0)) return false;
  if (places && !isSameShape) moveColumns(coarse, places);

  const repeated = repeatedRows(table, rest);
  for (const row of table.rows.slice(0, repeated)) row.isHeading = true;
  table.columnEdges = fine.columnEdges;
  table.rows.push(...rest.rows.slice(repeated));
  return true;
}

const columnsOf = ({ columnEdges }: Table): Extent[] =>
  pairsOf(columnEdges).map(([left, right]) => ({ left, right }));

/** For each column of `coarse`, that of `fine` which it lies under, if each has its own. */
function placesOf(coarse: Table, fine: Table): number[] | undefined {
  const places = columnsOf(coarse).map((column) => {
    const overlaps = columnsOf(fine).map((other) => sharedWidth(column, other));
    return overlaps.indexOf(Math.max(1, ...overlaps));
  });
  return pairsOf([-1, ...places]).every(([before, place]) => place > before) ? places : undefined;
}

function moveColumns({ rows }: Table, places: number[]): void {
  for (const cell of rows.flatMap(({ cells }) => cells)) {
    const [first = 0, last = first] = [places[cell.column], places[cell.column + cell.columnSpan - 1]];
    Object.assign(cell, { column: first, columnSpan: last - first + 1 });
  }
}

/** How many rows at the start of `rest` only repeat the table's heading. An entry that comes twice is not one. */
function repeatedRows(table: Table, rest: Table): number {
  const textsOf = (row?: Row): string[] => row?.cells.map(textOfCell).filter(Boolean) ?? [];
  const isRepeated = (index: number): boolean => {
    const texts = textsOf(rest.rows[index]);
    const isEntry =
      texts.some((text) => isFigure(text) && /\d[.,]\d\d\b/.test(text)) || texts.every(isFigure);
    return !isEntry && texts.join('\t') === textsOf(table.rows[index]).join('\t');
  };
  let count = 0;
  while (count < MAX_HEADING_ROWS && isRepeated(count)) count++;
  const isWhole = rest.rows
    .slice(0, count)
    .every(({ cells }, index) => cells.every(({ rowSpan }) => index + rowSpan <= count));
  return isWhole ? count : 0;
}
