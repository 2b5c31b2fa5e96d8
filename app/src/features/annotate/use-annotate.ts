import {
  annotateChanged,
  annotateEngine,
  type AnnotateCalls,
  type AnnotateState,
} from '@folio/contract/engine/annotate';
import type { ParamsOf } from '@folio/contract/engine/define';
import { FolioError } from '@folio/contract/errors';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { unlockForChange } from '../../documents/pdf-cautions';
import { useDocument } from '../../documents/use-documents';
import { useEditor, type Editor } from '../../editing/use-editor';
import { useEngineEvent } from '../../engine/use-engine-event';
import type { Folio } from '../../shell/folio';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation, type Routes } from '../../shell/routes';
import { FIRST_KIT, toolOf, type Kit } from './kit';

export interface Annotate extends AnnotateState {
  editor: Editor;
  kit: Kit;
  changeKit: (changes: Partial<Kit>) => void;
  /** Gives the page a command, and shows the error if it fails. */
  send: <Method extends keyof AnnotateCalls>(method: Method, params: ParamsOf<AnnotateCalls[Method]>) => void;
}

const BEFORE_OPENING: AnnotateState = { canUndo: false, canRedo: false, hasFields: false, canFlatten: false };

async function askWhetherToFlatten({ services, t }: Folio): Promise<boolean> {
  const choice = await services.dialogs.ask({
    title: t('annotate.flatten.question'),
    message: t('annotate.flatten.explanation'),
    choices: [
      { value: undefined, label: t('cancel'), style: 'cancel' },
      { value: true, label: t('annotate.flatten.yes') },
      { value: false, label: t('annotate.flatten.no') },
    ],
  });
  if (choice === undefined) throw new FolioError('cancelled');
  return choice;
}

export function useAnnotate({ documentId, page: firstPage, picture }: Routes['Annotate']): Annotate {
  const folio = useFolio();
  const navigation = useAppNavigation();
  const document = useDocument(documentId);
  const [state, setState] = useState(BEFORE_OPENING);
  const [kit, setKit] = useState(FIRST_KIT);
  const hasBegun = useRef(false);

  const editor: Editor = useEditor(document, annotateEngine, undefined, async () => {
    const flattens = state.canFlatten && (await askWhetherToFlatten(folio));
    await editor.surface.page.call(annotateEngine, 'setFlattening', { flattens });
  });
  const { page } = editor.surface;
  const isShown = editor.surface.state.status === 'shown';
  useEngineEvent(page, annotateChanged, setState);

  // A page that the system has killed is shown a second time, with the picture already in its draft.
  const begin = useEffectEvent(async () => {
    if (hasBegun.current) return;
    hasBegun.current = true;
    try {
      if (firstPage) await page.call(annotateEngine, 'goToPage', { page: firstPage });
      await unlockForChange(folio, document, ['signed', 'xfaOnly', 'needsScripts']);
      if (picture) await page.call(annotateEngine, 'placePicture', picture);
    } catch (error) {
      folio.showError(error);
      if (navigation.isFocused()) navigation.goBack();
    }
  });
  useEffect(() => {
    if (isShown) void begin();
  }, [isShown]);

  useEffect(() => {
    if (isShown) folio.attempt(() => page.call(annotateEngine, 'setTool', toolOf(kit)));
  }, [folio, page, isShown, kit]);

  return {
    ...state,
    editor,
    kit,
    changeKit: (changes) => setKit((current) => ({ ...current, ...changes })),
    send: (method, params) => folio.attempt(() => page.call(annotateEngine, method, params)),
  };
}
