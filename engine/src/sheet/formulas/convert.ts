// How Excel turns one kind of value into another. Where it can't, the error value is thrown.
import { localFormat } from '../locale/display';
import { localeData } from '../locale/locale';
import { parseTypedNumber } from '../locale/typed-value';
import { areaAt, heightOf, isOneCell, widthOf, type Address } from '../model/address';
import { CellError, type CellValue } from '../model/values';
import {
  Lambda,
  Matrix,
  NO_RESULT,
  Reference,
  thrownValue,
  Union,
  WRONG_NUMBER,
  WRONG_VALUE,
  type Context,
  type Operand,
} from './operands';

/** Excel keeps this many digits of a number. */
export const DIGITS = 15;
/** A number that would take more characters than this is spelled with an exponent. */
const MAX_PLAIN_LENGTH = 20;

export function toDigits(number: number): number {
  return Number.isInteger(number) ? number : Number(number.toPrecision(DIGITS));
}

/** An array's or an area's first value. */
export function toValue(operand: Operand | undefined, { book }: Context): CellValue {
  if (typeof operand !== 'object' || operand === null) return operand ?? null;
  if (operand instanceof Reference) return book.valueAt(operand.sheet, operand.area.top, operand.area.left);
  if (operand instanceof Matrix) return operand.at(0, 0);
  if (operand instanceof Lambda) return NO_RESULT;
  return operand instanceof Union ? WRONG_VALUE : operand;
}

export function toPlainValue(operand: Operand | undefined, context: Context): Exclude<CellValue, CellError> {
  const value = toValue(operand, context);
  if (value instanceof CellError) throw value;
  return value;
}

export function toNumber(operand: Operand | undefined, context: Context): number {
  if (typeof operand === 'number') return operand;
  const value = toPlainValue(operand, context);
  if (typeof value !== 'string') return Number(value);
  const typed = parseTypedNumber(value, context.book.conventions);
  const isIndentedDate =
    typed &&
    value.startsWith(' ') &&
    localFormat(typed.numberFormat ?? 0, context.book.conventions).info.type === 'date';
  if (!typed || isIndentedDate) throw WRONG_VALUE;
  return typed.value;
}

export function toInteger(operand: Operand | undefined, context: Context): number {
  return Math.trunc(toDigits(toNumber(operand, context)));
}

export function toBoolean(operand: Operand | undefined, context: Context): boolean {
  const value = toPlainValue(operand, context);
  if (typeof value !== 'string') return Boolean(value);
  const index = localeData(context.book.conventions.locale).bool.indexOf(value.toUpperCase());
  if (index < 0) throw WRONG_VALUE;
  return index === 0;
}

export function toText(operand: Operand | undefined, context: Context): string {
  const value = toPlainValue(operand, context);
  if (typeof value === 'string' || value === null) return value ?? '';
  const { bool, decimal } = localeData(context.book.conventions.locale);
  return typeof value === 'number' ? spellNumber(value).replace('.', decimal) : bool[value ? 0 : 1];
}

/** With all the digits that Excel keeps, and a decimal point. */
export function spellNumber(number: number): string {
  const [mantissa = '', exponent = ''] = Number(Math.abs(number).toPrecision(DIGITS))
    .toExponential()
    .split('e');
  const power = Number(exponent);
  const plain =
    power < 0
      ? `0.${'0'.repeat(-power - 1)}${mantissa.replace('.', '')}`
      : String(Number(`${mantissa}e${power}`));
  const fits = plain.length <= MAX_PLAIN_LENGTH && power < MAX_PLAIN_LENGTH;
  return (number < 0 ? '-' : '') + (fits ? plain : `${mantissa}E${exponent.replace(/(?<=[+-])\d$/, '0$&')}`);
}

export function finite(number: number): number | CellError {
  return Number.isFinite(number) ? number + 0 : WRONG_NUMBER;
}

export function toMatrix(operand: Operand | undefined, context: Context): Matrix {
  if (operand instanceof Matrix) return operand;
  return operand instanceof Reference
    ? context.book.valuesIn(operand)
    : new Matrix(1, 1, [toValue(operand, context)]);
}

export function toReference(operand: Operand | undefined): Reference {
  if (operand instanceof Reference) return operand;
  throw operand instanceof CellError ? operand : WRONG_VALUE;
}

/** Cells or values in rows and columns. Cells are not read until they are needed. */
export type Block = Reference | Matrix;

export function toBlock(operand: Operand | undefined, context: Context): Block {
  if (operand instanceof Reference || operand instanceof Matrix) return operand;
  return new Matrix(1, 1, [toPlainValue(operand, context)]);
}

export function sizeOf(block: Block): { height: number; width: number } {
  if (block instanceof Reference) return { height: heightOf(block.area), width: widthOf(block.area) };
  return { height: block.height + block.omittedRows, width: block.width };
}

/** One row, one column or one cell of a block. Leaving an index out takes all. */
export function partOf(block: Block, { row, column }: Partial<Address>): Block {
  const size = block instanceof Matrix ? block : sizeOf(block);
  const [height, width] = [row === undefined ? size.height : 1, column === undefined ? size.width : 1];
  if (block instanceof Reference) {
    const corner = { row: block.area.top + (row ?? 0), column: block.area.left + (column ?? 0) };
    return new Reference(block.sheet, areaAt(corner, height, width));
  }
  return Matrix.from(height, width, (down, across) => block.at(row ?? down, column ?? across));
}

/** Where one value is wanted, a plain formula takes the cell of an area that is in its own row or column. */
export function intersected(operand: Operand, { book, row, column }: Context): Operand {
  if (!(operand instanceof Reference)) return operand;
  const { top, left, bottom, right } = operand.area;
  const [down, across] = [top === bottom ? top : row, left === right ? left : column];
  const isInside = down >= top && down <= bottom && across >= left && across <= right;
  return isInside ? book.valueAt(operand.sheet, down, across) : WRONG_VALUE;
}

/** Where one value is wanted, an array formula takes each in turn. */
export function dereferenced(operand: Operand, context: Context): Operand {
  if (!(operand instanceof Reference)) return operand;
  return isOneCell(operand.area) ? toValue(operand, context) : context.book.valuesIn(operand);
}

/** Calculates once for each place in some arrays, which gives an array as large as the largest of them. */
export function forEachPlace(
  matrices: Matrix[],
  context: Context,
  calculate: (row: number, column: number) => Operand,
): Matrix {
  const largest = (size: (matrix: Matrix) => number): number => Math.max(...matrices.map(size));
  const valueAt = (row: number, column: number): CellValue => {
    try {
      return toValue(calculate(row, column), context);
    } catch (thrown) {
      return thrownValue(thrown);
    }
  };
  return Matrix.from(
    largest(({ height }) => height),
    largest(({ width }) => width),
    valueAt,
    largest(({ omittedRows }) => omittedRows),
  );
}
