import {
  inReadingOrder,
  textOfCell,
  type Block,
  type Flow,
  type Row,
  type Section,
  type Table,
} from '../flow/model';

/** A table that reaches this share of the page's width may have had no room for its next column. */
const FULL_WIDTH_SHARE = 0.65;
const MIN_ROWS_TO_JOIN = 4;

/** The tables that hold any text. One that was too wide for its page is put together again. */
export function tablesOf(flow: Flow): Table[] {
  const tables: Table[] = [];
  for (const section of flow) {
    const blocks = inReadingOrder(section.blocks);
    for (const [index, block] of blocks.entries()) {
      if (block.kind !== 'table') continue;
      const whole = isRightPart(block, blocks.slice(Math.max(0, index - 2), index), section)
        ? tables.pop()
        : undefined;
      tables.push(whole ? sideBySide(whole, block) : block);
    }
  }
  return tables.filter(({ rows }) => rows.some(({ cells }) => cells.some(textOfCell)));
}

/** It starts the next page with the same rows, under other headings and with other labels. */
function isRightPart(table: Table, [left, between]: Block[], { size, margins }: Section): boolean {
  if (left?.kind !== 'table' || between?.kind !== 'paragraph' || !between.startsPage) return false;
  const reach = margins.left + (left.columnEdges.at(-1) ?? 0);
  if (
    reach < FULL_WIDTH_SHARE * size.width ||
    left.rows.length !== table.rows.length ||
    table.rows.length < MIN_ROWS_TO_JOIN
  )
    return false;
  const labelOf = (row: Row | undefined): string => row?.cells.map(textOfCell)[0] ?? '';
  return [0, -1].every((at) => labelOf(left.rows.at(at)) !== labelOf(table.rows.at(at)));
}

function sideBySide(left: Table, right: Table): Table {
  const offset = left.columnEdges.length - 1;
  const shift = (left.columnEdges.at(-1) ?? 0) - (right.columnEdges[0] ?? 0);
  return {
    kind: 'table',
    columnEdges: [...left.columnEdges, ...right.columnEdges.slice(1).map((edge) => edge + shift)],
    rows: left.rows.map((row, index) => ({
      ...row,
      cells: [
        ...row.cells,
        ...(right.rows[index]?.cells ?? []).map((cell) => ({ ...cell, column: cell.column + offset })),
      ],
    })),
  };
}
