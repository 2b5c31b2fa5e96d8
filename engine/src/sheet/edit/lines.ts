import { FolioError } from '@folio/contract/errors';
import { dropResults } from '../calculation/results';
import { areaOfRange, redirectReferences } from '../formulas/references';
import { areaAt, areaName, cornerOf, overlaps } from '../model/address';
import { hasContent, newCell, type Cell } from '../model/cell';
import { changeRow, newRow, putCell } from '../model/changes';
import { forEachCell, styleIndexAt, type Row } from '../model/sheet';
import { allFormulas } from '../model/workbook';
import { arraysIn, requireAllowed, requireModestSize, requireUnlocked } from './locks';
import { meansSheet, replaceFormula, rewriteFormulas, type TextRewrite } from './rewrite-formulas';
import type { Shift } from './shift';
import { rehomeRules, shiftParts } from './shift-parts';
import { changeTableColumns, fillCalculatedColumns, requireTablesSurvive } from './table-lines';
import type { Target } from './target';

/** Inserts or deletes rows or columns. All that refers to the cells that move follows them. */
export async function shiftLines(target: Target, shift: Shift): Promise<void> {
  const { workbook, sheet, calculator } = target;
  requirePossible(target, shift);
  calculator.willChange(sheet, shift.affected);
  const newHeaders = await changeTableColumns(target, shift);
  await rehomeRules(target, shift);
  await rewriteFormulas(target, followingShift(target, shift));
  await shiftParts(target, shift);

  const moving = allFormulas(workbook).filter(
    (formula) => formula.sheet === sheet && overlaps(formula.results ?? areaAt(formula), shift.affected),
  );
  if (shift.lines === 'rows') shiftRows(target, shift);
  else shiftColumns(target, shift);
  for (const formula of moving) {
    const place = shift.area(areaAt(formula));
    const results = formula.results && shift.area(formula.results);
    if (place) replaceFormula(target, formula, { ...cornerOf(place), results });
    else if (results) dropResults(workbook, formula, results);
  }
  if (moving.length > 0) workbook.journal.set(workbook, 'hasLostFormulas', true);
  calculator.forgetPrograms();
  for (const { at, name } of newHeaders) putCell(workbook, sheet, at, newCell(name, styleIndexAt(sheet, at)));
  if (shift.lines === 'rows' && !shift.deletes) fillCalculatedColumns(target, shift.band);
}

function requirePossible({ workbook, sheet }: Target, shift: Shift): void {
  requireAllowed(
    sheet,
    `${shift.deletes ? 'delete' : 'insert'}${shift.lines === 'rows' ? 'Rows' : 'Columns'}`,
  );
  requireTablesSurvive(sheet, shift);
  // A what-if table names its input cells in a way of its own, which we don't follow.
  if (allFormulas(workbook).some((formula) => formula.sheet === sheet && formula.kind === 'dataTable'))
    throw new FolioError('partOfArray');
  if (shift.deletes) return requireUnlocked(workbook, { sheet, area: shift.band });

  if (sheet.attachments.pivotAreas.some((area) => shift.cutsInto(area))) throw new FolioError('pivotLocked');
  if (arraysIn(sheet, shift.band).some((area) => shift.cutsInto(area))) throw new FolioError('partOfArray');
  const refuseContent = (cell: Cell): void => {
    if (hasContent(cell)) throw new FolioError('noRoomOnSheet');
  };
  forEachCell(sheet, refuseContent, shift.overflow);
  requireModestSize(
    areaAt(
      { row: 0, column: 0 },
      shift.count,
      Math.max(1, shift.lines === 'rows' ? sheet.columnCount : sheet.rows.length),
    ),
  );
}

function followingShift({ sheet }: Target, shift: Shift): TextRewrite {
  return (text, where) => {
    if (where.sheet !== sheet && !text.includes('!')) return text;
    return redirectReferences(text, (range, sheetNames) => {
      if (!meansSheet(sheetNames, where.sheet, sheet)) return undefined;
      const area = shift.area(areaOfRange(range));
      if (!area) return null;
      return areaName(area) === areaName(areaOfRange(range)) ? undefined : { area };
    });
  };
}

/** A new cell looks like the one before it. */
const emptyLike = (cell: Cell | undefined): Cell | undefined =>
  cell?.style ? newCell(null, cell.style) : undefined;

function spliced<Item>(
  items: (Item | undefined)[],
  shift: Shift,
  make: () => Item | undefined,
): (Item | undefined)[] {
  const added = shift.deletes ? [] : Array.from({ length: shift.count }, make);
  const rest = items.slice(shift.deletes ? shift.at + shift.count : shift.at);
  return items
    .slice(0, shift.at)
    .concat(added, rest)
    .slice(0, shift.spanOf(shift.affected)[1] + 1);
}

function shiftRows({ workbook, sheet }: Target, shift: Shift): void {
  if (shift.at > sheet.rows.length) return;
  const above = sheet.rows[shift.at - 1];
  const like = ({ cells, height, hasFixedHeight, style }: Row): Row => ({
    ...newRow(),
    cells: cells.map(emptyLike),
    height: hasFixedHeight ? height : undefined,
    hasFixedHeight,
    style,
  });
  workbook.journal.set(
    sheet,
    'rows',
    spliced(sheet.rows, shift, () => above && like(above)),
  );
  workbook.journal.set(sheet, 'isChanged', true);
  sheet.rows.forEach((row, index) => row && index >= shift.at && changeRow(workbook, sheet, index));
}

function shiftColumns({ workbook, sheet }: Target, shift: Shift): void {
  let columnCount = 0;
  sheet.rows.forEach((row, index) => {
    if (row && row.cells.length >= shift.at) {
      const cells = spliced(row.cells, shift, () => emptyLike(row.cells[shift.at - 1]));
      workbook.journal.set(changeRow(workbook, sheet, index), 'cells', cells);
    }
    columnCount = Math.max(columnCount, row?.cells.length ?? 0);
  });
  workbook.journal.set(sheet, 'columnCount', columnCount);
}
