import { FolioError } from '@folio/contract/errors';
import { asStored } from '../calculation/results';
import { toDigits } from '../formulas/convert';
import { loadLibrary } from '../formulas/functions/lazy-library';
import { Matrix } from '../formulas/operands';
import { localFormat } from '../locale/display';
import { looksLikeForeignDecimal, parseCellInput, TEXT_MARK, type TypedValue } from '../locale/typed-value';
import { areaAt, cornerOf, type Address } from '../model/address';
import { MAX_TEXT_LENGTH, newCell, newFormula, type Cell, type Formula } from '../model/cell';
import { putCell, refitRow } from '../model/changes';
import { cellAt, dataAreaOf, forEachCell, styleIndexAt, tableAt } from '../model/sheet';
import type { StyleChange } from '../write/style-sheet';
import { requireUnlocked } from './locks';
import { formatForResult } from './result-format';
import { storedFormula } from './stored-formula';
import { growTableInto, syncTables } from './tables';
import type { Target } from './target';

/** As a number, a card's or a parcel's number would end in zeros. */
const TOO_MANY_DIGITS = /^\d{15}0*[1-9]\d*$/;

/** Puts typed text into the target's first cell. */
export async function enter(given: Target, text: string): Promise<void> {
  const at = cornerOf(given.area);
  const target = { ...given, area: areaAt(at) };
  const { workbook, sheet, area, calculator } = target;
  requireUnlocked(workbook, target);
  if (text.startsWith('=')) await loadLibrary();
  calculator.willChange(sheet, area);
  if (text !== '') await growTableInto(target);

  const style = workbook.styles.at(styleIndexAt(sheet, at));
  const { isDate } = localFormat(style.numberFormat, target.conventions).info;
  const isText = takesOnlyText(target, at);
  if (!isText && !isDate && looksLikeForeignDecimal(text, target.conventions)) {
    throw new FolioError('ambiguousNumber', undefined, {
      text: text.trim(),
      number: text.trim().replace('.', ','),
    });
  }
  const cell =
    /^=./s.test(text) && !isText ? formulaCell(target, text.slice(1)) : constantCell(target, at, text);
  putCell(workbook, sheet, at, cell);
  if (cell.formula) calculator.added(cell.formula);
  if (style.wraps || text.includes('\n')) refitRow(workbook, sheet, at.row);
  await syncTables(target);
}

export async function clear(target: Target): Promise<void> {
  const { workbook, sheet, area } = target;
  requireUnlocked(workbook, target);
  target.calculator.willChange(sheet, area);
  forEachCell(
    sheet,
    (cell, row, column) => putCell(workbook, sheet, { row, column }, newCell(null, cell.style)),
    area,
  );
  await syncTables(target);
}

function takesOnlyText({ workbook, conventions, sheet }: Target, at: Address): boolean {
  const table = tableAt(sheet, at);
  if (table && at.row < dataAreaOf(table).top) return true;
  const { numberFormat } = workbook.styles.at(styleIndexAt(sheet, at));
  return localFormat(numberFormat, conventions).code === '@' && !cellAt(sheet, at)?.formula;
}

/** The cell that holds what a text means in the locale and in the format that is there. */
export function constantCell(target: Target, at: Address, text: string): Cell {
  const { workbook, conventions, sheet, restyled } = target;
  if (text.length > MAX_TEXT_LENGTH) throw new FolioError('cellTextTooLong');
  const style = styleIndexAt(sheet, at);
  if (text === '') return newCell(null, style);
  const current = localFormat(workbook.styles.at(style).numberFormat, conventions).info;
  const isPlainText =
    takesOnlyText(target, at) ||
    TEXT_MARK.test(text) ||
    TOO_MANY_DIGITS.test(text) ||
    (!current.isDate && looksLikeForeignDecimal(text, conventions));
  const typed: TypedValue = isPlainText
    ? { value: text.replace(TEXT_MARK, '') }
    : parseCellInput(text, conventions);
  const spelled = localFormat(typed.numberFormat ?? 0, conventions).info;

  const change: StyleChange = {};
  const needsFormat =
    current.type === 'general' ||
    (spelled.isDate && !current.isDate) ||
    (spelled.isPercent && !current.isPercent);
  const isAmountForPercent = current.isPercent && spelled.type === 'currency';
  if (typed.numberFormat && (needsFormat || isAmountForPercent)) change.numberFormat = typed.numberFormat;
  if (text.includes('\n')) change.wraps = true;
  if (Object.keys(change).length > 0) return newCell(typed.value, restyled(style, change));

  // In a percent cell, 19 means 19%.
  const { value } = typed;
  const meant =
    typeof value === 'number' && current.isPercent && !spelled.isPercent ? toDigits(value / 100) : value;
  return newCell(asStored({ workbook, conventions }, meant, style), style);
}

function formulaCell(target: Target, typed: string): Cell {
  const { workbook, sheet, area, conventions } = target;
  const formula = typedAsInExcel(target, newFormula(sheet, cornerOf(area), storedFormula(typed, target)));
  const style = styleIndexAt(sheet, formula);
  const hasFormat = localFormat(workbook.styles.at(style).numberFormat, conventions).info.type !== 'general';
  const numberFormat = hasFormat ? undefined : formatForResult(target, formula);
  return newCell(null, numberFormat ? target.restyled(style, { numberFormat }) : style, formula);
}

/** Today's Excel takes every typed formula to spill, and stores it as a plain one where that is the same. */
function typedAsInExcel({ calculator: { evaluator }, area }: Target, plain: Formula): Formula {
  const spilling: Formula = { ...plain, home: cornerOf(area), kind: 'spill', results: area };
  return evaluator.programOf(plain).usesArrays || evaluator.resultOf(spilling) instanceof Matrix
    ? spilling
    : plain;
}
