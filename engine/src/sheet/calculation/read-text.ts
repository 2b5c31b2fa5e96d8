import { Evaluator } from '../formulas/evaluator';
import { loadFunctionsOf } from '../formulas/load-functions';
import { referencesIn } from '../formulas/locate';
import { Doubt } from '../formulas/operands';
import { areaAt, type Address } from '../model/address';
import type { Formula } from '../model/cell';
import type { Sheet } from '../model/sheet';
import type { CellValue } from '../model/values';
import type { OpenWorkbook } from '../model/workbook';
import { AreaMap } from './area-map';

/** Notes every text that it reads. */
class Tracer extends Evaluator {
  readonly read = new AreaMap<true>();

  override valueAt(sheet: Sheet, row: number, column: number): CellValue {
    const value = super.valueAt(sheet, row, column);
    if (typeof value === 'string') this.read.add(sheet, areaAt({ row, column }), true);
    return value;
  }
}

/** Tells whether other text in a cell could change the result of one of these formulas. */
export async function textReadBy(
  open: OpenWorkbook,
  formulas: Formula[],
): Promise<(sheet: Sheet, at: Address) => boolean> {
  await loadFunctionsOf(open.workbook);
  const tracer = new Tracer(open.workbook, open.conventions);
  for (const formula of formulas) {
    const { inputs, readsAnywhere } = tracer.programOf(formula);
    for (const { locate, ignoresText } of inputs) {
      if (!ignoresText)
        for (const { sheet, area } of referencesIn(locate(formula))) tracer.read.add(sheet, area, true);
    }
    // Only calculating shows what INDIRECT or OFFSET reads. Where that fails, it could be anything.
    if (readsAnywhere && formula.kind !== 'dataTable' && tracer.resultOf(formula) instanceof Doubt)
      return () => true;
  }
  return (sheet, at) => tracer.read.listsOver(sheet, areaAt(at)).length > 0;
}
