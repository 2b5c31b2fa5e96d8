import { contains, type Address } from './model/address';
import type { Sheet } from './model/sheet';
import { allFormulas, type OpenWorkbook } from './model/workbook';

/** Tells which text must stay as it is, because a formula, a table, a pivot table or a list relies on it. */
export async function findFixedText(open: OpenWorkbook): Promise<(sheet: Sheet, at: Address) => boolean> {
  const formulas = allFormulas(open.workbook);
  const isRead =
    formulas.length > 0
      ? await (await import('./calculation/read-text')).textReadBy(open, formulas)
      : undefined;
  return (sheet, at) => belongsToStructure(sheet, at) || isRead?.(sheet, at) === true;
}

function belongsToStructure({ attachments, setup }: Sheet, at: Address): boolean {
  return (
    attachments.pivotAreas.some((area) => contains(area, at)) ||
    attachments.tables.some(
      ({ area, headerRows, totalsRows }) =>
        contains(area, at) && (at.row < area.top + headerRows || at.row > area.bottom - totalsRows),
    ) ||
    setup.validations.some(({ type, areas }) => type === 'list' && areas.some((area) => contains(area, at)))
  );
}
