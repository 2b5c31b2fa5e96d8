import { FolioError } from '@folio/contract/errors';
import { textAsRows } from '../clipboard-text';
import { copiedText } from '../formulas/references';
import {
  addressesIn,
  areaAt,
  bounds,
  contains,
  cornerOf,
  covers,
  heightOf,
  intersection,
  isWholeColumns,
  isWholeRows,
  moved,
  overlaps,
  WHOLE_SHEET,
  widthOf,
  type Address,
  type Area,
} from '../model/address';
import { newCell, ownFormula, type Cell } from '../model/cell';
import { putCell } from '../model/changes';
import { cellAt, mergeAt, storedArea, styleIndexAt } from '../model/sheet';
import { constantCell } from './enter';
import { requireModestSize, requireUnlocked } from './locks';
import { mergesOutside, setMerges } from './merges';
import { growTableInto, syncTables } from './tables';
import type { Cells, Target } from './target';

/** Checks that the target's cells can all be overwritten, and announces that they will be. */
export function prepareToFill(target: Target): void {
  const { workbook, sheet, area } = target;
  if (!covers(WHOLE_SHEET, area)) throw new FolioError('noRoomOnSheet');
  requireModestSize(area);
  requireUnlocked(workbook, target);
  const isOneCell = heightOf(area) * widthOf(area) === 1;
  if (!isOneCell && sheet.setup.merges.some((merge) => overlaps(merge, area) && !covers(area, merge))) {
    throw new FolioError('partOfMergedCells');
  }
  target.calculator.willChange(sheet, area);
}

/** Text from another app. Values mean what they would if typed, but nothing becomes a formula. */
export async function pasteText(given: Target, text: string): Promise<void> {
  // The clipboard gives nothing when it holds a picture, or when the user has not allowed reading it.
  if (text === '') return;
  const rows = textAsRows(text);
  const width = rows.reduce((widest, row) => Math.max(widest, row.length), 1);
  const target = { ...given, area: areaAt(cornerOf(given.area), rows.length, width) };
  const { workbook, sheet, area } = target;
  prepareToFill(target);
  await growTableInto(target);
  if (rows.length * width > 1) await setMerges(workbook, sheet, mergesOutside(sheet, area));
  for (const at of addressesIn(area)) {
    putCell(
      workbook,
      sheet,
      at,
      constantCell(target, at, rows[at.row - area.top]?.[at.column - area.left] ?? ''),
    );
  }
  await syncTables(target);
}

/** Of whole rows or columns, only the stretch that either sheet uses. */
export function usedPart(source: Cells, { sheet }: Cells): Area {
  const used = bounds(storedArea(source.sheet), storedArea(sheet));
  const { area } = source;
  return {
    ...area,
    bottom: isWholeColumns(area) ? used.bottom : area.bottom,
    right: isWholeRows(area) ? used.right : area.right,
  };
}

/** Copies cells with their formulas and formats. A target that is a multiple of their size gets as many copies. */
export async function copyCells(given: Target, source: Cells): Promise<void> {
  const from = usedPart(source, given);
  const fitting = (wanted: number, size: number, isWhole: boolean): number =>
    wanted % size === 0 && !isWhole ? wanted : size;
  const merge = mergeAt(given.sheet, cornerOf(given.area));
  const wanted = merge && covers(merge, given.area) ? areaAt(cornerOf(merge)) : given.area;
  const area = areaAt(
    cornerOf(wanted),
    fitting(heightOf(wanted), heightOf(from), isWholeColumns(wanted)),
    fitting(widthOf(wanted), widthOf(from), isWholeRows(wanted)),
  );
  const target = { ...given, area };
  prepareToFill(target);

  const copies = [...addressesIn(area)].map((at) => {
    const original = {
      row: from.top + ((at.row - area.top) % heightOf(from)),
      column: from.left + ((at.column - area.left) % widthOf(from)),
    };
    return { at, cell: copyOf(target, { sheet: source.sheet, area: from }, original, at) };
  });
  await growTableInto(target);
  for (const { at, cell } of copies) {
    putCell(target.workbook, target.sheet, at, cell);
    if (cell.formula) target.calculator.added(cell.formula);
  }
  if (copies.length > 1) await copyMerges(target, { sheet: source.sheet, area: from });
  await syncTables(target);
}

/** An array's results are left to its formula if that is copied too, and are plain values if not. */
function copyOf({ sheet, calculator }: Target, source: Cells, from: Address, to: Address): Cell {
  const cell = cellAt(source.sheet, from);
  const style = sheet.setup.protection ? styleIndexAt(sheet, to) : styleIndexAt(source.sheet, from);
  const formula = ownFormula(cell, from);
  if (!formula || formula.kind === 'dataTable') {
    const isLeftOut =
      cell?.formula &&
      (cell.doubt || (cell.formula.kind !== 'dataTable' && contains(source.area, cell.formula)));
    return isLeftOut || !cell ? newCell(null, style) : { ...newCell(cell.value, style), runs: cell.runs };
  }
  calculator.check(formula);
  const copied =
    formula.results && (formula.kind === 'array' ? intersection(formula.results, source.area) : areaAt(from));
  const results = copied && moved(copied, from, to);
  const text = copiedText(formula.text, formula.home, to);
  return newCell(null, style, {
    ...formula,
    sheet,
    row: to.row,
    column: to.column,
    text,
    home: to,
    results,
    origin: undefined,
  });
}

function copyMerges({ workbook, sheet, area }: Target, source: Cells): Promise<void> {
  const originals = source.sheet.setup.merges.filter((merge) => covers(source.area, merge));
  const merges = mergesOutside(sheet, area);
  for (let row = area.top; row <= area.bottom; row += heightOf(source.area)) {
    for (let column = area.left; column <= area.right; column += widthOf(source.area)) {
      for (const merge of originals) merges.push(moved(merge, cornerOf(source.area), { row, column }));
    }
  }
  return setMerges(workbook, sheet, merges);
}

/** Copies the first row into the others. A single row is filled from the one above. */
export async function fillDown(target: Target): Promise<void> {
  const area = usedPart(target, target);
  const row = heightOf(area) > 1 ? area.top : area.top - 1;
  if (row < 0) return;
  await copyCells(
    { ...target, area: { ...area, top: row + 1 } },
    { sheet: target.sheet, area: { ...area, top: row, bottom: row } },
  );
}
