import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Notice } from '../../../ui/Notice';
import { Busy, Failed } from '../../../ui/States';
import { space } from '../../../ui/theme';
import type { ScanPage } from '../scan-session';
import { usePreview } from '../use-scan';

interface PagePagerProps {
  pages: ScanPage[];
  /** The page to start on. */
  index: number;
  onChangeIndex: (index: number) => void;
}

/** The finished pages side by side, to swipe through. */
export function PagePager(props: PagePagerProps): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const width = useWindowDimensions().width - left - right;
  // A new list starts on the current page again when the phone is turned or a page is deleted.
  return <Pager key={`${width} ${props.pages.length}`} {...props} width={width} />;
}

function Pager({ pages, index, onChangeIndex, width }: PagePagerProps & { width: number }): ReactNode {
  const [firstIndex] = useState(index);
  const [height, setHeight] = useState<number>();
  return (
    <FlatList
      horizontal
      pagingEnabled
      data={pages}
      style={styles.pager}
      initialScrollIndex={firstIndex}
      initialNumToRender={1}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      getItemLayout={(_, place) => ({ index: place, length: width, offset: place * width })}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) =>
        onChangeIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))
      }
      renderItem={({ item, index: place }) => (
        <View style={[styles.page, { width, height }]}>
          <FinishedPage page={item} number={place + 1} />
        </View>
      )}
    />
  );
}

function FinishedPage({ page, number }: { page: ScanPage; number: number }): ReactNode {
  const { t } = useTranslation();
  const { data: preview, error, isPlaceholderData, refetch } = usePreview(page);
  if (error) return <Failed error={error} onRetry={() => void refetch()} />;
  if (!preview) return <Busy label={t('scanner.preparing')} />;
  return (
    <>
      {preview.isBlurred && <Notice kind="warning" message={t('scanner.blurred')} />}
      <Image
        alt={t('page', { page: number })}
        source={{ uri: preview.uri }}
        resizeMode="contain"
        style={[styles.picture, isPlaceholderData && styles.outdated]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { padding: space.l, gap: space.m },
  picture: { flex: 1 },
  outdated: { opacity: 0.5 },
});
