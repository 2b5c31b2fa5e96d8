import type { Engine } from '@folio/contract/engine/define';
import { edited, type EditorCalls } from '@folio/contract/engine/editor';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Document } from '../documents/document';
import { pageKilled } from '../engine/engine-page';
import { useEngineEvent } from '../engine/use-engine-event';
import { useSurface, type Surface } from '../engine/use-surface';
import { useFolio } from '../shell/folio-context';
import { showResults, useAppNavigation } from '../shell/routes';
import { EditingSession } from './editing-session';
import { useLeaveGuard } from './use-leave-guard';

export interface Editor {
  document: Document;
  surface: Surface<void>;
  hasChanges: boolean;
  isSaving: boolean;
  save: () => void;
}

/** Input that a native field holds and the page has not been given yet, like the text in the formula bar. */
interface PendingInput {
  commit: () => Promise<void>;
}

/** Opens a Document in an editor's engine, with drafts, Save and the question on leaving. Show it with `EditorScreen`. */
export function useEditor(
  document: Document,
  engine: Engine<EditorCalls>,
  pendingInput?: PendingInput,
  /** For a last question. Failing with `cancelled` keeps the editor open. */
  beforeSave?: () => Promise<void>,
): Editor {
  const folio = useFolio();
  const navigation = useAppNavigation();
  const [session] = useState(() => new EditingSession(folio, document, engine));
  const { isSaving, saved, ...state } = useStore(session.state);
  const surface = useSurface((page, appearance) => session.open(page.call, appearance));
  const { page } = surface;
  const hasChanges = !saved && (state.hasChanges || pendingInput !== undefined);

  useEngineEvent(page, edited, (edit) => session.noteEdit(page.call, edit.hasChanges));
  useEngineEvent(page, pageKilled, () => session.stopDrafting());
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void session.updateDraftNow(page.call));
    return () => {
      subscription.remove();
      session.stopDrafting();
    };
  }, [session, page]);

  async function save(): Promise<void> {
    if (session.state.getState().isSaving) return;
    await pendingInput?.commit();
    await beforeSave?.();
    await session.saveCopy(page.call);
  }

  // With the page gone there is nothing to save from, and the draft stays for the next visit.
  useLeaveGuard(hasChanges && surface.state.status === 'shown', {
    save,
    discard: () => session.discardChanges(),
  });
  useEffect(() => {
    if (saved) showResults(navigation, [saved]);
  }, [saved, navigation]);

  return { document, surface, hasChanges, isSaving, save: () => folio.attempt(save) };
}
