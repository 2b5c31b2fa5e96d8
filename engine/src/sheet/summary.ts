import type { GridSelection } from '@folio/contract/engine/sheet-grid';
import { shownText } from './locale/display';
import {
  areaAt,
  areaName,
  columnName,
  cornerOf,
  covers,
  isWholeColumns,
  isWholeRows,
  type Area,
} from './model/address';
import { forEachShownCell, mergeAt, type Sheet } from './model/sheet';
import { CellError } from './model/values';
import type { OpenWorkbook } from './open';

/** As a formula names it. Merged cells go by their first. */
function nameOf(sheet: Sheet, area: Area): string {
  if (isWholeColumns(area)) return `${columnName(area.left)}:${columnName(area.right)}`;
  if (isWholeRows(area)) return `${area.top + 1}:${area.bottom + 1}`;
  const merge = mergeAt(sheet, cornerOf(area));
  return areaName(merge && covers(merge, area) ? areaAt(cornerOf(area)) : area);
}

/** Like Excel's status bar: hidden cells don't count, and the figures take the format of the first number. */
export function summarize({ workbook, conventions }: OpenWorkbook, sheet: Sheet, area: Area): GridSelection {
  const summary: GridSelection = { name: nameOf(sheet, area), count: 0 };
  const numbers = { count: 0, sum: 0, style: 0 };
  forEachShownCell(
    sheet,
    ({ value, style, doubt }) => {
      summary.doubt ??= doubt;
      if (value !== null) summary.count++;
      if (value instanceof CellError) numbers.sum = NaN;
      if (typeof value !== 'number') return;
      if (numbers.count++ === 0) numbers.style = style;
      numbers.sum += value;
    },
    area,
  );
  if (numbers.count === 0 || Number.isNaN(numbers.sum) || summary.doubt) return summary;
  const shown = (value: number): string =>
    shownText(value, workbook.styles.at(numbers.style).numberFormat, conventions);
  return { ...summary, sum: shown(numbers.sum), average: shown(numbers.sum / numbers.count) };
}
