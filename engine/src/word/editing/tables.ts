import type { TableChange } from '@folio/contract/engine/word-editor';
import type { Node } from 'prosemirror-model';
import type { Transaction } from 'prosemirror-state';
import { gridXml } from '../build/elements';
import { parseFormat, twips } from '../format';
import { unlessEmpty, withFrameProperties, withProperties, type PropertyChanges } from '../properties';
import { columnCountOf, columnWidths, placeCells, sum, type CellPlace } from '../table-grid';
import { putCursor } from './clear';
import type { Edit } from './editor';
import { around, childrenOf, frameOf, paragraphOf, runOf, shapeOf, types, type Located } from './schema';

type PlacedCell = Located & CellPlace;
type PlacedRow = Located & { cells: PlacedCell[] };

const USUAL_COLUMN_POINTS = 72;
const NO_HISTORY = {
  ins: undefined,
  del: undefined,
  trPrChange: undefined,
  cellIns: undefined,
  cellDel: undefined,
  cellMerge: undefined,
  tcPrChange: undefined,
};

const endOf = ({ node, at }: Located): number => at + node.nodeSize;
const columnAfter = ({ column, columnSpan }: CellPlace): number => column + columnSpan;
const count = (value: number, usual: number): PropertyChanges[string] =>
  value > usual ? { val: String(value) } : undefined;

function rowsOf(table: Located): PlacedRow[] {
  const places = placeCells(shapeOf(table.node).rows);
  return childrenOf(table).map((row, index) => ({
    ...row,
    cells: childrenOf(row).flatMap((cell, column) => {
      const place = places[index]?.[column];
      return place ? { ...cell, ...place } : [];
    }),
  }));
}

function change(tr: Transaction, { node, at }: Located, changes: PropertyChanges): void {
  const kind = node.type === types.row ? 'trPr' : 'tcPr';
  tr.setNodeAttribute(
    at,
    'propertiesElement',
    withFrameProperties(kind, frameOf(node).propertiesElement, changes),
  );
}

/** An empty cell in which typing looks as it does in `model`. */
function cellLike({ node }: Located, changes: PropertyChanges): Node {
  const paragraph = node.children.find(({ isTextblock }) => isTextblock);
  const text = paragraph?.children.find(({ isText }) => isText);
  const look = text && {
    rPr: unlessEmpty('rPr', withProperties('rPr', runOf(text.marks).properties, { rPrChange: undefined })),
  };
  const properties = withProperties('pPr', paragraph ? paragraphOf(paragraph).properties : '', {
    pPrChange: undefined,
    ...look,
  });
  const propertiesElement = withFrameProperties('tcPr', frameOf(node).propertiesElement, {
    ...NO_HISTORY,
    ...changes,
  });
  return types.cell.create({ propertiesElement }, types.paragraph.create({ properties }));
}

/** Adds and removes rows and columns around one cell, and keeps merged cells merged. */
class TableSurgery {
  constructor(
    private readonly tr: Transaction,
    private readonly table: Located,
    private readonly rows: PlacedRow[],
    private readonly row: PlacedRow,
    private readonly cell: PlacedCell,
  ) {}

  addRow(side: 0 | 1): void {
    const { tr, rows, row, cell } = this;
    const continued = rows[cell.row + side]?.cells.filter(({ rowSpan }) => rowSpan === 0) ?? [];
    const cells = row.cells.map((model) =>
      cellLike(model, { vMerge: continued.some(({ column }) => column === model.column) ? {} : undefined }),
    );
    const propertiesElement = withFrameProperties('trPr', frameOf(row.node).propertiesElement, {
      ...NO_HISTORY,
      ...(side && { tblHeader: undefined }),
    });
    const neighbour = rows[cell.row + (side ? 1 : -1)];
    const wrappers = frameOf(row.node).wrappers.filter(
      ({ id }) => neighbour && frameOf(neighbour.node).wrappers.some((other) => other.id === id),
    );
    const at = side ? endOf(row) : row.at;
    putCursor(tr.insert(at, types.row.create({ propertiesElement, wrappers }, cells)), at);
  }

  removeRow(): void {
    const { tr, rows, row, cell } = this;
    if (rows.length === 1) return this.removeTable();
    for (const { column } of row.cells.filter(({ rowSpan }) => rowSpan > 1)) {
      const below = rows[cell.row + 1]?.cells.find((other) => other.column === column);
      if (below) change(tr, below, { vMerge: { val: 'restart' } });
    }
    putCursor(tr.delete(row.at, endOf(row)), row === rows.at(-1) ? (rows.at(-2)?.at ?? 0) : row.at);
  }

  addColumn(side: 0 | 1): void {
    const { tr, cell } = this;
    const column = side ? columnAfter(cell) : cell.column;
    for (const row of this.rows.toReversed()) this.addCell(row, column, side);
    putCursor(tr, tr.mapping.map(side ? endOf(cell) : cell.at, -1));
    const widths = this.widths();
    this.fitColumns(widths.toSpliced(column, 0, widths[cell.column] ?? USUAL_COLUMN_POINTS));
  }

  removeColumn(): void {
    const { tr, rows, cell } = this;
    const overlap = (from: number, to: number): number =>
      Math.max(0, Math.min(to, columnAfter(cell)) - Math.max(from, cell.column));
    const spanLeft = (other: PlacedCell): number =>
      other.columnSpan - overlap(other.column, columnAfter(other));
    const isEmptied = ({ cells }: PlacedRow): boolean => cells.every((other) => spanLeft(other) === 0);
    if (rows.every(isEmptied)) return this.removeTable();

    for (const row of rows.toReversed()) {
      if (isEmptied(row)) {
        tr.delete(row.at, endOf(row));
        continue;
      }
      for (const other of row.cells.toReversed()) {
        if (spanLeft(other) === 0) tr.delete(other.at, endOf(other));
        else if (spanLeft(other) < other.columnSpan)
          change(tr, other, { gridSpan: count(spanLeft(other), 1) });
      }
      const { before, end, after } = gapsOf(row);
      if (before + after === 0) continue;
      change(tr, row, {
        gridBefore: count(before - overlap(0, before), 0),
        gridAfter: count(after - overlap(end, end + after), 0),
      });
    }
    const neighbour = this.row.cells.at(-1) === cell ? this.row.cells.at(-2) : undefined;
    putCursor(tr, tr.mapping.map((neighbour ?? cell).at));
    this.fitColumns(this.widths().toSpliced(cell.column, cell.columnSpan));
  }

  removeTable(): void {
    putCursor(this.tr.delete(this.table.at, endOf(this.table)), this.table.at);
  }

  private addCell(row: PlacedRow, column: number, side: 0 | 1): void {
    const { tr } = this;
    const spanning = row.cells.find((cell) => cell.column < column && column < columnAfter(cell));
    if (spanning) return change(tr, spanning, { gridSpan: count(spanning.columnSpan + 1, 1) });

    const [left, right] = [
      row.cells.find((cell) => columnAfter(cell) === column),
      row.cells.find((cell) => cell.column === column),
    ];
    const model = side ? (left ?? right) : (right ?? left);
    const { before, after } = gapsOf(row);
    if (!model)
      return change(
        tr,
        row,
        column < before ? { gridBefore: count(before + 1, 0) } : { gridAfter: count(after + 1, 0) },
      );
    tr.insert(
      model === left ? endOf(model) : model.at,
      cellLike(model, { gridSpan: undefined, vMerge: undefined, hMerge: undefined }),
    );
  }

  private widths(): number[] {
    const declared = columnWidths(frameOf(this.table.node).grid);
    const length = this.rows.reduce((most, row) => Math.max(most, gapsOf(row).end), declared.length);
    return Array.from({ length }, (_, column) => declared[column] || USUAL_COLUMN_POINTS);
  }

  /** Scales the columns so that the table stays as wide as it was. */
  private fitColumns(unscaled: number[]): void {
    const { tr, table } = this;
    const scale = sum(this.widths()) / sum(unscaled);
    const widths = unscaled.map((width) => width * scale);
    tr.setNodeAttribute(table.at, 'grid', gridXml(widths));
    for (const cell of rowsOf({ at: table.at, node: tr.doc.resolve(table.at + 1).parent }).flatMap(
      ({ cells }) => cells,
    )) {
      change(tr, cell, { tcW: { w: twips(sum(widths.slice(cell.column, columnAfter(cell)))), type: 'dxa' } });
    }
  }
}

/** The grid's columns that a row leaves out before its cells, where those end, and the columns left out after them. */
function gapsOf({ node, cells }: PlacedRow): { before: number; end: number; after: number } {
  const last = cells.at(-1);
  const after = columnCountOf(parseFormat(frameOf(node).propertiesElement).gridAfter?.val);
  return { before: cells[0]?.column ?? 0, end: last ? columnAfter(last) : 0, after };
}

function cursorCell({
  selection: { $from, from },
}: Transaction): { table: Located; rows: PlacedRow[]; row: PlacedRow; cell: PlacedCell } | undefined {
  const table = around($from, 'table');
  const rows = table ? rowsOf(table) : [];
  const row = rows.findLast(({ at }) => at < from);
  const cell = row?.cells.findLast(({ at }) => at < from);
  return table && row && cell && { table, rows, row, cell };
}

/** The width in points of the cell that the cursor is in. */
export function cellWidth(tr: Transaction): number | undefined {
  const found = cursorCell(tr);
  return (
    found &&
    (sum(columnWidths(frameOf(found.table.node).grid).slice(found.cell.column, columnAfter(found.cell))) ||
      undefined)
  );
}

/** A cell that continues a merged one is not shown, so nothing may be typed into it. */
function leaveHiddenCell(tr: Transaction): void {
  const found = cursorCell(tr);
  if (found?.cell.rowSpan !== 0) return;
  const top = found.rows
    .flatMap(({ cells }) => cells)
    .findLast(({ at, column, rowSpan }) => at < found.cell.at && column === found.cell.column && rowSpan > 0);
  if (top) putCursor(tr, top.at);
}

export const changeTable =
  (wanted: TableChange): Edit =>
  (tr) => {
    const found = cursorCell(tr);
    if (!found) return;
    const surgery = new TableSurgery(tr, found.table, found.rows, found.row, found.cell);
    const changes: Record<TableChange, () => void> = {
      rowAbove: () => surgery.addRow(0),
      rowBelow: () => surgery.addRow(1),
      columnBefore: () => surgery.addColumn(0),
      columnAfter: () => surgery.addColumn(1),
      removeRow: () => surgery.removeRow(),
      removeColumn: () => surgery.removeColumn(),
      removeTable: () => surgery.removeTable(),
    };
    changes[wanted]();
    leaveHiddenCell(tr);
  };
