// What conditional formats and validations share.
import { bounds, cornerOf, WHOLE_SHEET, type Address, type Area } from '../model/address';
import type { Sheet } from '../model/sheet';
import { CellError, type CellValue } from '../model/values';
import { compare } from './compare';
import type { Evaluator, Result } from './evaluator';
import { Doubt, Matrix, NOT_AVAILABLE } from './operands';

/** Each tells whether it holds, from how a value compares with the rule's first and second one. */
const OPERATORS: Record<string, (first: number, second: number) => boolean> = {
  equal: (first) => first === 0,
  notEqual: (first) => first !== 0,
  lessThan: (first) => first < 0,
  lessThanOrEqual: (first) => first <= 0,
  greaterThan: (first) => first > 0,
  greaterThanOrEqual: (first) => first >= 0,
  between: (first, second) => first * second <= 0,
  notBetween: (first, second) => first * second > 0,
};

/** A rule's formula, to be calculated for any of the rule's cells. */
export function ruleFormula(
  evaluator: Evaluator,
  sheet: Sheet,
  areas: Area[],
  text: string,
): (at: Address) => Result {
  const evaluate = evaluator.prepare(text, sheet, homeOfRule(areas));
  return ({ row, column }) => evaluator.run(evaluate, { sheet, row, column }, true);
}

/** The cell that a rule's formulas are written for. */
export function homeOfRule([first = WHOLE_SHEET, ...others]: Area[]): Address {
  return cornerOf(others.reduce(bounds, first));
}

export function firstValue(result: Result): CellValue {
  if (result instanceof Doubt) return NOT_AVAILABLE;
  return result instanceof Matrix ? result.at(0, 0) : result;
}

export function meetsOperator(
  value: CellValue,
  operator: string,
  [first = null, second = null]: CellValue[],
): boolean {
  if (value instanceof CellError || first instanceof CellError || second instanceof CellError) return false;
  return OPERATORS[operator]?.(compare(value, first), compare(value, second)) ?? false;
}
