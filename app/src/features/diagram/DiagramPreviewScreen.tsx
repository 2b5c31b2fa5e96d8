import { diagramEngine } from '@folio/contract/engine/diagram';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentPicker } from '../../documents/DocumentPicker';
import { SurfaceView } from '../../engine/SurfaceView';
import { useSurface } from '../../engine/use-surface';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Button } from '../../ui/Button';
import { ButtonPair } from '../../ui/ButtonPair';
import { ActionBar, ActionNote, Screen } from '../../ui/Screen';
import { takesDiagrams, useDiagramUses } from './use-diagram-uses';

export function DiagramPreviewScreen({ route: { params } }: ScreenProps<'DiagramPreview'>): ReactNode {
  const { t } = useTranslation();
  const { library, attempt } = useFolio();
  const { diagram } = params;
  const source = library.find(params.documentId);
  const surface = useSurface((page, appearance) =>
    page.call(diagramEngine, 'show', { diagram, label: t('aiLabel'), appearance }),
  );
  const { insertInto, saveAsImage } = useDiagramUses(params);
  const [isPicking, setIsPicking] = useState(false);

  const insert = (): void =>
    source && takesDiagrams(source) ? attempt(() => insertInto(source)) : setIsPicking(true);
  const bottom = (
    <ActionBar>
      <ActionNote>{t('diagram.check')}</ActionNote>
      <ButtonPair>
        <Button kind="secondary" label={t('diagram.saveAsImage')} onPress={() => attempt(saveAsImage)} />
        <Button label={t('diagram.insert')} onPress={insert} />
      </ButtonPair>
    </ActionBar>
  );
  return (
    <Screen title={t(`diagram.types.${diagram.type}`)} bottom={bottom}>
      <SurfaceView surface={surface} />
      {isPicking && (
        <DocumentPicker
          title={t('diagram.insertInto')}
          accepts={takesDiagrams}
          onPick={(document) => attempt(() => insertInto(document))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
