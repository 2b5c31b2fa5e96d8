import { CellError, type CellValue } from '../../model/values';
import { dereferenced, forEachPlace, partOf, toBlock, toInteger, toMatrix, toValue } from '../convert';
import { Lambda, Matrix, NO_RESULT, WRONG_VALUE, type Context, type Operand } from '../operands';
import type { Functions, PlainFunction } from './function';

type Apply = (...args: Operand[]) => Operand;

/** A function whose last argument is a LAMBDA. */
function helper(run: (args: Operand[], apply: Apply, context: Context) => Operand): PlainFunction {
  return {
    params: 'a',
    givesMany: true,
    call: (args, context) => {
      const lambda = args.at(-1);
      if (!(lambda instanceof Lambda)) return lambda instanceof CellError ? lambda : WRONG_VALUE;
      return run(args.slice(0, -1), (...values) => lambda.call(values), context);
    },
  };
}

/** An array can't hold arrays. */
function element(result: Operand, context: Context): CellValue {
  const value = dereferenced(result, context);
  if (value instanceof Matrix && value.values.length > 1) throw NO_RESULT;
  return toValue(value, context);
}

export const LAMBDA_HELPERS: Functions = {
  MAP: helper((args, apply, context) => {
    const matrices = args.map((arg) => toMatrix(arg, context));
    return forEachPlace(matrices, context, (row, column) =>
      element(apply(...matrices.map((matrix) => matrix.at(row, column))), context),
    );
  }),
  REDUCE: helper(([first = null, values], apply, context) =>
    toMatrix(values, context).values.reduce<Operand>((total, value) => apply(total, value), first),
  ),
  SCAN: helper(([first = null, values], apply, context) => {
    const matrix = toMatrix(values, context);
    let total = first;
    return Matrix.from(
      matrix.height,
      matrix.width,
      (row, column) => (total = element(apply(total, matrix.at(row, column)), context)),
    );
  }),
  BYROW: helper(([values], apply, context) =>
    Matrix.from(toMatrix(values, context).height, 1, (row) =>
      element(apply(partOf(toBlock(values, context), { row })), context),
    ),
  ),
  BYCOL: helper(([values], apply, context) =>
    Matrix.from(1, toMatrix(values, context).width, (_, column) =>
      element(apply(partOf(toBlock(values, context), { column })), context),
    ),
  ),
  MAKEARRAY: helper(([rows, columns], apply, context) => {
    const [height, width] = [toInteger(rows, context), toInteger(columns, context)];
    if (height < 1 || width < 1) return WRONG_VALUE;
    return Matrix.from(height, width, (row, column) => element(apply(row + 1, column + 1), context));
  }),
  ISOMITTED: { params: 'r', call: ([value]) => value === null },
};
