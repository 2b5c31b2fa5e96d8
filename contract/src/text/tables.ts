import { textOf, type Paragraph } from '../engine/paragraphs';

export interface TextTable {
  /** The text of each cell, row by row. */
  rows: string[][];
  /** The place of its first paragraph in the document's list. */
  start: number;
}

/** Puts the paragraphs that stand in cells together again. */
export function tablesIn(paragraphs: Paragraph[]): TextTable[] {
  const tables = new Map<number, TextTable>();
  for (const paragraph of paragraphs) {
    const { cell, location } = paragraph;
    if (!cell) continue;
    const table = tables.get(cell.table) ?? { rows: [], start: location.paragraph };
    const row = (table.rows[cell.row] ??= []);
    row[cell.column] = `${row[cell.column] ?? ''} ${textOf(paragraph)}`.replace(/\s+/g, ' ').trim();
    tables.set(cell.table, table);
  }
  return [...tables.values()].map(({ rows, start }) => ({
    start,
    rows: rows.filter(Boolean).map((row) => Array.from(row, (text = '') => text)),
  }));
}
