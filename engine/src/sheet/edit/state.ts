import type { ActiveCell, CellRange, SheetEditorState } from '@folio/contract/engine/sheet-editor';
import { listSeparator } from '../locale/formula-text';
import { areaAt, cellName, cornerOf, overlaps } from '../model/address';
import { cellAt, columnAt, styleIndexAt } from '../model/sheet';
import { summarize } from '../summary';
import { inputAt } from './cell-input';
import type { WorkbookEditor } from './editor';
import { lockOn } from './locks';
import { decimalsOf, numberStyleOf } from './number-styles';
import type { Cells } from './target';
import { choicesAt } from './validation';

/** What the editor's bars show while these cells are selected. */
export function editorState(editor: WorkbookEditor, range: CellRange): SheetEditorState {
  const { open, canUndo, canRedo } = editor;
  const { sheet, area } = editor.cellsOf(range);
  return {
    sheets: open.workbook.sheets.map(({ name, isHidden, isWorksheet }, index) => ({
      index,
      name,
      isHidden,
      isWorksheet,
    })),
    range,
    selection: summarize(open, sheet, area),
    cell: activeCell(editor, { sheet, area }),
    hasMergedCells: sheet.setup.merges.some((merge) => overlaps(merge, area)),
    canUndo,
    canRedo,
    listSeparator: listSeparator(open.conventions),
  };
}

function activeCell({ open, calculator }: WorkbookEditor, { sheet, area }: Cells): ActiveCell {
  const at = cornerOf(area);
  const {
    font,
    fill = null,
    horizontal,
    vertical,
    wraps,
    numberFormat,
  } = open.workbook.styles.at(styleIndexAt(sheet, at));
  const { name: fontName, size: fontSize, bold, italic, underline, strike, color } = font;
  const numberStyle = numberStyleOf(numberFormat, open.conventions);
  return {
    name: cellName(at),
    input: inputAt(open, sheet, at),
    format: {
      fontName,
      fontSize,
      bold,
      italic,
      underline,
      strike,
      color,
      fill,
      horizontal,
      vertical,
      wraps,
      numberStyle,
      decimals: decimalsOf(numberFormat, cellAt(sheet, at)?.value, open.conventions),
    },
    columnWidth: columnAt(sheet, at.column)?.width ?? sheet.setup.defaultColumnWidth,
    lock: lockOn(open.workbook, { sheet, area: areaAt(at) }),
    choices: choicesAt(calculator.evaluator, sheet, at),
  };
}
