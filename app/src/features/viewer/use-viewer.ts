import {
  layoutBrokeOff,
  selectionChanged,
  viewerEngine,
  viewMoved,
  type OpenedView,
  type Passage,
  type Selection,
  type ViewMode,
  type ViewPosition,
  type ViewState,
} from '@folio/contract/engine/viewer';
import { FolioError } from '@folio/contract/errors';
import { useEffect, useState } from 'react';
import type { Document } from '../../documents/document';
import { useEngineEvent } from '../../engine/use-engine-event';
import { useSurface, type Surface } from '../../engine/use-surface';
import { useFolio } from '../../shell/folio-context';
import { LastPlace } from './last-place';

export interface Viewer {
  surface: Surface<OpenedView>;
  /** Nothing until the document is on the screen. */
  view?: OpenedView;
  selection?: Selection;
  goTo: (position: ViewPosition) => void;
  switchTo: (mode: ViewMode) => void;
}

export function useViewer(document: Document, passage?: Passage): Viewer {
  const { passwords, storage, attempt, showError } = useFolio();
  const [lastPlace] = useState(() => new LastPlace(storage, document));
  const [moved, setMoved] = useState<ViewState>();
  const [selection, setSelection] = useState<Selection | null>(null);

  const surface = useSurface(async (page, appearance) => {
    const [file, place] = await Promise.all([passwords.unlock(document), lastPlace.recall()]);
    const opened = await page.call(viewerEngine, 'open', { file, appearance, ...place });
    setMoved({ position: opened.position, pageCount: opened.pageCount });
    setSelection(null);
    if (place && place.mode !== opened.mode) {
      lastPlace.note(opened);
      showError(new FolioError('layoutFailed'));
    }
    if (passage) await page.call(viewerEngine, 'reveal', passage);
    return opened;
  });
  const { page, state } = surface;
  const view = state.status === 'shown' ? { ...state.opened, ...moved } : undefined;

  function switchTo(mode: ViewMode): void {
    lastPlace.note({ mode, position: { page: view?.position.page ?? 1, offset: 0 } });
    surface.reopen();
  }

  useEngineEvent(page, layoutBrokeOff, () => {
    switchTo('reading');
    showError(new FolioError('layoutFailed'));
  });
  useEngineEvent(page, selectionChanged, setSelection);
  useEngineEvent(page, viewMoved, (now) => {
    setMoved(now);
    if (view) lastPlace.note({ mode: view.mode, position: now.position });
  });
  useEffect(() => () => lastPlace.store(), [lastPlace]);

  return {
    surface,
    view,
    // The passage that the Viewer was opened at counts as selected, so that Edit opens there too.
    selection: selection ?? (passage && { ...passage.location, text: passage.text }),
    goTo: (position) => attempt(() => page.call(viewerEngine, 'goTo', position)),
    switchTo,
  };
}
