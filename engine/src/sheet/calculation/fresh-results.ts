import type { FormulaResult } from '@folio/contract/engine/sheet';
import { cellName } from '../model/address';
import { cellAt } from '../model/sheet';
import { CellError } from '../model/values';
import { allFormulas, type OpenWorkbook } from '../model/workbook';
import { calculateAfresh } from './calculator';

export async function freshResults(open: OpenWorkbook): Promise<FormulaResult[]> {
  const formulas = allFormulas(open.workbook);
  await calculateAfresh(open, formulas);
  return formulas.map((formula) => {
    const cell = cellAt(formula.sheet, formula);
    const value = !cell || cell.doubt === 'outOfDate' ? null : cell.value;
    return [`${formula.sheet.name}!${cellName(formula)}`, value instanceof CellError ? value.code : value];
  });
}
