import { Evaluator } from '../formulas/evaluator';
import { loadFunctionsOf } from '../formulas/load-functions';
import { meetsOperator } from '../formulas/rule-formulas';
import { COLUMN_COUNT, contains, type Address } from '../model/address';
import type { FormatRule } from '../model/setup';
import { cellAt, type Sheet } from '../model/sheet';
import type { CellValue } from '../model/values';
import type { OpenWorkbook } from '../model/workbook';
import type { Look } from '../paint/scene';
import { withOverlay } from './looks';
import { RuleCells } from './rule-cells';
import { SCALES } from './scales';

/** Enough for many screens, so that scrolling does not calculate a cell's rules for every frame. */
const MAX_REMEMBERED_LOOKS = 50_000;

type Test = (value: CellValue, at: Address) => boolean;
/** Gives how the rule changes a cell's look, if it applies to the cell. */
type Effect = (value: CellValue, at: Address) => ((look: Look) => Look) | undefined;

/** Lays a sheet's conditional formats over its cells' looks. A rule is worked out when a cell first needs it. */
export async function conditionalLooks(
  open: OpenWorkbook,
  sheet: Sheet,
  plainLookAt: (at: Address) => Look,
): Promise<(at: Address) => Look> {
  await loadFunctionsOf(open.workbook);
  const evaluator = new Evaluator(open.workbook, open.conventions);
  const effects: Effect[] = [];
  const remembered = new Map<number, Look>();

  const lookAt = (at: Address): Look => {
    const changes: ((look: Look) => Look)[] = [];
    for (const [index, rule] of sheet.setup.formatRules.entries()) {
      if (!rule.areas.some((area) => contains(area, at))) continue;
      const effect = (effects[index] ??= effectOf(rule, new RuleCells(evaluator, sheet, rule)));
      const change = effect(cellAt(sheet, at)?.value ?? null, at);
      if (change) changes.push(change);
      if (change && rule.stopsIfTrue) break;
    }
    return changes.reduceRight((look, change) => change(look), plainLookAt(at));
  };

  return (at) => {
    if (remembered.size > MAX_REMEMBERED_LOOKS) remembered.clear();
    const key = at.row * COLUMN_COUNT + at.column;
    const look = remembered.get(key) ?? lookAt(at);
    remembered.set(key, look);
    return look;
  };
}

function effectOf(rule: FormatRule, cells: RuleCells): Effect {
  const scale = SCALES.get(rule.type)?.(rule, cells);
  if (scale)
    return (value) => (typeof value === 'number' ? (look) => ({ ...look, ...scale(value) }) : undefined);
  const applies = testOf(rule, cells);
  return (value, at) => (applies(value, at) ? (look) => withOverlay(look, rule.overlay ?? {}) : undefined);
}

function testOf(rule: FormatRule, cells: RuleCells): Test {
  const formulas = rule.formulas.map((text) => cells.formula(text));
  switch (rule.type) {
    case 'cellIs':
      return (value, at) =>
        meetsOperator(
          value,
          rule.operator,
          formulas.map((formula) => formula(at)),
        );
    case 'top10':
      return isAmongExtremes(rule, cells.numbers());
    case 'aboveAverage': {
      const average = cells.numbers().reduce((sum, number) => sum + number, 0) / cells.numbers().length;
      return (value) => typeof value === 'number' && (rule.isLowEnd ? value < average : value > average);
    }
    case 'duplicateValues':
    case 'uniqueValues':
      return isRepeated(cells.values(), rule.type === 'duplicateValues');
    default:
      // Rules about text, dates, blanks and errors come with a formula that says the same.
      return (_, at) => {
        const result = formulas[0]?.(at);
        return result === true || (typeof result === 'number' && result !== 0);
      };
  }
}

function isAmongExtremes({ rank, isPercent, isLowEnd }: FormatRule, numbers: Float64Array): Test {
  const wanted = isPercent ? Math.floor((numbers.length * rank) / 100) : rank;
  const count = Math.max(1, Math.min(numbers.length, wanted));
  const limit = numbers.at(isLowEnd ? count - 1 : -count) ?? NaN;
  return (value) => typeof value === 'number' && (isLowEnd ? value <= limit : value >= limit);
}

function isRepeated(values: CellValue[], wanted: boolean): Test {
  const keyOf = (value: CellValue): CellValue => (typeof value === 'string' ? value.toLowerCase() : value);
  const repeats = new Map<CellValue, boolean>();
  for (const key of values.map(keyOf)) repeats.set(key, repeats.has(key));
  return (value) => repeats.get(keyOf(value)) === wanted;
}
