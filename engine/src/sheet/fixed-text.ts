import { contains, type Address } from './model/address';
import type { Sheet } from './model/sheet';
import { allFormulas } from './model/workbook';
import type { OpenWorkbook } from './open';

/** Tells which text must stay as it is, because a formula, a table, a pivot table or a list relies on it. */
export function findFixedText({ workbook }: OpenWorkbook): Promise<(sheet: Sheet, at: Address) => boolean> {
  const hasFormulas = allFormulas(workbook).length > 0;
  return Promise.resolve(
    ({ attachments }, at) =>
      hasFormulas ||
      attachments.pivotAreas.some((area) => contains(area, at)) ||
      attachments.tables.some(({ area }) => contains({ ...area, bottom: area.top }, at)),
  );
}
