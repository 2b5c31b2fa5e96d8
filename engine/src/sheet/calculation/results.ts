// Putting a formula's result into its cells, and comparing it with what they hold.
import type { Result } from '../formulas/evaluator';
import { roundTo } from '../formulas/functions/numbers';
import { CANNOT_COMPUTE, CANNOT_SPILL, Doubt, Matrix, WRONG_REFERENCE } from '../formulas/operands';
import { localFormat } from '../locale/display';
import {
  addressesIn,
  areaAt,
  areaName,
  contains,
  covers,
  isOneCell,
  overlaps,
  WHOLE_SHEET,
  type Address,
  type Area,
} from '../model/address';
import { hasContent, newCell, type Formula } from '../model/cell';
import { changeRow, putCell } from '../model/changes';
import { cellAt, forEachCell, reservedAreas, styleIndexAt } from '../model/sheet';
import { storable, type CellValue } from '../model/values';
import type { OpenWorkbook, Workbook } from '../model/workbook';

/** Iterative functions like IRR stop at slightly different digits in each program. */
const TOLERANCE = 1e-9;
const NOISE = 1e-12;

/** A result with the cells that it goes into. */
interface Placed {
  result: Result;
  area: Area;
}

export const resultsOf = (formula: Formula): Area => formula.results ?? areaAt(formula);

export function place(formula: Formula, result: Result): Placed {
  if (formula.kind !== 'spill') return { result, area: resultsOf(formula) };
  if (!(result instanceof Matrix || result instanceof Doubt)) return { result, area: areaAt(formula) };
  const area =
    result instanceof Doubt
      ? resultsOf(formula)
      : areaAt(formula, result.height + result.omittedRows, result.width);
  if (!isOneCell(area) && !isFreeFor(formula, area)) return { result: CANNOT_SPILL, area: areaAt(formula) };
  return result instanceof Matrix && result.omittedRows > 0
    ? place(formula, CANNOT_COMPUTE)
    : { result, area };
}

function isFreeFor(formula: Formula, area: Area): boolean {
  let isFree =
    covers(WHOLE_SHEET, area) && !reservedAreas(formula.sheet).some((other) => overlaps(other, area));
  forEachCell(formula.sheet, (cell) => (isFree &&= cell.formula === formula || !hasContent(cell)), area);
  return isFree;
}

function valueFor(formula: Formula, result: CellValue | Matrix, { row, column }: Address): CellValue {
  return (result instanceof Matrix ? result.at(row - formula.row, column - formula.column) : result) ?? 0;
}

/** In a workbook with "precision as displayed", a number is what its format shows. */
export function asStored(
  { workbook, conventions }: OpenWorkbook,
  value: CellValue,
  style: number,
): CellValue {
  if (!workbook.settings.roundsToDisplay || typeof value !== 'number') return value;
  const { type, maxDecimals, scale } = localFormat(workbook.styles.at(style).numberFormat, conventions).info;
  const isFixed = ['currency', 'grouped', 'number', 'percent'].includes(type);
  return isFixed ? roundTo(value, maxDecimals + Math.round(Math.log10(scale))) : value;
}

export function storeResult(open: OpenWorkbook, formula: Formula, { result, area }: Placed): void {
  const { workbook } = open;
  const { sheet } = formula;
  const store = (at: Address): void => {
    const old = cellAt(sheet, at);
    const style = old?.style ?? styleIndexAt(sheet, at);
    const doubt = result instanceof Doubt ? result.reason : undefined;
    const unknown = doubt === 'circular' ? WRONG_REFERENCE : (old?.value ?? null);
    const value = result instanceof Doubt ? unknown : asStored(open, valueFor(formula, result, at), style);
    if (old?.formula === formula && old.value === value && old.doubt === doubt) return;
    putCell(workbook, sheet, at, { value, style, formula, runs: undefined, doubt, origin: undefined });
  };
  if (formula.kind === 'plain') return store(formula);

  dropResults(workbook, formula, resultsOf(formula), area);
  // The formula's own cell says how far the results reach.
  if (areaName(area) !== areaName(resultsOf(formula))) changeRow(workbook, sheet, formula.row);
  workbook.journal.set(formula, 'results', area);
  for (const at of addressesIn(area)) store(at);
}

/** Whether the formula's cells hold this result already. */
export function holdsResult(open: OpenWorkbook, formula: Formula, { result, area }: Placed): boolean {
  if (result instanceof Doubt || !covers(area, resultsOf(formula))) return false;
  for (const at of addressesIn(area)) {
    const { value: held = null, style = 0 } = cellAt(formula.sheet, at) ?? {};
    if (!isSame(storable(held), storable(asStored(open, valueFor(formula, result, at), style)))) return false;
  }
  return true;
}

function isSame(a: CellValue, b: CellValue): boolean {
  if (typeof a !== 'number' || typeof b !== 'number') return a === b;
  return Math.abs(a - b) <= Math.max(NOISE, TOLERANCE * Math.abs(a));
}

/** Empties the cells of an area that hold a formula's results, other than those in `kept`. */
export function dropResults(workbook: Workbook, formula: Formula, area: Area, kept?: Area): void {
  forEachCell(
    formula.sheet,
    (cell, row, column) => {
      if (cell.formula !== formula || (kept && contains(kept, { row, column }))) return;
      putCell(workbook, formula.sheet, { row, column }, newCell(null, cell.style));
    },
    area,
  );
}
