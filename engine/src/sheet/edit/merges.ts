import { FolioError } from '@folio/contract/errors';
import { applySplices, child, parsePart } from '../../ooxml/xml';
import { areaName, isOneCell, overlaps, type Area } from '../model/address';
import { hasContent } from '../model/cell';
import { forEachCell, type Sheet } from '../model/sheet';
import type { Workbook } from '../model/workbook';
import { element, inserting, prefixed, prefixOf, replacing } from '../write/markup';
import { requireAllowed, requireModestSize, requireUnlocked } from './locks';
import { setFrame, type Target } from './target';

const BEFORE_MERGES = `sheetData sheetCalcPr sheetProtection protectedRanges scenarios autoFilter sortState
  dataConsolidate customSheetViews`.split(/\s+/);

export async function setMerges(workbook: Workbook, sheet: Sheet, merges: Area[]): Promise<void> {
  const known = new Set(sheet.setup.merges);
  const added = merges.filter((area) => !known.has(area));
  if (added.length === 0 && merges.length === known.size) return;
  const table = sheet.attachments.tables.find(({ area }) => added.some((one) => overlaps(one, area)));
  if (table) throw new FolioError('wouldBreakTable', undefined, { name: table.name });

  const root = parsePart(sheet.frame);
  const old = child(root, 'mergeCells');
  const entries = merges.map((area) => element('mergeCell', { ref: areaName(area) })).join('');
  const xml = entries && element('mergeCells', { count: merges.length }, entries);
  const splice = old ? replacing(old, prefixed(xml, prefixOf(old))) : inserting(root, xml, BEFORE_MERGES);
  await setFrame(workbook, sheet, applySplices(sheet.frame, [splice]));
}

export const mergesOutside = (sheet: Sheet, area: Area): Area[] =>
  sheet.setup.merges.filter((other) => !overlaps(other, area));

/** Merged cells show only their first one, so the others have to be empty. */
export async function merge(target: Target): Promise<void> {
  const { workbook, sheet, area } = target;
  requireAllowed(sheet, 'mergeCells');
  requireModestSize(area);
  requireUnlocked(workbook, target);
  forEachCell(
    sheet,
    (cell, row, column) => {
      if (hasContent(cell) && (row !== area.top || column !== area.left))
        throw new FolioError('mergeHidesValues');
    },
    area,
  );
  target.calculator.willChangeRoom(sheet, area);
  if (!isOneCell(area)) await setMerges(workbook, sheet, [...mergesOutside(sheet, area), area]);
}

export async function unmerge({ workbook, sheet, area, calculator }: Target): Promise<void> {
  requireAllowed(sheet, 'mergeCells');
  calculator.willChangeRoom(sheet, area);
  await setMerges(workbook, sheet, mergesOutside(sheet, area));
}
