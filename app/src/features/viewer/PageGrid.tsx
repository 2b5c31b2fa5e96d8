import { viewerEngine } from '@folio/contract/engine/viewer';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import type { Viewer } from './use-viewer';

interface PageGridProps {
  documentId: string;
  viewer: Viewer;
  onPick: (page: number) => void;
}

export function PageGrid(props: PageGridProps): ReactNode {
  const { view } = props.viewer;
  if (!view) return null;
  return (
    <FlashList
      data={Array.from({ length: view.pageCount }, (_, index) => index + 1)}
      numColumns={3}
      initialScrollIndex={view.position.page - 1}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <PageTile {...props} page={item} />}
    />
  );
}

function PageTile({ documentId, viewer, page, onPick }: PageGridProps & { page: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri } = useQuery({
    queryKey: ['pageThumbnail', documentId, page],
    queryFn: ({ signal }) => viewer.surface.page.call(viewerEngine, 'pageThumbnail', { page }, { signal }),
  });
  const isCurrent = page === viewer.view?.position.page;
  return (
    <Tappable
      aria-label={t('page', { page })}
      aria-selected={isCurrent}
      onPress={() => onPick(page)}
      style={styles.tile}
    >
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.fill, borderColor: isCurrent ? colors.accent : colors.fill },
        ]}
      >
        {uri !== undefined && <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />}
      </View>
      <Text variant="caption" color={isCurrent ? 'accent' : 'mutedText'}>
        {page}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.s },
  tile: { alignItems: 'center', gap: space.xs, padding: space.s },
  frame: { width: '100%', aspectRatio: 0.72, borderWidth: 2, borderRadius: 4, overflow: 'hidden' },
});
