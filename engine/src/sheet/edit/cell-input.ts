import { spellNumber } from '../formulas/convert';
import { localFormat, shownText } from '../locale/display';
import { typedFormula } from '../locale/formula-text';
import { localeData, type Conventions } from '../locale/locale';
import { parseCellInput, TEXT_MARK } from '../locale/typed-value';
import type { Address } from '../model/address';
import { ownFormula } from '../model/cell';
import { cellAt, type Sheet } from '../model/sheet';
import { BUILT_IN, type NumberFormat } from '../model/style';
import type { CellValue } from '../model/values';
import type { OpenWorkbook } from '../model/workbook';

const LAST_DATE = 2_958_465;

/** What the formula bar shows for a cell. */
export function inputAt({ workbook, conventions }: OpenWorkbook, sheet: Sheet, at: Address): string {
  const cell = cellAt(sheet, at);
  if (!cell) return '';
  const { numberFormat, hidesFormula } = workbook.styles.at(cell.style);
  if (hidesFormula && sheet.setup.protection) return '';
  const formula = cell.formula?.kind === 'array' ? cell.formula : ownFormula(cell, at);
  return formula?.text ? typedFormula(formula, conventions) : inputFor(cell.value, numberFormat, conventions);
}

/** What one would type to get a value, with all its digits. */
export function inputFor(value: CellValue, numberFormat: NumberFormat, conventions: Conventions): string {
  const { info } = localFormat(numberFormat, conventions);
  if (typeof value === 'string') {
    const meansOtherwise = value.startsWith('=') || parseCellInput(value, conventions).value !== value;
    return TEXT_MARK.test(value) || (meansOtherwise && !info.isText) ? `'${value}` : value;
  }
  if (typeof value !== 'number') return shownText(value, BUILT_IN.general, conventions);
  if (info.isDate && value >= 0 && value <= LAST_DATE) {
    const date = localFormat(BUILT_IN.date, conventions).code.replace(/y+/, 'yyyy');
    const withTime = Number.isInteger(value) ? date : `${date} hh:mm:ss`;
    return shownText(value, info.type === 'time' || value < 1 ? '[hh]:mm:ss' : withTime, conventions);
  }
  const number = spellNumber(info.isPercent ? value * 100 : value).replace(
    '.',
    localeData(conventions.locale).decimal,
  );
  return info.isPercent ? `${number}%` : number;
}
