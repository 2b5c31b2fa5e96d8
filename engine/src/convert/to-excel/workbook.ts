import type { WrittenDocument } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { groupBy } from '../../group-by';
import { writeOffice } from '../../ooxml/office-file';
import type { CallContext } from '../../page/context';
import { areaAt } from '../../sheet/model/address';
import { MAX_TEXT_LENGTH } from '../../sheet/model/cell';
import { newWorkbook, type NewCell, type NewSheet } from '../../sheet/write/new-workbook';
import { inReadingOrder, textOfCell, textOfParagraph, type Cell, type Flow, type Table } from '../flow/model';
import type { Task } from '../task';
import { tablesOf } from './tables';
import { columnReader, conventionOf, type Convention } from './values';

/** Marks the cells that were read from a picture. */
const TO_CHECK_FILL = '#FFF2CC';
const TEXT_FORMAT = '@';
/** In digits. */
const COLUMN_WIDTH = { min: 6, max: 60 };

/** Writes each table as a sheet. */
export async function writeTables(
  context: CallContext,
  flow: Flow,
  { file, out, locale }: Task,
): Promise<WrittenDocument> {
  const sheets = sheetsOf(flow, locale.startsWith('de') ? 'Tabelle' : 'Table');
  return writeOffice(context, out, {
    zip: await newWorkbook(sheets),
    extension: 'xlsx',
    password: file.password,
  });
}

function sheetsOf(flow: Flow, title: string): NewSheet[] {
  const blocks = flow.flatMap((section) => inReadingOrder(section.blocks));
  const tables = tablesOf(flow);
  if (tables.length === 0) throw new FolioError('noTables', 'The document has no table.');
  const prose = blocks.filter((block) => block.kind === 'paragraph').map(textOfParagraph);
  const convention = conventionOf(tables.flatMap(cellsOf).map(textOfCell), prose);
  return tables.map((table, index) => ({ name: `${title} ${index + 1}`, ...sheetOf(table, convention) }));
}

const cellsOf = ({ rows }: Table): Cell[] => rows.flatMap(({ cells }) => cells);

function sheetOf(table: Table, convention: Convention): Omit<NewSheet, 'name'> {
  const byColumn = groupBy(cellsOf(table), ({ column }) => column);
  const columns = Array.from(
    { length: Math.max(...byColumn.keys()) + 1 },
    (_, column) => byColumn.get(column) ?? [],
  );
  const readers = columns.map((cells) => columnReader(cells.map(textOfCell), convention));
  return {
    rows: table.rows.map(({ cells }) => {
      const row: NewCell[] = [];
      for (const cell of cells) {
        const text = textOfCell(cell).slice(0, MAX_TEXT_LENGTH);
        const typed = readers[cell.column]?.(text) ?? { value: text };
        // The text format keeps Excel from reading "01067" or "=A1" anew when the cell is edited.
        const numberFormat =
          typed.numberFormat ?? (/^[\d=+@-]/.test(text) && text.length < 255 ? TEXT_FORMAT : undefined);
        row[cell.column] = { ...styleOf(cell, text), ...typed, numberFormat };
      }
      return row;
    }),
    columnWidths: columns.map(widthFor),
    merges: table.rows.flatMap(({ cells }, row) =>
      cells
        .filter(({ rowSpan, columnSpan }) => rowSpan * columnSpan > 1)
        .map(({ column, rowSpan, columnSpan }) => areaAt({ row, column }, rowSpan, columnSpan)),
    ),
  };
}

function widthFor(cells: Cell[]): number {
  const lines = cells
    .filter(({ columnSpan }) => columnSpan === 1)
    .flatMap((cell) => textOfCell(cell).split('\n'));
  return Math.min(
    COLUMN_WIDTH.max,
    lines.reduce((width, line) => Math.max(width, Math.ceil(1.1 * line.length) + 2), COLUMN_WIDTH.min),
  );
}

function styleOf({ paragraphs, borders = {}, fill }: Cell, text: string): Omit<NewCell, 'value'> {
  const runs = paragraphs.flatMap((paragraph) => paragraph.runs);
  return {
    bold: (runs.length > 0 && runs.every(({ bold }) => bold)) || undefined,
    fill: runs.some(({ isRecognized }) => isRecognized) ? TO_CHECK_FILL : fill,
    color: fill && runs[0]?.color,
    borders: Object.fromEntries(
      Object.entries(borders)
        .filter(([, color]) => color)
        .map(([side]) => [side, 'thin']),
    ),
    vertical: 'top',
    wraps: text.includes('\n') || text.length > COLUMN_WIDTH.max || undefined,
  };
}
