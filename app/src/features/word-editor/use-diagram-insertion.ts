import { diagramEngine, type LabelledDiagram } from '@folio/contract/engine/diagram';
import { wordEditorEngine } from '@folio/contract/engine/word-editor';
import { useEffect } from 'react';
import type { EnginePage } from '../../engine/engine-page';
import { useFolio } from '../../shell/folio-context';
import { useAppNavigation } from '../../shell/routes';

/** Inserts each diagram that comes back, and returns a function that takes the selected text to Text to diagram. */
export function useDiagramInsertion(
  page: EnginePage,
  documentId: string,
  diagram: LabelledDiagram | undefined,
): () => void {
  const { attempt, jobPage } = useFolio();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!diagram) return;
    attempt(async () => {
      await page.call(wordEditorEngine, 'insertPicture', {
        picture: { dataUri: await jobPage.call(diagramEngine, 'toDataUri', diagram) },
        below: true,
        description: diagram.label,
        aiGenerated: true,
      });
    });
  }, [diagram, page, attempt, jobPage]);

  return () =>
    attempt(async () => {
      const text = await page.call(wordEditorEngine, 'selectedText', {});
      navigation.navigate('Diagram', { documentId, selection: { text, page: 1 }, isForEditor: true });
    });
}
