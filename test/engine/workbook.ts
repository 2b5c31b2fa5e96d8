// Edits a workbook in Node, by the names of its cells.
import type { SheetEdit } from '@folio/contract/engine/sheet-editor';
import { sourceOf } from '../../engine/src/page/context';
import { WorkbookEditor } from '../../engine/src/sheet/edit/editor';
import { editorState } from '../../engine/src/sheet/edit/state';
import { cornerOf } from '../../engine/src/sheet/model/address';
import { cellAt } from '../../engine/src/sheet/model/sheet';
import { CellError } from '../../engine/src/sheet/model/values';
import { cellsNamed } from '../../engine/src/sheet/model/workbook';
import { openWorkbook, textOfCell } from '../../engine/src/sheet/open';
import { saveWorkbook } from '../../engine/src/sheet/write/save';
import { partText } from '../fixtures/zip';
import { nodeContext } from './context';

/** Cells are named like "B2:C3" or "Prices!B2". */
export async function editing(file: Uint8Array, locale = 'en-US') {
  const context = nodeContext({ open: async () => sourceOf(new Uint8Array(file)) });
  const open = await openWorkbook(context, { access: 'read', path: '', extension: 'xlsx' }, locale);
  const { workbook } = open;
  const editor = await WorkbookEditor.of(open);
  const range = (name: string) => {
    const { sheet, area } = cellsNamed(workbook, name, workbook.sheets[0])!;
    return { sheet: workbook.sheets.indexOf(sheet), area };
  };
  const cell = (name: string) => cellAt(workbook.sheets[range(name).sheet], cornerOf(range(name).area));
  const edit = (name: string, wanted: SheetEdit) => editor.edit(range(name), wanted);
  const state = (name: string) => editorState(editor, range(name));
  const save = () => saveWorkbook(workbook);
  return {
    open,
    workbook,
    editor,
    range,
    cell,
    edit,
    state,
    save,
    type: (name: string, text: string) => edit(name, { kind: 'enter', text }),
    copy: (from: string, to: string) => edit(to, { kind: 'paste', text: editor.copy(range(from), false) }),
    move: (from: string, to: string) => edit(to, { kind: 'paste', text: editor.copy(range(from), true) }),
    value: (name: string) => {
      const value = cell(name)?.value ?? null;
      return value instanceof CellError ? value.code : value;
    },
    shown: (name: string) => textOfCell(open, cell(name)!),
    /** What the formula bar shows. */
    input: (name: string) => state(name).cell.input,
    savedXml: async (part = 'worksheets/sheet1.xml') => partText(await save(), `xl/${part}`),
  };
}
