import type { ActiveCell } from '@folio/contract/engine/sheet-editor';
import { FolioError } from '@folio/contract/errors';
import { addressesIn, covers, heightOf, overlaps, widthOf, type Area } from '../model/address';
import { forEachCell, isFiltered, styleIndexAt, type Sheet } from '../model/sheet';
import type { Workbook } from '../model/workbook';
import type { Cells } from './target';

/** The most cells that one edit may fill or format. */
const MAX_EDITED_CELLS = 1_000_000;

/** Why the content of some cells can't be changed. */
export function lockOn(workbook: Workbook, { sheet, area }: Cells): ActiveCell['lock'] {
  if (!sheet.isWorksheet) return 'notAWorksheet';
  if (hasProtectedCell(workbook, sheet, area)) return 'sheetProtected';
  if (sheet.attachments.pivotAreas.some((pivot) => overlaps(pivot, area))) return 'pivotLocked';
  return arraysIn(sheet, area).some((array) => !covers(area, array)) ? 'partOfArray' : undefined;
}

function hasProtectedCell({ styles }: Workbook, sheet: Sheet, area: Area): boolean {
  const { protection } = sheet.setup;
  if (!protection || protection.openAreas.some((open) => covers(open, area))) return false;
  if (heightOf(area) * widthOf(area) > MAX_EDITED_CELLS) return true;
  for (const at of addressesIn(area)) if (styles.at(styleIndexAt(sheet, at)).isLocked) return true;
  return false;
}

/** The areas of the array formulas that reach into an area. */
export function arraysIn(sheet: Sheet, area: Area): Area[] {
  const arrays = new Set<Area>();
  forEachCell(
    sheet,
    ({ formula }) => formula?.results && formula.kind !== 'spill' && arrays.add(formula.results),
    area,
  );
  return [...arrays];
}

export function requireUnlocked(workbook: Workbook, cells: Cells): void {
  const lock = lockOn(workbook, cells);
  if (lock) throw new FolioError(lock);
  const { sheet, area } = cells;
  const reachesUnseenRows =
    heightOf(area) > 1 &&
    isFiltered(sheet) &&
    sheet.rows.slice(area.top, area.bottom + 1).some((row) => row?.isHidden);
  if (reachesUnseenRows) throw new FolioError('rowsAreFiltered');
}

/** `action` is the word that a sheet's protection has for it, like "formatCells". */
export function requireAllowed({ isWorksheet, setup }: Sheet, action: string): void {
  if (!isWorksheet) throw new FolioError('notAWorksheet');
  if (setup.protection && !setup.protection.allows.includes(action)) throw new FolioError('sheetProtected');
}

export function requireModestSize(area: Area): void {
  if (heightOf(area) * widthOf(area) > MAX_EDITED_CELLS) throw new FolioError('tooManyCells');
}
