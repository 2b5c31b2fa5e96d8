import { CellError, type CellValue } from '../../model/values';
import { finite, sizeOf, toMatrix, toNumber, toPlainValue, toReference } from '../convert';
import { referencesIn } from '../locate';
import { DIVISION_BY_ZERO, Matrix, thrownValue, WRONG_VALUE, type Context, type Operand } from '../operands';
import { cleanSum } from '../operators';
import type { PlainFunction } from './function';

/** Smaller arrays are counted again quicker than they are looked up. */
const MIN_REMEMBERED_CELLS = 64;

/** All that the plain aggregates need to know of some values. */
export class Tally {
  sum = 0;
  numbers = 0;
  filled = 0;
  min = Infinity;
  max = -Infinity;
  error: CellError | undefined;

  add(value: CellValue, times = 1): void {
    if (value === null || times === 0) return;
    this.filled += times;
    if (value instanceof CellError) this.error ??= value;
    if (typeof value !== 'number') return;
    this.sum = cleanSum(this.sum, value * times);
    this.numbers += times;
    if (value < this.min) this.min = value;
    if (value > this.max) this.max = value;
  }

  merge(other: Tally): void {
    this.sum = cleanSum(this.sum, other.sum);
    this.numbers += other.numbers;
    this.filled += other.filled;
    this.min = Math.min(this.min, other.min);
    this.max = Math.max(this.max, other.max);
    this.error ??= other.error;
  }
}

export const RESULTS = {
  SUM: ({ error, sum }) => error ?? finite(sum),
  AVERAGE: ({ error, sum, numbers }) => error ?? (numbers > 0 ? finite(sum / numbers) : DIVISION_BY_ZERO),
  MIN: ({ error, min, numbers }) => error ?? (numbers > 0 ? min : 0),
  MAX: ({ error, max, numbers }) => error ?? (numbers > 0 ? max : 0),
  COUNT: ({ numbers }) => numbers,
  COUNTA: ({ filled }) => filled,
} satisfies Record<string, (tally: Tally) => CellValue>;

/** The values of an argument that is cells or an array. One that is given directly has no such list. */
export function listedValues(arg: Operand, { book }: Context): Matrix[] | undefined {
  if (arg instanceof Matrix) return [arg];
  const references = referencesIn(arg);
  return references.length > 0 ? references.map((reference) => book.valuesIn(reference)) : undefined;
}

const tallies = new WeakMap<Matrix, Tally>();

function tallyOf(matrix: Matrix): Tally {
  const { values, width, omittedRows } = matrix;
  const isLarge = values.length >= MIN_REMEMBERED_CELLS;
  const known = isLarge ? tallies.get(matrix) : undefined;
  if (known) return known;
  const tally = new Tally();
  for (const value of values) tally.add(value);
  if (omittedRows > 0) for (const value of values.slice(-width)) tally.add(value, omittedRows);
  if (isLarge) tallies.set(matrix, tally);
  return tally;
}

/** Text and truth values count as numbers only where they are given directly. */
function asNumber(arg: Operand, context: Context): CellValue {
  try {
    return toNumber(arg, context);
  } catch (thrown) {
    return thrownValue(thrown);
  }
}

function aggregate(result: (tally: Tally) => CellValue): PlainFunction {
  return {
    params: 'r',
    ignoresText: true,
    call: (args, context) => {
      const tally = new Tally();
      for (const arg of args) {
        const lists = listedValues(arg, context);
        if (lists) for (const list of lists) tally.merge(tallyOf(list));
        else tally.add(asNumber(arg, context));
      }
      return result(tally);
    },
  };
}

function sumOfProducts(args: Operand[], context: Context): CellValue {
  const matrices = args.map((arg) => toMatrix(arg, context));
  const error = matrices.map(tallyOf).find((tally) => tally.error)?.error;
  const [first] = matrices;
  if (error || !first) return error ?? WRONG_VALUE;
  if (matrices.some(({ height, width }) => height !== first.height || width !== first.width))
    return WRONG_VALUE;
  if (args.some((arg) => typeof arg === 'string')) return WRONG_VALUE;
  const lastRowStart = first.values.length - first.width;
  let sum = 0;
  for (let index = 0; index < first.values.length; index++) {
    let product = index < lastRowStart ? 1 : 1 + first.omittedRows;
    for (const { values } of matrices) {
      const value = toPlainValue(values[index], context);
      product *= typeof value === 'number' ? value : 0;
    }
    sum += product;
  }
  return finite(sum);
}

export const AGGREGATES: Record<string, PlainFunction> = {
  ...Object.fromEntries(Object.entries(RESULTS).map(([name, result]) => [name, aggregate(result)])),
  SUMPRODUCT: { params: 'a', ignoresText: true, call: sumOfProducts },
  COUNTBLANK: {
    params: 'r',
    call: ([cells], context) => {
      const { height, width } = sizeOf(toReference(cells));
      return (
        height * width -
        toMatrix(cells, context).values.filter((value) => value !== null && value !== '').length
      );
    },
  },
};
