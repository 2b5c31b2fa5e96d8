import type { DocumentFile } from '@folio/contract/engine/files';
import type { SheetEditorCalls } from '@folio/contract/engine/sheet-editor';
import { FolioError } from '@folio/contract/errors';
import { readDraftFile, writeDraftFile } from '../drafts/draft-file';
import { writeOffice } from '../ooxml/office-file';
import type { Handlers } from '../page/context';
import { WorkbookEditor, type Step } from '../sheet/edit/editor';
import { firstShownSheet } from '../sheet/model/workbook';
import { openWorkbook } from '../sheet/open';
import { fittingWidth } from '../sheet/screen/fitting-width';
import { saveWorkbook } from '../sheet/write/save';
import { EditableGrid } from '../views/grid/editable-grid';
import { Grid } from '../views/grid/grid';
import { createSurface } from '../views/surface';

let shown: { view: EditableGrid; file: DocumentFile } | undefined;
let lastCall: Promise<unknown> = Promise.resolve();

/** An edit takes several steps, and no other call may see the workbook between them. */
function inTurn<Result>(
  work: (view: EditableGrid, file: DocumentFile) => Result | Promise<Result>,
): Promise<Result> {
  const run = (): Result | Promise<Result> => {
    if (!shown) throw new Error('No workbook is open.');
    return work(shown.view, shown.file);
  };
  const result = lastCall.then(run, run);
  lastCall = result;
  return result;
}

async function replay(editor: WorkbookEditor, draft: unknown): Promise<void> {
  try {
    for (const step of draft as Step[]) await editor.take(step);
  } catch (error) {
    throw new FolioError('draftDamaged', String(error));
  }
}

export const calls: Handlers<SheetEditorCalls> = {
  open: async ({ file, draft, appearance }, context) => {
    const root = createSurface(appearance);
    const open = await openWorkbook(context, file, appearance.locale);
    const editor = await WorkbookEditor.of(open);
    if (draft) await replay(editor, await readDraftFile(context, draft, file.password));
    const grid = await Grid.create(root, context.assets, open, firstShownSheet(open.workbook));
    shown = { view: new EditableGrid(grid, editor, context), file };
  },
  writeDraft: ({ out }, context) =>
    inTurn(({ editor }, { password }) => writeDraftFile(context, out, editor.steps, password)),
  saveCopy: ({ out }, context) =>
    inTurn(async ({ editor }, { extension, password }) =>
      writeOffice(context, out, { zip: await saveWorkbook(editor.open.workbook), extension, password }),
    ),

  state: () => inTurn((view) => view.state()),
  edit: ({ range, edit }) => inTurn((view) => view.edit(range, edit)),
  undo: () => inTurn((view) => view.showTurned(view.editor.undo())),
  redo: () => inTurn((view) => view.showTurned(view.editor.redo())),
  select: ({ sheet, area }) => inTurn((view) => view.select(sheet, area)),
  selectBelow: (range) => inTurn((view) => view.selectBelow(range)),
  copy: ({ range, cuts }) => inTurn((view) => view.copy(range, cuts)),
  fittingWidth: ({ area }) => inTurn(({ grid }) => fittingWidth(grid.scene, area)),
  find: ({ query }, { signal }) => inTurn(({ finder }) => finder.find(query, signal)),
  findNext: ({ step }) => inTurn(({ finder }) => finder.next(step)),
};
