import type { Evaluator } from '../formulas/evaluator';
import { firstValue, homeOfRule, ruleFormula } from '../formulas/rule-formulas';
import type { Address } from '../model/address';
import type { FormatRule, Threshold } from '../model/setup';
import { forEachCell, type Sheet } from '../model/sheet';
import type { CellValue } from '../model/values';

/** What a conditional format can ask about its cells. */
export class RuleCells {
  private sorted: Float64Array | undefined;

  constructor(
    private readonly evaluator: Evaluator,
    private readonly sheet: Sheet,
    private readonly rule: FormatRule,
  ) {}

  formula(text: string): (at: Address) => CellValue {
    const calculate = ruleFormula(this.evaluator, this.sheet, this.rule.areas, text);
    return (at) => firstValue(calculate(at));
  }

  values(): CellValue[] {
    const values: CellValue[] = [];
    for (const area of this.rule.areas)
      forEachCell(this.sheet, ({ value }) => value !== null && values.push(value), area);
    return values;
  }

  /** From the lowest to the highest. */
  numbers(): Float64Array {
    return (this.sorted ??= Float64Array.from(
      this.values().filter((value) => typeof value === 'number'),
    ).sort());
  }

  numberAt({ type, formula }: Threshold): number {
    const numbers = this.numbers();
    const [lowest, highest] = [numbers[0] ?? 0, numbers.at(-1) ?? 0];
    if (/min$/i.test(type)) return lowest;
    if (/max$/i.test(type)) return highest;
    const given = Number(this.formula(formula)(homeOfRule(this.rule.areas)));
    if (type === 'percent') return lowest + ((highest - lowest) * given) / 100;
    if (type !== 'percentile') return given;
    const place = ((numbers.length - 1) * given) / 100;
    const [below = 0, above = below] = numbers.subarray(Math.floor(place));
    return below + (above - below) * (place % 1);
  }
}
