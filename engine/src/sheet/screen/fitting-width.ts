import { createCanvas, paperOf } from '../../pages/canvas';
import { shownText } from '../locale/display';
import { cornerOf, type Area } from '../model/address';
import { cellAt, forEachShownCell } from '../model/sheet';
import { CELL_PADDING, INDENT_STEP } from '../paint/layout';
import { measureWith, roughMeasure } from '../paint/pen';
import type { Scene } from '../paint/scene';

/** The width, in digits, that shows all that an area's columns hold. Merged and wrapped cells don't count. */
export function fittingWidth({ sheet, styles, conventions, layout }: Scene, { left, right }: Area): number {
  const measure = roughMeasure(measureWith(paperOf(createCanvas(1, 1))));
  const merged = new Set(sheet.setup.merges.map((merge) => cellAt(sheet, cornerOf(merge))));
  let widest = 0;
  forEachShownCell(
    sheet,
    (cell) => {
      const { font, numberFormat, wraps, indent } = styles.at(cell.style);
      if (cell.value === null || merged.has(cell) || (wraps && typeof cell.value === 'string')) return;
      widest = Math.max(
        widest,
        measure(shownText(cell.value, numberFormat, conventions), font) + indent * INDENT_STEP,
      );
    },
    { top: 0, left, bottom: sheet.rows.length, right },
  );
  return widest === 0
    ? sheet.setup.defaultColumnWidth
    : Math.ceil((widest + 2 * CELL_PADDING) / layout.digitWidth) + 1;
}
