import { clamp } from '@folio/contract/clamp';
import { attribute, child, childElements } from '../ooxml/xml';
import { parseFragment } from './excerpt';
import { parseFormat, pointsOf } from './format';
import type { Frame } from './model';

type Shape = Pick<Frame, 'propertiesElement'>;
export type RowShape = Shape & { cells: Shape[] };
export type TableShape = Shape & { grid: string; rows: RowShape[] };

/** Where a cell lies on its table's grid. */
export interface CellPlace {
  row: number;
  column: number;
  columnSpan: number;
  /** 0 for a cell that only continues the merged cell above it. */
  rowSpan: number;
}

/** A row has at most 63 cells, but rows of different widths cut the grid finer. */
const MAX_GRID_COLUMNS = 1000;

/** A number of grid columns, as far as it can be believed. */
export function columnCountOf(stated: string | undefined): number {
  return clamp(Math.floor(Number(stated)) || 0, 0, MAX_GRID_COLUMNS);
}

export function placeCells(rows: RowShape[]): CellPlace[][] {
  let merging = new Map<number, CellPlace>();
  return rows.map(({ propertiesElement, cells }, row) => {
    const above = merging;
    merging = new Map();
    let column = columnCountOf(parseFormat(propertiesElement).gridBefore?.val);
    return cells.map((cell) => {
      const { gridSpan, vMerge } = parseFormat(cell.propertiesElement);
      const columnSpan = Math.max(1, columnCountOf(gridSpan?.val));
      const candidate = vMerge && vMerge.val !== 'restart' ? above.get(column) : undefined;
      const top = candidate?.columnSpan === columnSpan ? candidate : undefined;
      const place = { row, column, columnSpan, rowSpan: top ? 0 : 1 };
      if (top) top.rowSpan++;
      if (vMerge) merging.set(column, top ?? place);
      column += columnSpan;
      return place;
    });
  });
}

/** In points. */
export function columnWidths(grid: string): number[] {
  return childElements(child(parseFragment(grid), 'tblGrid'), 'gridCol').map(
    (column) => pointsOf(attribute(column, 'w')) ?? 0,
  );
}

export function sum(widths: number[]): number {
  return widths.reduce((total, width) => total + width, 0);
}
