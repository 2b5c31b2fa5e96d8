// Rows and columns count from 0.

export const ROW_COUNT = 1_048_576;
export const COLUMN_COUNT = 16_384;

export interface Address {
  row: number;
  column: number;
}

/** A rectangle of cells. All four edges belong to it. */
export interface Area {
  top: number;
  left: number;
  bottom: number;
  right: number;
}

export const WHOLE_SHEET: Area = { top: 0, left: 0, bottom: ROW_COUNT - 1, right: COLUMN_COUNT - 1 };

const LETTER_A = 65;
const LETTERS = 26;
const CORNER = /^\$?([A-Z]{1,3})?\$?(\d{1,7})?$/;

export function columnName(column: number): string {
  const letter = String.fromCharCode(LETTER_A + (column % LETTERS));
  return column < LETTERS ? letter : columnName(Math.floor(column / LETTERS) - 1) + letter;
}

/** The column of a name like "AB12". */
export function columnOf(cellName: string): number {
  let column = 0;
  for (let at = 0; cellName.charCodeAt(at) >= LETTER_A; at++) {
    column = column * LETTERS + (cellName.charCodeAt(at) & 31);
  }
  return column - 1;
}

export function cellName({ row, column }: Address): string {
  return columnName(column) + (row + 1);
}

export function areaName(area: Area): string {
  const first = cellName(cornerOf(area));
  return isOneCell(area) ? first : `${first}:${cellName({ row: area.bottom, column: area.right })}`;
}

/** Reads "B2", "$A$1:C3", "A:C" or "1:3". */
export function parseArea(name: string | undefined): Area | undefined {
  const [from = '', to = from] = name?.toUpperCase().split(':') ?? [];
  const [first, last] = [parseCorner(from), parseCorner(to)];
  return first && last && intersection(bounds(first, last), WHOLE_SHEET);
}

function parseCorner(name: string): Area | undefined {
  const [, letters, digits] = CORNER.exec(name) ?? [];
  if (!letters && !digits) return undefined;
  const area = { ...WHOLE_SHEET };
  if (letters) area.left = area.right = columnOf(letters);
  if (digits) area.top = area.bottom = Number(digits) - 1;
  return area;
}

/** Reads a list like "A1:B2 D4". */
export function parseAreas(names: string | undefined): Area[] {
  return names?.split(/\s+/).flatMap((name) => parseArea(name) ?? []) ?? [];
}

export function areaAt({ row, column }: Address, height = 1, width = 1): Area {
  return { top: row, left: column, bottom: row + height - 1, right: column + width - 1 };
}

export const cornerOf = (area: Area): Address => ({ row: area.top, column: area.left });
export const heightOf = (area: Area): number => area.bottom - area.top + 1;
export const widthOf = (area: Area): number => area.right - area.left + 1;
export const isOneCell = (area: Area): boolean => area.top === area.bottom && area.left === area.right;

export function contains(area: Area, { row, column }: Address): boolean {
  return row >= area.top && row <= area.bottom && column >= area.left && column <= area.right;
}

export function covers(outer: Area, inner: Area): boolean {
  return contains(outer, cornerOf(inner)) && contains(outer, { row: inner.bottom, column: inner.right });
}

export function overlaps(a: Area, b: Area): boolean {
  return a.top <= b.bottom && b.top <= a.bottom && a.left <= b.right && b.left <= a.right;
}

export function intersection(a: Area, b: Area): Area | undefined {
  if (!overlaps(a, b)) return undefined;
  return {
    top: Math.max(a.top, b.top),
    left: Math.max(a.left, b.left),
    bottom: Math.min(a.bottom, b.bottom),
    right: Math.min(a.right, b.right),
  };
}

/** The smallest area that holds both. */
export function bounds(a: Area, b: Area): Area {
  return {
    top: Math.min(a.top, b.top),
    left: Math.min(a.left, b.left),
    bottom: Math.max(a.bottom, b.bottom),
    right: Math.max(a.right, b.right),
  };
}

/** Row by row. */
export function* addressesIn(area: Area): Generator<Address> {
  for (let row = area.top; row <= area.bottom; row++) {
    for (let column = area.left; column <= area.right; column++) yield { row, column };
  }
}

export const isWholeColumns = (area: Area): boolean => heightOf(area) === ROW_COUNT;
export const isWholeRows = (area: Area): boolean => widthOf(area) === COLUMN_COUNT;

/** An area, moved as far as it is from one cell to another. */
export function moved(area: Area, from: Address, to: Address): Area {
  return areaAt(
    { row: area.top + to.row - from.row, column: area.left + to.column - from.column },
    heightOf(area),
    widthOf(area),
  );
}
