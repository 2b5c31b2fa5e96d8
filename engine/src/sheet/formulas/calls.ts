// The closures that calls, array constants, LET and LAMBDA are compiled to.
import { CellError } from '../model/values';
import { forEachPlace, toMatrix, toValue } from './convert';
import {
  takesOneValue,
  type ChoosingFunction,
  type PlainFunction,
  type SheetFunction,
} from './functions/function';
import {
  CANNOT_COMPUTE,
  Lambda,
  Matrix,
  thrownValue,
  WRONG_VALUE,
  type Context,
  type Evaluate,
  type Operand,
} from './operands';

/** A LAMBDA that calls itself twice a step would otherwise freeze the page. */
const MAX_LAMBDA_CALLS = 2_000_000;
const lambdaCalls = { depth: 0, count: 0 };

export function callOf(called: SheetFunction, args: Evaluate[]): Evaluate {
  const takesOne = args.map((_, index) => takesOneValue(called, index));
  return (context) => {
    try {
      return 'choose' in called
        ? choose(called, args, takesOne, context)
        : call(called, args, takesOne, context);
    } catch (thrown) {
      return thrownValue(thrown);
    }
  };
}

/** A function that gets an array where it takes one value is called for each value. */
function call(called: PlainFunction, args: Evaluate[], takesOne: boolean[], context: Context): Operand {
  const values = args.map((arg) => arg(context));
  const isSpread = (value: Operand, index: number): value is Matrix =>
    value instanceof Matrix && takesOne[index] === true;
  if (!values.some(isSpread)) return called.call(values, context);
  const callAt = (row: number, column: number): Operand =>
    called.call(
      values.map((value, index) => (isSpread(value, index) ? value.at(row, column) : value)),
      context,
    );
  const spread = values.filter(isSpread);
  return spread.every((matrix) => matrix.values.length === 1)
    ? callAt(0, 0)
    : forEachPlace(spread, context, callAt);
}

/** Calculates only the arguments that the function asks for, unless one that decides is an array. */
function choose(called: ChoosingFunction, args: Evaluate[], takesOne: boolean[], context: Context): Operand {
  const values: Operand[] = [];
  let hasMetArray = false;
  const argument = (index: number): Operand => {
    const value = (values[index] ??= args[index]?.(context) ?? null);
    hasMetArray ||= value instanceof Matrix && value.values.length > 1 && takesOne[index] === true;
    return value;
  };
  try {
    const result = called.choose(argument, args.length, context);
    if (!hasMetArray) return result;
  } catch (thrown) {
    if (!hasMetArray || !(thrown instanceof CellError)) throw thrown;
  }
  const matrices = args.map((_, index) => toMatrix(argument(index), context));
  return forEachPlace(matrices, context, (row, column) =>
    called.choose((index) => matrices[index]?.at(row, column) ?? null, args.length, context),
  );
}

export function arrayOf(rows: Evaluate[][]): Evaluate {
  return (context) =>
    Matrix.from(rows.length, rows[0]?.length ?? 0, (row, column) =>
      toValue(rows[row]?.[column]?.(context), context),
    );
}

export function letOf(bindings: [name: string, value: Evaluate][], body: Evaluate): Evaluate {
  return (outer) => {
    const variables = new Map(outer.variables);
    const context = { ...outer, variables };
    for (const [name, value] of bindings) variables.set(name, value(context));
    return body(context);
  };
}

export function lambdaOf(params: string[], body: Evaluate): Evaluate {
  return (context) =>
    new Lambda((args) => {
      if (args.length > params.length) return WRONG_VALUE;
      const variables = new Map(context.variables);
      params.forEach((name, index) => variables.set(name, args[index]));
      return body({ ...context, variables });
    });
}

export function lambdaCallOf(callee: Evaluate, args: Evaluate[]): Evaluate {
  return (context) => {
    const lambda = callee(context);
    if (!(lambda instanceof Lambda)) return lambda instanceof CellError ? lambda : WRONG_VALUE;
    if (lambdaCalls.depth++ === 0) lambdaCalls.count = 0;
    try {
      if (++lambdaCalls.count > MAX_LAMBDA_CALLS) throw CANNOT_COMPUTE;
      return lambda.call(args.map((arg) => arg(context)));
    } finally {
      lambdaCalls.depth--;
    }
  };
}
