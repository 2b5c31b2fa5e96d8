import { MAX_TEXT_LENGTH } from '../model/cell';
import type { CellValue } from '../model/values';
import { compare, COMPARISONS } from './compare';
import { finite, forEachPlace, toMatrix, toNumber, toPlainValue, toText } from './convert';
import {
  DIVISION_BY_ZERO,
  Matrix,
  thrownValue,
  WRONG_NUMBER,
  WRONG_VALUE,
  type Context,
  type Evaluate,
  type Operand,
} from './operands';

type Operator = (a: Operand, b: Operand, context: Context) => CellValue;

function arithmetic(calculate: (a: number, b: number) => CellValue): Operator {
  return (a, b, context) => calculate(toNumber(a, context), toNumber(b, context));
}

/** A sum that is only the noise of binary fractions is 0. Excel does this for a formula's last step. */
export function cleanSum(a: number, b: number): number {
  const sum = a + b;
  return Math.abs(sum) < Math.abs(a) * 2 ** -50 ? 0 : sum;
}

export function power(base: number, exponent: number): CellValue {
  if (base === 0 && exponent <= 0) return exponent === 0 ? WRONG_NUMBER : DIVISION_BY_ZERO;
  const isOddRoot = base < 0 && Math.abs((1 / exponent) % 2) === 1;
  return finite(isOddRoot ? -((-base) ** exponent) : base ** exponent);
}

export function limitedText(text: string): CellValue {
  return text.length > MAX_TEXT_LENGTH ? WRONG_VALUE : text;
}

const comparisons = Object.entries(COMPARISONS).map(([sign, holds]): [string, Operator] => [
  sign,
  (a, b, context) => holds(compare(toPlainValue(a, context), toPlainValue(b, context))),
]);

export const OPERATORS: Record<string, Operator> = {
  ...Object.fromEntries(comparisons),
  '+': arithmetic((a, b) => finite(a + b)),
  '-': arithmetic((a, b) => finite(a - b)),
  '*': arithmetic((a, b) => finite(a * b)),
  '/': arithmetic((a, b) => (b === 0 ? DIVISION_BY_ZERO : finite(a / b))),
  '^': arithmetic(power),
  '&': (a, b, context) => limitedText(toText(a, context) + toText(b, context)),
};

export const LAST_STEP_OPERATORS: Record<string, Operator> = {
  ...OPERATORS,
  '+': arithmetic((a, b) => finite(cleanSum(a, b))),
  '-': arithmetic((a, b) => finite(cleanSum(a, -b))),
};

/** `left` and `right` give values or arrays of them. */
export function operation(operator: Operator, left: Evaluate, right: Evaluate): Evaluate {
  return (context) => {
    const a = left(context);
    const b = right(context);
    if (a instanceof Matrix || b instanceof Matrix) {
      const [first, second] = [toMatrix(a, context), toMatrix(b, context)];
      return forEachPlace([first, second], context, (row, column) =>
        operator(first.at(row, column), second.at(row, column), context),
      );
    }
    try {
      return operator(a, b, context);
    } catch (thrown) {
      return thrownValue(thrown);
    }
  };
}
