import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SurfaceView } from '../engine/SurfaceView';
import { ProgressBar } from '../ui/ProgressBar';
import { SaveButton } from '../ui/SaveButton';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import type { Editor } from './use-editor';

interface EditorScreenProps {
  editor: Editor;
  /** Stands before Save in the header, like undo and redo. */
  headerActions?: ReactNode;
  /** Stands above the document, like a find bar. */
  top?: ReactNode;
  /** Floats over the document. */
  overlay?: ReactNode;
  /** The editor's bars, which ride on the keyboard. */
  children: ReactNode;
}

export function EditorScreen({
  editor,
  headerActions,
  top,
  overlay,
  children,
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation();
  const isShown = editor.surface.state.status === 'shown';
  return (
    <Screen
      title={editor.document.name}
      headerActions={
        <>
          {isShown && headerActions}
          <SaveButton disabled={!isShown || !editor.hasChanges} onPress={editor.save} />
        </>
      }
      bottom={isShown && children}
    >
      {isShown && top}
      <SurfaceView surface={editor.surface}>{overlay}</SurfaceView>
      {editor.isSaving && (
        <Sheet title={t('editing.saving')}>
          <ProgressBar label={t('editing.saving')} />
        </Sheet>
      )}
    </Screen>
  );
}
