import type { Conventions } from '../locale/locale';
import type { Address, Area } from '../model/address';
import type { Cell } from '../model/cell';
import type { Sheet } from '../model/sheet';
import { CellError, type CellValue } from '../model/values';
import type { Workbook } from '../model/workbook';

export const NO_OVERLAP = CellError.of('#NULL!');
export const DIVISION_BY_ZERO = CellError.of('#DIV/0!');
export const WRONG_VALUE = CellError.of('#VALUE!');
export const WRONG_REFERENCE = CellError.of('#REF!');
export const WRONG_NAME = CellError.of('#NAME?');
export const WRONG_NUMBER = CellError.of('#NUM!');
export const NOT_AVAILABLE = CellError.of('#N/A');
export const CANNOT_SPILL = CellError.of('#SPILL!');
export const NO_RESULT = CellError.of('#CALC!');

/** Ends a calculation whose result can't be known. Unlike an error value, no formula can catch it. */
export class Doubt extends Error {
  constructor(readonly reason: NonNullable<Cell['doubt']>) {
    super(reason);
  }
}

export const CANNOT_COMPUTE = new Doubt('outOfDate');
export const CIRCULAR = new Doubt('circular');

/** An array of values, row by row. */
export class Matrix {
  /** Whole columns are cut off below the last used row. The last row then stands for `omittedRows` more. */
  constructor(
    readonly height: number,
    readonly width: number,
    readonly values: CellValue[],
    readonly omittedRows = 0,
  ) {}

  static from(
    height: number,
    width: number,
    valueAt: (row: number, column: number) => CellValue,
    omittedRows = 0,
  ): Matrix {
    if (height * width > MAX_MATRIX_CELLS) throw CANNOT_COMPUTE;
    const values: CellValue[] = [];
    for (let row = 0; row < height; row++) {
      for (let column = 0; column < width; column++) values.push(valueAt(row, column));
    }
    return new Matrix(height, width, values, omittedRows);
  }

  /** A single row or column repeats without end, as it does when Excel combines arrays. */
  at(row: number, column: number): CellValue {
    const down = this.height === 1 ? 0 : row;
    const across = this.width === 1 ? 0 : column;
    return down < this.height && across < this.width
      ? (this.values[down * this.width + across] ?? null)
      : NOT_AVAILABLE;
  }
}

export const MAX_MATRIX_CELLS = 10_000_000;

export class Reference {
  constructor(
    readonly sheet: Sheet,
    readonly area: Area,
  ) {}
}

/** Several areas at once, like (A1,C3) or Jan:Dec!B2. */
export class Union {
  constructor(readonly parts: Reference[]) {}
}

export class Lambda {
  constructor(readonly call: (args: Operand[]) => Operand) {}
}

export type Operand = CellValue | Matrix | Reference | Union | Lambda;

/** How a formula reaches its workbook. Reading throws a `Doubt` where a cell has one. */
export interface Book {
  readonly workbook: Workbook;
  readonly conventions: Conventions;
  valueAt: (sheet: Sheet, row: number, column: number) => CellValue;
  valuesIn: (reference: Reference) => Matrix;
  /** How many rows of an area of this height are worth looking at. */
  usefulHeight: (height: number) => number;
  /** Compiles a text that is written for the cell at `home`. */
  prepare: (text: string, sheet: Sheet, home: Address) => Evaluate;
}

/** The cell that a formula is calculated for. */
export interface Place extends Address {
  sheet: Sheet;
}

export interface Context extends Place {
  book: Book;
  /** Those of LET and LAMBDA. One that was left out is `undefined`. */
  variables?: ReadonlyMap<string, Operand | undefined>;
}

export type Evaluate = (context: Context) => Operand;

/** Functions throw an error value to make it their result. This takes it from a `catch`. */
export function thrownValue(thrown: unknown): CellError {
  if (thrown instanceof CellError) return thrown;
  throw thrown;
}
