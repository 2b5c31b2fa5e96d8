import type { DocumentFile } from '@folio/contract/engine/files';
import type { FindState } from '@folio/contract/engine/viewer';
import type { WordEditorCalls } from '@folio/contract/engine/word-editor';
import { readDraftFile, writeDraftFile } from '../drafts/draft-file';
import { writeOffice } from '../ooxml/office-file';
import { preparePicture } from '../ooxml/prepare-picture';
import type { Handlers } from '../page/context';
import { EditorSurface } from '../views/word-editor/editor-surface';
import { selectedText } from '../word/editing/clipboard';
import { runCommand } from '../word/editing/commands';
import { describeChoices } from '../word/editing/describe';
import { draftOf, restoreDraft } from '../word/editing/draft';
import { WordEditor } from '../word/editing/editor';
import { goToPage, reveal } from '../word/editing/go-to';
import { holdsAiPicture, insertPicture } from '../word/editing/insert';
import { save } from '../word/editing/save';
import { Search } from '../word/editing/search';
import { openWordFile } from '../word/open';

interface Opened {
  file: DocumentFile;
  editor: WordEditor;
  surface: EditorSurface;
}

let opened: Opened | undefined;

function current(): Opened {
  if (!opened) throw new Error('No document is open.');
  return opened;
}

function showMatch(direction: 0 | 1 | -1): FindState {
  const { surface } = current();
  const found = surface.search.step(direction);
  if (found.total > 0) surface.showSelection();
  return found;
}

export const calls: Handlers<WordEditorCalls> = {
  open: async ({ file, draft, appearance }, context) => {
    const { looks } = await openWordFile(context, file);
    const editor = draft
      ? restoreDraft(looks, await readDraftFile(context, draft, file.password))
      : new WordEditor(looks);
    opened = { file, editor, surface: new EditorSurface(editor, context, appearance) };
  },
  writeDraft: ({ out }, context) =>
    writeDraftFile(context, out, draftOf(current().editor), current().file.password),
  saveCopy: async ({ out }, context) => {
    const {
      editor,
      file: { extension, password },
    } = current();
    const written = await writeOffice(context, out, { zip: await save(editor), extension, password });
    return { ...written, aiGenerated: holdsAiPicture(editor) };
  },

  run: (command) => runCommand(current().editor, command),
  setTyping: ({ isTyping }) => current().surface.setTyping(isTyping),
  choices: () => describeChoices(current().editor),
  selectedText: () => selectedText(current().editor),
  insertPicture: async ({ picture, below, description, aiGenerated }, context) => {
    const prepared = await preparePicture(context, picture, description);
    current().editor.edit(insertPicture({ ...prepared, aiGenerated }, below));
  },
  reveal: (passage) => {
    reveal(current().editor, passage);
    current().surface.showSelection();
  },
  goToPage: ({ page }) => {
    goToPage(current().editor, page);
    current().surface.showSelection();
  },

  find: ({ query }) => {
    const { editor, surface } = current();
    surface.search = new Search(editor, query, surface.search.isExact);
    return showMatch(0);
  },
  searchExactly: ({ exact }) => {
    const { editor, surface } = current();
    surface.search = new Search(editor, surface.search.query, exact);
  },
  findNext: ({ step }) => showMatch(step),
  replace: ({ query, exact, text, all }) => {
    const search = new Search(current().editor, query, exact);
    if (all) search.replaceAll(text);
    else search.replaceNext(text);
  },
};
