// How rows and cells change. It all goes through the journal.
import type { Address } from './address';
import type { Cell } from './cell';
import type { Row, Sheet } from './sheet';
import type { Workbook } from './workbook';

export function newRow(): Row {
  return {
    cells: [],
    height: undefined,
    hasFixedHeight: false,
    isHidden: false,
    style: undefined,
    start: 0,
    end: 0,
    isChanged: true,
  };
}

/** The row, made if it is not stored, and marked to be written again. */
export function changeRow({ journal }: Workbook, sheet: Sheet, index: number): Row {
  const row = sheet.rows[index] ?? newRow();
  journal.set(sheet.rows, index, row);
  journal.set(row, 'isChanged', true);
  journal.set(sheet, 'isChanged', true);
  return row;
}

export function putCell(
  workbook: Workbook,
  sheet: Sheet,
  { row, column }: Address,
  cell: Cell | undefined,
): void {
  const { journal } = workbook;
  const { cells } = changeRow(workbook, sheet, row);
  const formula = cells[column]?.formula;
  if (formula && formula !== cell?.formula) journal.set(workbook, 'hasLostFormulas', true);
  journal.set(cells, column, cell);
  if (column >= sheet.columnCount) journal.set(sheet, 'columnCount', column + 1);
}

/** Lets a row fit its content again, here and in Excel, unless someone has chosen its height. */
export function refitRow(workbook: Workbook, sheet: Sheet, index: number): void {
  const row = changeRow(workbook, sheet, index);
  if (!row.hasFixedHeight) workbook.journal.set(row, 'height', undefined);
}
