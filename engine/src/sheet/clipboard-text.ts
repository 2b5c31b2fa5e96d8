// Cells as spreadsheets put them on the clipboard: tabs between cells, and a line for each row.
import { FolioError } from '@folio/contract/errors';
import { heightOf, intersection, widthOf, type Area } from './model/address';
import { cellAt, columnAt, storedArea, type Sheet } from './model/sheet';
import { textOfCell, type OpenWorkbook } from './open';

/** Android's clipboard fails at about a megabyte. */
const MAX_COPIED_CELLS = 50_000;
const FIELD = /(?:"((?:[^"]|"")*)"|([^\t\n]*))(\t|\n|$)/gy;

/** What the visible cells show. One that is out of date gives nothing. */
export function cellsAsText(open: OpenWorkbook, sheet: Sheet, selected: Area): string {
  const area = intersection(selected, storedArea(sheet));
  if (!area) return '';
  if (heightOf(area) * widthOf(area) > MAX_COPIED_CELLS) throw new FolioError('tooManyCells');
  const run = (first: number, length: number): number[] =>
    Array.from({ length }, (_, index) => first + index);
  const rows = run(area.top, heightOf(area)).filter((row) => !sheet.rows[row]?.isHidden);
  const columns = run(area.left, widthOf(area)).filter((column) => !columnAt(sheet, column)?.isHidden);
  const fieldAt = (row: number, column: number): string => {
    const cell = cellAt(sheet, { row, column });
    const text = cell && cell.doubt !== 'outOfDate' ? textOfCell(open, cell) : '';
    return /[\t\n]|^"/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
  };
  return rows.map((row) => columns.map((column) => fieldAt(row, column)).join('\t')).join('\n');
}

export function textAsRows(text: string): string[][] {
  const rows: string[][] = [[]];
  for (const [, quoted, plain = '', end] of text.replace(/\r\n?/g, '\n').replace(/\n$/, '').matchAll(FIELD)) {
    rows.at(-1)?.push(quoted?.replaceAll('""', '"') ?? plain);
    if (end === '') break;
    if (end === '\n') rows.push([]);
  }
  return rows;
}
