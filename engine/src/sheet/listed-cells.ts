import { forEachShownCell, type Sheet } from './model/sheet';
import type { Address } from './model/address';
import type { Cell } from './model/cell';
import { visibleSheets, type Workbook } from './model/workbook';

export interface ListedCell extends Address {
  sheet: Sheet;
  /** From 1, among the visible sheets. */
  page: number;
  cell: Cell;
}

/** The cells that are a workbook's paragraphs: all that hold a value and are not hidden, in reading order. */
export function listedCells(workbook: Workbook): ListedCell[] {
  const listed: ListedCell[] = [];
  for (const [index, sheet] of visibleSheets(workbook).entries()) {
    forEachShownCell(sheet, (cell, row, column) => {
      if (cell.value !== null && cell.value !== '')
        listed.push({ sheet, page: index + 1, row, column, cell });
    });
  }
  return listed;
}
