import type { Evaluator } from '../formulas/evaluator';
import { referencesIn } from '../formulas/locate';
import type { Formula } from '../model/cell';
import { allFormulas } from '../model/workbook';
import { AreaMap } from './area-map';

/** Which formulas read which cells. Formulas are never taken out, so callers check that one is still in place. */
export class Dependencies {
  readonly readers = new AreaMap<Formula>();
  /** Those that any edit may change. */
  readonly restless: Formula[] = [];
  readonly spilling: Formula[] = [];

  constructor(private readonly evaluator: Evaluator) {
    for (const formula of allFormulas(evaluator.workbook)) this.add(formula);
  }

  add(formula: Formula): void {
    const { inputs, isVolatile, readsAnywhere } = this.evaluator.programOf(formula);
    if (isVolatile || readsAnywhere) this.restless.push(formula);
    if (formula.kind === 'spill') this.spilling.push(formula);
    for (const { locate } of inputs) {
      for (const { sheet, area } of referencesIn(locate(formula))) this.readers.add(sheet, area, formula);
    }
  }
}
