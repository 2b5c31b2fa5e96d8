import { inputFile } from '@folio/contract/engine/files';
import {
  wordEditorEngine,
  wordSelectionChanged,
  type WordChoices,
  type WordCommand,
  type WordSelection,
} from '@folio/contract/engine/word-editor';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { takeInPhoto } from '../../documents/import';
import { useDocument } from '../../documents/use-documents';
import { useRetiringBlank } from '../../editing/blank-document';
import { useEditor, type Editor } from '../../editing/use-editor';
import { useEngineEvent } from '../../engine/use-engine-event';
import { useFolio } from '../../shell/folio-context';
import type { Routes } from '../../shell/routes';
import { useDiagramInsertion } from './use-diagram-insertion';

/** What the editor's bars and sheets work with. */
export interface WordTools {
  selection: WordSelection;
  choices: WordChoices;
  run: (command: WordCommand) => void;
  setTyping: (isTyping: boolean) => void;
  pickPicture: () => void;
  makeDiagram: () => void;
}

/** `tools` are there once the document is on the screen. */
export function useWordEditor({
  documentId,
  passage,
  page: firstPage = 1,
  isNew,
  diagram,
}: Routes['WordEditor']): {
  editor: Editor;
  tools?: WordTools;
} {
  const folio = useFolio();
  const { attempt, services, storage } = folio;
  const editor = useEditor(useDocument(documentId), wordEditorEngine);
  const { page, state } = editor.surface;
  const [selection, setSelection] = useState<WordSelection>();
  const [choices, setChoices] = useState<WordChoices>();
  const hasArrived = useRef(false);
  useEngineEvent(page, wordSelectionChanged, setSelection);

  function setTyping(isTyping: boolean): void {
    if (isTyping) page.focus();
    attempt(() => page.call(wordEditorEngine, 'setTyping', { isTyping }));
  }

  // After a killed page has come back, the draft knows better where the user was.
  const arrive = useEffectEvent(async () => {
    setChoices(await page.call(wordEditorEngine, 'choices', {}));
    if (hasArrived.current) return;
    hasArrived.current = true;
    if (isNew) setTyping(true);
    else if (passage) await page.call(wordEditorEngine, 'reveal', passage);
    else if (firstPage > 1 && !editor.hasChanges)
      await page.call(wordEditorEngine, 'goToPage', { page: firstPage });
  });
  useEffect(() => {
    if (state.status === 'shown') attempt(() => arrive());
  }, [state.status, attempt]);

  useRetiringBlank(documentId, wordEditorEngine, isNew);
  const makeDiagram = useDiagramInsertion(page, documentId, diagram);

  async function pickPicture(): Promise<void> {
    const [photo] = await services.inbox.pickPhotos({ several: false });
    if (!photo) return;
    await storage.inScratch(async (folder) => {
      const picture = inputFile(await takeInPhoto(folio, photo, folder));
      await page.call(wordEditorEngine, 'insertPicture', { picture });
    });
  }

  const run = (command: WordCommand): void => attempt(() => page.call(wordEditorEngine, 'run', command));
  return {
    editor,
    tools: selection &&
      choices && { selection, choices, run, setTyping, makeDiagram, pickPicture: () => attempt(pickPicture) },
  };
}
