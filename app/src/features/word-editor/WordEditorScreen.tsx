import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../editing/EditorScreen';
import type { ScreenProps } from '../../shell/routes';
import { IconButton } from '../../ui/Button';
import { FormatBar } from './FormatBar';
import { ReplaceBar } from './ReplaceBar';
import { useWordEditor } from './use-word-editor';

export function WordEditorScreen({ route }: ScreenProps<'WordEditor'>): ReactNode {
  const { t } = useTranslation();
  const { editor, tools } = useWordEditor(route.params);
  const [isFinding, setIsFinding] = useState(false);

  const headerActions = tools && (
    <>
      <IconButton
        icon={Undo}
        label={t('undo')}
        disabled={!tools.selection.canUndo}
        onPress={() => tools.run({ type: 'undo' })}
      />
      <IconButton
        icon={Redo}
        label={t('redo')}
        disabled={!tools.selection.canRedo}
        onPress={() => tools.run({ type: 'redo' })}
      />
    </>
  );
  return (
    <EditorScreen editor={editor} headerActions={headerActions}>
      {isFinding ? (
        <ReplaceBar page={editor.surface.page} onClose={() => setIsFinding(false)} />
      ) : (
        tools && <FormatBar tools={tools} onFind={() => setIsFinding(true)} />
      )}
    </EditorScreen>
  );
}
