import type { Call, EngineEvent } from './define';
import type { DocumentFile, InputFile, OutputFolder, WrittenDocument } from './files';
import type { Appearance } from './surface';

/** What every editor's engine serves, so that saving, leaving and drafts are written once. */
export interface EditorCalls {
  /** Shows the document, with the unsaved work of `draft` if there is one. */
  open: Call<{ file: DocumentFile; draft?: InputFile; appearance: Appearance }>;
  /** Writes the unsaved work as one file and returns its path. */
  writeDraft: Call<{ out: OutputFolder }, string>;
  /** Writes the changed document, under the same password as its source, and tells if AI output was put into it. */
  saveCopy: Call<{ out: OutputFolder }, WrittenDocument & { aiGenerated?: boolean }>;
}

/** Sent after every edit, undo and redo. */
export const edited: EngineEvent<{ hasChanges: boolean }> = { name: 'edited' };
