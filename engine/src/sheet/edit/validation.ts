import type { ActiveCell, EditOutcome } from '@folio/contract/engine/sheet-editor';
import type { Evaluator } from '../formulas/evaluator';
import { Doubt, Matrix } from '../formulas/operands';
import { firstValue, meetsOperator, ruleFormula } from '../formulas/rule-formulas';
import { shownText } from '../locale/display';
import { conventionsFor } from '../locale/locale';
import { parseTypedValue } from '../locale/typed-value';
import { contains, type Address } from '../model/address';
import type { Validation } from '../model/setup';
import { cellAt, styleIndexAt, type Sheet } from '../model/sheet';
import { CellError, type CellValue } from '../model/values';
import { inputFor } from './cell-input';

const MAX_CHOICES = 1000;

function validationAt(sheet: Sheet, at: Address): Validation | undefined {
  return sheet.setup.validations.find(({ areas }) => areas.some((area) => contains(area, at)));
}

/** A list is cells, or is spelled out like "yes,no" or "7%,19%". */
function listedValues(
  evaluator: Evaluator,
  sheet: Sheet,
  at: Address,
  { formulas: [list = ''], areas }: Validation,
): CellValue[] {
  const result = ruleFormula(evaluator, sheet, areas, list)(at);
  if (result instanceof Doubt) return [];
  const valueOf = (item: string): CellValue =>
    /^-?(0|[1-9]\d*)(\.\d+)?%?$|^(true|false)$/i.test(item)
      ? parseTypedValue(item, conventionsFor('en-US')).value
      : item;
  const spelledOut =
    typeof result === 'string' &&
    list.startsWith('"') &&
    result.split(',').map((item) => valueOf(item.trim()));
  const values = spelledOut || (result instanceof Matrix ? result.values : [result]);
  return [...new Set(values)].filter(
    (value) => value !== null && value !== '' && !(value instanceof CellError),
  );
}

export function choicesAt(evaluator: Evaluator, sheet: Sheet, at: Address): ActiveCell['choices'] {
  const validation = validationAt(sheet, at);
  if (validation?.type !== 'list') return [];
  const { workbook, conventions } = evaluator;
  const { numberFormat } = workbook.styles.at(styleIndexAt(sheet, at));
  return listedValues(evaluator, sheet, at, validation)
    .slice(0, MAX_CHOICES)
    .map((value) => ({
      label: shownText(value, numberFormat, conventions),
      input: inputFor(value, numberFormat, conventions),
    }));
}

/** The rule by which Excel would turn down what a cell holds. */
export function brokenRuleAt(evaluator: Evaluator, sheet: Sheet, at: Address): EditOutcome['brokenRule'] {
  const validation = validationAt(sheet, at);
  const value = cellAt(sheet, at)?.value ?? null;
  if (!validation?.refusesOthers || value === null) return undefined;
  return allows(evaluator, sheet, at, validation, value) ? undefined : { message: validation.message };
}

/** A rule that can't be worked out allows everything. */
function allows(
  evaluator: Evaluator,
  sheet: Sheet,
  at: Address,
  validation: Validation,
  value: NonNullable<CellValue>,
): boolean {
  const { type, operator, areas, formulas } = validation;
  if (type === 'list') {
    const listed = listedValues(evaluator, sheet, at, validation);
    return listed.length === 0 || listed.some((one) => meetsOperator(value, 'equal', [one]));
  }
  const limits = formulas.map((text) => firstValue(ruleFormula(evaluator, sheet, areas, text)(at)));
  if (type === 'none' || limits.length === 0 || limits.some((limit) => limit instanceof CellError))
    return true;
  if (type === 'custom') return Boolean(limits[0]);
  if (type === 'textLength') return meetsOperator(String(value).length, operator, limits);
  return (
    typeof value === 'number' &&
    (type !== 'whole' || Number.isInteger(value)) &&
    meetsOperator(value, operator, limits)
  );
}
