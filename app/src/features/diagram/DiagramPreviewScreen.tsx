import { diagramEngine } from '@folio/contract/engine/diagram';
import FileInput from 'lucide-react-native/icons/file-input';
import ImageDown from 'lucide-react-native/icons/image-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DocumentPicker } from '../../documents/DocumentPicker';
import { SurfaceView } from '../../engine/SurfaceView';
import { useSurface } from '../../engine/use-surface';
import { useFolio } from '../../shell/folio-context';
import type { ScreenProps } from '../../shell/routes';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Toolbar } from '../../ui/Toolbar';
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
    <>
      <Text variant="detail" color="mutedText" style={styles.note}>
        {t('diagram.check')}
      </Text>
      <Toolbar
        commands={[
          { icon: FileInput, label: t('diagram.insert'), onPress: insert },
          { icon: ImageDown, label: t('diagram.saveAsImage'), onPress: () => attempt(saveAsImage) },
        ]}
      />
    </>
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

const styles = StyleSheet.create({
  note: { textAlign: 'center', paddingHorizontal: space.l, paddingTop: space.s },
});
