// Finding the cells that a reference in a formula means.
import { parseA1Range, parseStructRef, type RangeA1 } from '@borgar/fx/xlsx';
import {
  bounds,
  COLUMN_COUNT,
  intersection,
  isOneCell,
  ROW_COUNT,
  type Address,
  type Area,
} from '../model/address';
import { tableAt, type Sheet, type Table } from '../model/sheet';
import { CellError } from '../model/values';
import { sheetNamed, type Workbook } from '../model/workbook';
import {
  NO_OVERLAP,
  Reference,
  Union,
  WRONG_REFERENCE,
  WRONG_VALUE,
  type Operand,
  type Place,
} from './operands';
import { areaOfRange, sheetNamesIn, splitPrefix } from './references';

/** A reference whose cells follow from the formula's place alone. */
export interface Locator {
  locate: (place: Place) => Reference | Union | CellError;
  isOneCell: boolean;
}

const BROKEN: Locator = { locate: () => WRONG_REFERENCE, isOneCell: true };

/** `text` is like "Prices!$A2:C2", as it reads in the cell at `home`. */
export function rangeLocator(workbook: Workbook, text: string, home: Address): Locator {
  const [prefix, cells] = splitPrefix(text);
  const range = parseA1Range(cells);
  const named = sheetNamesIn(prefix).map((name) => sheetNamed(workbook, name));
  if (!range || named.includes(undefined)) return BROKEN;
  const areaFor = movingArea(range, home);
  const [first, last] = named;
  if (first && last) {
    const ends = [workbook.sheets.indexOf(first), workbook.sheets.indexOf(last)];
    const sheets = workbook.sheets.slice(Math.min(...ends), Math.max(...ends) + 1);
    return {
      locate: (place) => new Union(sheets.map((sheet) => new Reference(sheet, areaFor(place)))),
      isOneCell: false,
    };
  }
  const isRigid = range.$top === range.$bottom && range.$left === range.$right;
  return {
    locate: (place) => new Reference(first ?? place.sheet, areaFor(place)),
    isOneCell: isRigid && isOneCell(areaOfRange(range)),
  };
}

/** Edges without a dollar sign move with the formula, and wrap around the sheet as they do in names. */
function movingArea(range: RangeA1, home: Address): (place: Address) => Area {
  const { top, left, bottom, right } = areaOfRange(range);
  const [hasRows, hasColumns] = [range.top !== null, range.left !== null];
  return ({ row, column }) => {
    const down = row - home.row + ROW_COUNT;
    const across = column - home.column + COLUMN_COUNT;
    const firstRow = hasRows && !range.$top ? (top + down) % ROW_COUNT : top;
    const lastRow = hasRows && !range.$bottom ? (bottom + down) % ROW_COUNT : bottom;
    const firstColumn = hasColumns && !range.$left ? (left + across) % COLUMN_COUNT : left;
    const lastColumn = hasColumns && !range.$right ? (right + across) % COLUMN_COUNT : right;
    return {
      top: Math.min(firstRow, lastRow),
      left: Math.min(firstColumn, lastColumn),
      bottom: Math.max(firstRow, lastRow),
      right: Math.max(firstColumn, lastColumn),
    };
  };
}

export function tableNamed({ sheets }: Workbook, name: string): { sheet: Sheet; table: Table } | undefined {
  return sheets
    .flatMap((sheet) => sheet.attachments.tables.map((table) => ({ sheet, table })))
    .find(({ table }) => table.name.toLowerCase() === name.toLowerCase());
}

/** `text` is like "Orders[[#This Row],[Price]]". Without a name it means the table that the formula is in. */
export function tableLocator(workbook: Workbook, text: string): Locator {
  const { table: name, columns = [], sections = [] } = parseStructRef(splitPrefix(text)[1]) ?? {};
  const named = name ? tableNamed(workbook, name) : undefined;
  if (name && !named) return BROKEN;
  const wanted = columns.map((column) => column.toLowerCase());
  const indexesIn = (table: Table): number[] =>
    wanted.map((column) => table.columns.findIndex((other) => other.toLowerCase() === column));
  const knownIndexes = named && indexesIn(named.table);

  const locate: Locator['locate'] = (place) => {
    const table = named?.table ?? tableAt(place.sheet, place);
    if (!table) return WRONG_REFERENCE;
    const indexes = wanted.length > 0 ? (knownIndexes ?? indexesIn(table)) : [0, table.columns.length - 1];
    const rows = indexes.includes(-1) ? WRONG_REFERENCE : rowsOf(table, sections, place.row);
    if (rows instanceof CellError) return rows;
    const [left, right] = [table.area.left + Math.min(...indexes), table.area.left + Math.max(...indexes)];
    return new Reference(named?.sheet ?? place.sheet, { top: rows[0], left, bottom: rows[1], right });
  };
  return {
    locate,
    isOneCell: columns.length === 1 && sections.length === 1 && !['all', 'data'].includes(sections.join()),
  };
}

function rowsOf(
  { area, headerRows, totalsRows }: Table,
  sections: string[],
  ownRow: number,
): [number, number] | CellError {
  const [first, last] = [area.top + headerRows, area.bottom - totalsRows];
  const has = (section: string): boolean => sections.includes(section) || sections.includes('all');
  if (sections.includes('this row'))
    return ownRow >= first && ownRow <= last ? [ownRow, ownRow] : WRONG_VALUE;
  if (sections.length === 0 || has('data'))
    return [has('headers') ? area.top : first, has('totals') ? area.bottom : last];
  if (has('headers')) return headerRows > 0 ? [area.top, first - 1] : WRONG_REFERENCE;
  return totalsRows > 0 ? [last + 1, area.bottom] : WRONG_REFERENCE;
}

export function referencesIn(operand: Operand | undefined): Reference[] {
  if (operand instanceof Union) return operand.parts;
  return operand instanceof Reference ? [operand] : [];
}

/** ":" spans two references, " " takes their overlap and "," takes both. */
export function combineReferences(operator: string, a: Operand, b: Operand): Operand {
  if (a instanceof CellError) return a;
  if (b instanceof CellError) return b;
  const [first, second] = [referencesIn(a), referencesIn(b)];
  if (operator === ',' && first.length > 0 && second.length > 0) return new Union([...first, ...second]);
  if (!(a instanceof Reference && b instanceof Reference) || a.sheet !== b.sheet) return WRONG_VALUE;
  const area = operator === ':' ? bounds(a.area, b.area) : intersection(a.area, b.area);
  return area ? new Reference(a.sheet, area) : NO_OVERLAP;
}
