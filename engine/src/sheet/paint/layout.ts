import type { Rect } from '../../pages/source';
import { areaAt, bounds, COLUMN_COUNT, cornerOf, ROW_COUNT, type Area } from '../model/address';
import { hasContent, type Cell } from '../model/cell';
import type { Drawing, Marker } from '../model/drawing';
import { cellAt, forEachCell, type Row, type Sheet } from '../model/sheet';
import type { Styles } from '../model/style';
import { Axis } from './axis';
import { breakIntoLines, heightOfLines, lineHeightOf, piecesOf } from './lines';
import type { Measure } from './pen';

/** Between a cell's edge and its text. */
export const CELL_PADDING = 2;
export const INDENT_STEP = 7;
const MAX_ROW_HEIGHT = 409;

/** Where a sheet's cells and drawings lie, in points from the corner of A1. */
export class SheetLayout {
  readonly columns: Axis;
  readonly rows: Axis;
  /** The unit of column widths. */
  readonly digitWidth: number;
  private readonly mergeCorners: Set<Cell | undefined>;

  constructor(
    private readonly sheet: Sheet,
    private readonly styles: Styles,
    private readonly measure: Measure,
  ) {
    // On a screen Excel rounds the digit to whole pixels, of which there are 4 in 3 points.
    const digit = measure('0', styles.at(0).font);
    this.digitWidth = Math.max(digit, Math.round(digit / 0.75) * 0.75);
    this.mergeCorners = new Set(sheet.setup.merges.map((merge) => cellAt(sheet, cornerOf(merge))));
    this.columns = this.layOutColumns();
    this.rows = this.layOutRows();
  }

  rectOf({ top, left, bottom, right }: Area): Rect {
    const { rows, columns } = this;
    return {
      x: columns.startOf(left),
      y: rows.startOf(top),
      width: columns.sizeOf(left, right),
      height: rows.sizeOf(top, bottom),
    };
  }

  areaUnder({ x, y, width, height }: Rect): Area {
    const { rows, columns } = this;
    return {
      top: rows.indexAt(y),
      left: columns.indexAt(x),
      bottom: rows.indexAt(y + height),
      right: columns.indexAt(x + width),
    };
  }

  rectOfDrawing({ from, extent, share }: Drawing): Rect {
    const { x, y } = this.pointOf(from);
    const end = 'row' in extent ? this.pointOf(extent) : { x: x + extent.width, y: y + extent.height };
    const [width, height] = [Math.max(0, end.x - x), Math.max(0, end.y - y)];
    return {
      x: x + share.x * width,
      y: y + share.y * height,
      width: share.width * width,
      height: share.height * height,
    };
  }

  /** From A1 to the last cell that holds something or lies under a drawing. */
  contentArea(): Area {
    const { sheet } = this;
    const filled = areaAt({ row: 0, column: 0 });
    forEachCell(sheet, (cell, row, column) => {
      if (!hasContent(cell)) return;
      filled.bottom = row;
      filled.right = Math.max(filled.right, column);
    });
    const merges = sheet.setup.merges.filter((merge) => hasContent(cellAt(sheet, cornerOf(merge))));
    const drawings = sheet.attachments.drawings.map((drawing) => this.areaUnder(this.rectOfDrawing(drawing)));
    return [...merges, ...drawings].reduce(bounds, filled);
  }

  private pointOf({ row, column, x, y }: Marker): { x: number; y: number } {
    const { rows, columns } = this;
    const isAbsolute = row === 0 && column === 0;
    return {
      x: columns.startOf(column) + (isAbsolute ? x : Math.min(x, columns.sizeOf(column))),
      y: rows.startOf(row) + (isAbsolute ? y : Math.min(y, rows.sizeOf(row))),
    };
  }

  private layOutColumns(): Axis {
    const { columns, defaultColumnWidth } = this.sheet.setup;
    const widths = new Float64Array(COLUMN_COUNT).fill(defaultColumnWidth * this.digitWidth);
    for (const { first, last, width = defaultColumnWidth, isHidden } of columns) {
      widths.fill(isHidden ? 0 : width * this.digitWidth, first, last + 1);
    }
    return new Axis(widths, 0, COLUMN_COUNT);
  }

  private layOutRows(): Axis {
    const { rows, setup } = this.sheet;
    const usual = setup.defaultRowHeight ?? lineHeightOf(this.styles.at(0).font) + 1.5;
    const heights = new Float64Array(rows.length).fill(usual);
    rows.forEach((row, index) => {
      if (row?.isHidden) heights[index] = 0;
      else if (row?.height !== undefined) heights[index] = row.height;
      else if (row && !setup.hasFixedRowHeights) heights[index] = Math.max(usual, this.fittingHeight(row));
    });
    return new Axis(heights, usual, ROW_COUNT);
  }

  /** As in Excel, merged cells don't make a row grow. */
  private fittingHeight({ cells }: Row): number {
    let height = 0;
    cells.forEach((cell, column) => {
      if (!cell || cell.value === null) return;
      const needed = this.heightOfText(cell, column);
      if (needed > height && !this.mergeCorners.has(cell)) height = needed;
    });
    return Math.min(MAX_ROW_HEIGHT, height);
  }

  private heightOfText(cell: Cell, column: number): number {
    const { font, wraps, indent } = this.styles.at(cell.style);
    if (!wraps || typeof cell.value !== 'string') return lineHeightOf(font);
    const width = this.columns.sizeOf(column) - 2 * CELL_PADDING - indent * INDENT_STEP;
    if (width <= 0) return 0;
    const pieces = piecesOf(cell.value, cell.runs, font, this.styles);
    return heightOfLines(breakIntoLines(pieces, width, this.measure)) + CELL_PADDING;
  }
}
