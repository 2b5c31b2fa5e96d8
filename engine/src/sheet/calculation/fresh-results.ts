import type { ResultOf } from '@folio/contract/engine/define';
import type { SheetCalls } from '@folio/contract/engine/sheet';
import { cellName } from '../model/address';
import { cellAt } from '../model/sheet';
import { CellError } from '../model/values';
import { allFormulas, type OpenWorkbook } from '../model/workbook';
import { calculateAfresh } from './calculator';

export function freshResults(open: OpenWorkbook): ResultOf<SheetCalls['recalculate']> {
  const formulas = allFormulas(open.workbook);
  calculateAfresh(open, formulas);
  const results: ResultOf<SheetCalls['recalculate']> = {};
  for (const formula of formulas) {
    const cell = cellAt(formula.sheet, formula);
    const value = !cell || cell.doubt === 'outOfDate' ? null : cell.value;
    results[`${formula.sheet.name}!${cellName(formula)}`] = value instanceof CellError ? value.code : value;
  }
  return results;
}
