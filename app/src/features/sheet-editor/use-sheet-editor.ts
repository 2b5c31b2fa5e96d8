import type { ParamsOf, ResultOf } from '@folio/contract/engine/define';
import {
  sheetEditorChanged,
  sheetEditorEngine,
  type FormatChange,
  type SheetEdit,
  type SheetEditorCalls,
  type SheetEditorState,
} from '@folio/contract/engine/sheet-editor';
import { FolioError } from '@folio/contract/errors';
import { useState } from 'react';
import type { Document } from '../../documents/document';
import { useEditor, type Editor } from '../../editing/use-editor';
import { useEngineEvent } from '../../engine/use-engine-event';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import type { Entry } from './entry';

type CallEditor = <Method extends keyof SheetEditorCalls>(
  method: Method,
  params: ParamsOf<SheetEditorCalls[Method]>,
) => Promise<ResultOf<SheetEditorCalls[Method]>>;

/** The open workbook, as the editor's bars and sheets use it. */
export interface Workbench {
  state: SheetEditorState;
  call: CallEditor;
  /** These act on the selection, and show a failure. */
  edit: (edit: SheetEdit) => void;
  format: (change: FormatChange) => void;
  /** Set while the formula bar is in use. */
  entry: Entry | undefined;
  setEntry: (entry: Entry | undefined | ((entry: Entry | undefined) => Entry | undefined)) => void;
  /** Puts the entry into its cell, if it differs from what is there. */
  commit: () => Promise<void>;
}

export function useSheetEditor(document: Document): { editor: Editor; workbench: Workbench | undefined } {
  const folio = useFolio();
  const [state, setState] = useState<SheetEditorState>();
  const [entry, setEntry] = useState<Entry>();
  const typed = entry && entry.text !== entry.original ? entry : undefined;
  const editor = useEditor(
    document,
    sheetEditorEngine,
    typed && { commit: () => commit().then(() => setEntry(undefined)) },
  );
  const { page } = editor.surface;
  const call: CallEditor = (method, params) => page.call(sheetEditorEngine, method, params);
  useEngineEvent(page, sheetEditorChanged, setState);

  async function commit(): Promise<void> {
    if (!typed) return;
    try {
      await enter(folio, call, typed);
    } catch (error) {
      await call('select', typed.range);
      throw error;
    }
  }

  if (!state) return { editor, workbench: undefined };
  const edit = (wanted: SheetEdit): void =>
    folio.attempt(() => call('edit', { range: state.range, edit: wanted }));
  const format = (change: FormatChange): void => edit({ kind: 'format', change });
  return { editor, workbench: { state, call, edit, format, entry, setEntry, commit } };
}

/** A value that the workbook has a rule against stays only if the user says so. */
async function enter({ confirm, t }: Folio, call: CallEditor, { range, text }: Entry): Promise<void> {
  const { brokenRule } = await call('edit', { range, edit: { kind: 'enter', text } });
  if (!brokenRule) return;
  const keeps = await confirm({
    title: t('sheetEditor.brokenRule.title'),
    message: brokenRule.message || t('sheetEditor.brokenRule.message'),
    action: t('sheetEditor.brokenRule.keep'),
    refusal: t('sheetEditor.brokenRule.change'),
  });
  if (keeps) return;
  await call('undo', {});
  throw new FolioError('cancelled');
}
