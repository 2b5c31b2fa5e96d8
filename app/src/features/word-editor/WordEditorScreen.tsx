import { useState, type ReactNode } from 'react';
import { EditorScreen } from '../../editing/EditorScreen';
import { HistoryButtons } from '../../editing/HistoryButtons';
import type { ScreenProps } from '../../shell/routes';
import { FormatBar } from './FormatBar';
import { ReplaceBar } from './ReplaceBar';
import { useWordEditor } from './use-word-editor';

export function WordEditorScreen({ route }: ScreenProps<'WordEditor'>): ReactNode {
  const { editor, tools } = useWordEditor(route.params);
  const [isFinding, setIsFinding] = useState(false);

  const headerActions = tools && (
    <HistoryButtons {...tools.selection} onStep={(type) => tools.run({ type })} />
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
