import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFolio } from '../../../shell/folio-context';
import { TextButton } from '../../../ui/Button';
import { moved } from '../../../ui/list-edits';
import { Screen } from '../../../ui/Screen';
import { SortableGrid } from '../../../ui/SortableGrid';
import { Tappable } from '../../../ui/Tappable';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { useStep } from '../../../ui/use-step';
import { PageThumbnail } from '../PageThumbnail';
import { useScan } from '../use-scan';

interface OrderScreenProps {
  onOpenPage: (index: number) => void;
  onDone: () => void;
}

/** All pages at a glance, to drag into order. */
export function OrderScreen({ onOpenPage, onDone }: OrderScreenProps): ReactNode {
  const { t } = useTranslation();
  const { attempt } = useFolio();
  const { scan, pages } = useScan();
  useStep(onDone);

  function open(index: number): void {
    onOpenPage(index);
    onDone();
  }

  return (
    <Screen title={t('scanner.reorder')} headerActions={<TextButton label={t('done')} onPress={onDone} />}>
      <SortableGrid
        items={pages}
        keyOf={({ id }) => id}
        layout="pages"
        hint={t('scanner.reorderHint')}
        onMove={(from, to) => attempt(() => scan.setPages(moved(pages, from, to)))}
        renderItem={(page, index, moves) => (
          <Tappable {...moves} aria-label={t('page', { page: index + 1 })} onPress={() => open(index)}>
            <PageThumbnail page={page} />
            <Text variant="detail" color="mutedText" style={styles.number}>
              {index + 1}
            </Text>
          </Tappable>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ number: { textAlign: 'center', paddingVertical: space.xs } });
