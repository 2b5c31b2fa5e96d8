import { shownText } from '../locale/display';
import type { Cell } from '../model/cell';
import type { Control } from '../model/drawing';
import { cellAt, type Sheet } from '../model/sheet';
import { cellsNamed, type OpenWorkbook } from '../model/workbook';

/** What a control shows. A check box and a drop-down follow the cell that they are linked to. */
export function controlText({ workbook, conventions }: OpenWorkbook, sheet: Sheet, control: Control): string {
  const cellIn = (reference: string, position = 1): Cell | undefined => {
    const named = workbook.settings.names.find(({ name }) => name === reference);
    const cells = cellsNamed(workbook, named?.formula ?? reference, sheet);
    if (!cells || position < 1) return undefined;
    const { top, bottom, left } = cells.area;
    return cellAt(cells.sheet, { row: Math.min(bottom, top + Math.floor(position) - 1), column: left });
  };

  const { type, caption, choices, link } = control;
  if (type === 'Radio') return `${control.state ? '◉' : '○'} ${caption}`;
  const linked = cellIn(link)?.value;
  const state = typeof linked === 'number' || typeof linked === 'boolean' ? Number(linked) : control.state;
  if (type === 'Checkbox') return `${state ? '☒' : '☐'} ${caption}`;
  const chosen = cellIn(choices, state);
  return chosen ? shownText(chosen.value, workbook.styles.at(chosen.style).numberFormat, conventions) : '';
}
