import { contains, WHOLE_SHEET, type Address, type Area } from './address';
import type { Cell } from './cell';
import type { Drawing } from './drawing';
import type { ColumnRange, SheetSetup } from './setup';

export interface Row {
  cells: (Cell | undefined)[];
  /** In points. A row without one fits its content. */
  height: number | undefined;
  hasFixedHeight: boolean;
  isHidden: boolean;
  style: number | undefined;
  /** Where the row stands in the sheet's source. Both are 0 for a new row. */
  start: number;
  end: number;
  isChanged: boolean;
}

export interface Table {
  part: string;
  name: string;
  /** With its header and totals. */
  area: Area;
  headerRows: number;
  totalsRows: number;
  columns: string[];
  /** Those of its calculated columns, as they read in the first row of data. */
  columnFormulas: (string | undefined)[];
  isFiltered: boolean;
  isFromQuery: boolean;
  style?: { name: string; hasStripes: boolean; marksFirstColumn: boolean; marksLastColumn: boolean };
}

/** What a sheet's related parts add to it. */
export interface SheetAttachments {
  tables: Table[];
  pivotAreas: Area[];
  drawings: Drawing[];
}

export interface Sheet {
  name: string;
  readonly part: string;
  readonly isHidden: boolean;
  /** False for a sheet that is one chart, a dialog or old macros. */
  readonly isWorksheet: boolean;
  /** The part as the file has it. */
  readonly source: string;
  /** The part as it is now, without its rows. */
  frame: string;
  /** What `frame` says. */
  setup: SheetSetup;
  attachments: SheetAttachments;
  rows: (Row | undefined)[];
  /** No row has a cell beyond this. */
  columnCount: number;
  isChanged: boolean;
}

export function cellAt(sheet: Sheet, { row, column }: Address): Cell | undefined {
  return sheet.rows[row]?.cells[column];
}

export function columnAt(sheet: Sheet, column: number): ColumnRange | undefined {
  return sheet.setup.columns.find(({ first, last }) => column >= first && column <= last);
}

/** A cell that is not stored has the style of its row or its column. */
export function styleIndexAt(sheet: Sheet, at: Address): number {
  return cellAt(sheet, at)?.style ?? sheet.rows[at.row]?.style ?? columnAt(sheet, at.column)?.style ?? 0;
}

export function mergeAt(sheet: Sheet, at: Address): Area | undefined {
  return sheet.setup.merges.find((merge) => contains(merge, at));
}

/** From A1 to the last stored row and column. */
export function storedArea({ rows, columnCount }: Sheet): Area {
  return { top: 0, left: 0, bottom: Math.max(0, rows.length - 1), right: Math.max(0, columnCount - 1) };
}

/** Visits the stored cells row by row. */
export function forEachCell(
  sheet: Sheet,
  visit: (cell: Cell, row: number, column: number) => void,
  area: Area = WHOLE_SHEET,
): void {
  const bottom = Math.min(area.bottom, sheet.rows.length - 1);
  for (let row = area.top; row <= bottom; row++) {
    const cells = sheet.rows[row]?.cells;
    if (!cells) continue;
    const right = Math.min(area.right, cells.length - 1);
    for (let column = area.left; column <= right; column++) {
      const cell = cells[column];
      if (cell) visit(cell, row, column);
    }
  }
}

/** Like `forEachCell`, without hidden rows and columns. */
export function forEachShownCell(
  sheet: Sheet,
  visit: (cell: Cell, row: number, column: number) => void,
  area?: Area,
): void {
  const isHidden = new Uint8Array(sheet.columnCount);
  for (const range of sheet.setup.columns) if (range.isHidden) isHidden.fill(1, range.first, range.last + 1);
  const visitShown: typeof visit = (cell, row, column) => {
    if (!isHidden[column] && !sheet.rows[row]?.isHidden) visit(cell, row, column);
  };
  forEachCell(sheet, visitShown, area);
}

export function tableAt(sheet: Sheet, at: Address): Table | undefined {
  return sheet.attachments.tables.find(({ area }) => contains(area, at));
}

export function dataAreaOf({ area, headerRows, totalsRows }: Table): Area {
  return { ...area, top: area.top + headerRows, bottom: area.bottom - totalsRows };
}

/** The areas that neither a table nor a formula's results can grow into. */
export function reservedAreas({ setup, attachments }: Sheet): Area[] {
  return [...setup.merges, ...attachments.pivotAreas, ...attachments.tables.map((table) => table.area)];
}

/** A file does not say why a row is hidden. Like Excel, we take it for filtered out while a filter is on. */
export function isFiltered({ setup, attachments }: Sheet): boolean {
  return setup.isFiltered || attachments.tables.some((table) => table.isFiltered);
}
