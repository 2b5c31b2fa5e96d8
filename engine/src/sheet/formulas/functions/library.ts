// Calls the function classes of Univer's formula engine on our cells, without the rest of Univer.
import { CellValueType, DateSystem, type ICellData } from '@univerjs/core';
import {
  ALL_IMPLEMENTED_FUNCTIONS,
  ArrayValueObject,
  BaseReferenceObject,
  BaseValueObject,
  BooleanValueObject,
  ErrorValueObject,
  NullValueObject,
  NumberValueObject,
  RangeReferenceObject,
  StringValueObject,
  type BaseFunction,
  type ErrorType,
} from '@univerjs/engine-formula';
import { localeData } from '../../locale/locale';
import { COLUMN_COUNT, ROW_COUNT } from '../../model/address';
import { CellError, type CellValue } from '../../model/values';
import { finite, toMatrix, toNumber, toText, toValue } from '../convert';
import {
  CANNOT_COMPUTE,
  Matrix,
  MAX_MATRIX_CELLS,
  NO_RESULT,
  Reference,
  Union,
  type Context,
  type Operand,
} from '../operands';
import { kindAt, type PlainFunction } from './function';
import { GIVE_ARRAYS, paramsOf, UNUSABLE, VOLATILE } from './library-params';

const CLASSES = new Map(ALL_IMPLEMENTED_FUNCTIONS.map(([Class, name]) => [String(name), Class]));

/** Where the height and the width stand among the arguments of functions that make an array of any size. */
const SIZE_ARGUMENTS: Record<string, number[]> = {
  SEQUENCE: [0, 1],
  RANDARRAY: [0, 1],
  MUNIT: [0, 0],
  EXPAND: [1, 2],
  // It gives one number, but takes a step for each item chosen.
  PERMUT: [1],
};

/** Cells, for the functions that treat them differently from an array. */
class LibraryCells extends RangeReferenceObject {
  constructor(private readonly matrix: Matrix) {
    super({ startRow: 0, startColumn: 0, endRow: matrix.height - 1, endColumn: matrix.width - 1 });
  }

  override getCellData(row: number, column: number): ICellData | null {
    const value = this.matrix.at(row, column);
    if (value === null || value instanceof CellError) return value && { v: value.code };
    if (typeof value === 'string') return { v: value, t: CellValueType.FORCE_STRING };
    return { v: Number(value), t: typeof value === 'number' ? CellValueType.NUMBER : CellValueType.BOOLEAN };
  }

  override toArrayValueObject(): ArrayValueObject {
    return libraryArray(this.matrix);
  }
}

function libraryValue(value: CellValue): BaseValueObject {
  if (value === null) return NullValueObject.create();
  if (value instanceof CellError) return ErrorValueObject.create(value.code as ErrorType);
  if (typeof value === 'string') return StringValueObject.create(value);
  return typeof value === 'number' ? NumberValueObject.create(value) : BooleanValueObject.create(value);
}

function libraryArray({ height, width, values }: Matrix): ArrayValueObject {
  const calculateValueList = Array.from({ length: height }, (_, row) =>
    values.slice(row * width, (row + 1) * width).map(libraryValue),
  );
  return ArrayValueObject.create({
    calculateValueList,
    rowCount: height,
    columnCount: width,
    unitId: '',
    sheetId: '',
    row: -1,
    column: -1,
  });
}

/** The library would read a holiday like "6.1.2027" in its own way, whatever the locale. */
function withTextsAsDates({ height, width, values }: Matrix, context: Context): Matrix {
  const dates = values.map((value) => (typeof value === 'string' ? toNumber(value, context) : value));
  return new Matrix(height, width, dates);
}

function libraryArgument(
  arg: Operand,
  kind: string,
  takesCells: boolean,
  context: Context,
): BaseValueObject | BaseReferenceObject {
  if (kind === 't') return libraryValue(toText(arg, context));
  if ((kind === 'n' || kind === 's') && typeof arg === 'string') return libraryValue(toNumber(arg, context));
  if (kind === 'd') return libraryArray(withTextsAsDates(toMatrix(arg, context), context));
  if (arg instanceof Union) {
    const values = arg.parts.flatMap((part) => toMatrix(part, context).values);
    return libraryArray(new Matrix(values.length, 1, values));
  }
  if (arg instanceof Reference && takesCells) return new LibraryCells(toMatrix(arg, context));
  return arg instanceof Reference || arg instanceof Matrix
    ? libraryArray(toMatrix(arg, context))
    : libraryValue(toValue(arg, context));
}

function ownValue(result: unknown): CellValue {
  if (!(result instanceof BaseValueObject) || result.isNull()) return null;
  const value = result.getValue();
  if (result.isError()) return CellError.of(String(value));
  return typeof value === 'number' ? finite(value) : value;
}

function ownOperand(result: ReturnType<BaseFunction['calculate']>): Operand {
  const value = result instanceof BaseReferenceObject ? result.toArrayValueObject() : result;
  if (!(value instanceof ArrayValueObject)) return ownValue(value);
  const matrix = Matrix.from(value.getRowCount(), value.getColumnCount(), (row, column) =>
    ownValue(value.get(row, column)),
  );
  if (matrix.values.length === 0) return NO_RESULT;
  return matrix.values.length === 1 ? matrix.at(0, 0) : matrix;
}

function callLibrary(name: string, executor: BaseFunction, args: Operand[], context: Context): Operand {
  const size = SIZE_ARGUMENTS[name]?.reduce((cells, at) => cells * toNumber(args[at] ?? 1, context), 1) ?? 0;
  if (size > MAX_MATRIX_CELLS || !allows(executor, args.length)) throw CANNOT_COMPUTE;
  const { uses1904Dates, locale } = context.book.conventions;
  const { decimal, group } = localeData(locale);
  const complete = name === 'NUMBERVALUE' && args.length === 1 ? [...args, decimal, group] : args;
  const dates = uses1904Dates ? DateSystem.Date1904 : DateSystem.Date1900;
  const params = paramsOf(name);
  const given = complete.map((arg, index) =>
    libraryArgument(arg, kindAt({ params }, index), executor.needsReferenceObject, context).withDateSystem(
      dates,
    ),
  );
  executor.setDateSystem(dates);
  try {
    // The library's own evaluator passes references under this type too.
    return ownOperand(executor.calculate(...(given as BaseValueObject[])));
  } catch {
    throw CANNOT_COMPUTE;
  }
}

function allows({ minParams, maxParams }: BaseFunction, count: number): boolean {
  return count >= minParams && (maxParams < 0 || count <= maxParams);
}

/** False where Excel would not take the function with that many arguments. */
export function takesArgumentCount(name: string, count: number): boolean {
  const Class = CLASSES.get(name);
  return !Class || allows(new Class(name), count);
}

export function libraryFunction(name: string): PlainFunction | undefined {
  const Class = CLASSES.get(name);
  if (!Class || UNUSABLE.includes(name)) return undefined;
  const executor = new Class(name);
  executor.setRefInfo('', '', 0, 0);
  executor.setSheetRowColumnCount(ROW_COUNT, COLUMN_COUNT);
  return {
    params: paramsOf(name),
    givesMany: GIVE_ARRAYS.includes(name),
    isVolatile: VOLATILE.includes(name),
    call: (args, context) => callLibrary(name, executor, args, context),
  };
}
