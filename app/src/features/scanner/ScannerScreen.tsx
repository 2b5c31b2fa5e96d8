import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../shell/routes';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { CameraScreen } from './camera/CameraScreen';
import { PageThumbnail } from './PageThumbnail';
import { useScan } from './use-scan';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const { scan, pages } = useScan();
  const lastPage = pages.at(-1);

  /** The page is finished while the user turns to the next. If that fails, saving tries again and reports it. */
  async function addPage(path: string): Promise<void> {
    await scan.addPhoto(path);
    const added = scan.pages.at(-1);
    if (added) scan.finishAhead(added, () => navigation.isFocused()).catch(() => undefined);
  }

  const toReview = (isBusy: boolean): ReactNode =>
    lastPage && (
      <Tappable disabled={isBusy} onPress={() => navigation.navigate('ScanReview')} style={styles.review}>
        <PageThumbnail page={lastPage} style={styles.thumbnail} />
        <View style={styles.texts}>
          <Text variant="heading" color="accent" numberOfLines={1} adjustsFontSizeToFit>
            {t('scanner.review')}
          </Text>
          <Text variant="caption" color="mutedText" aria-live="polite" numberOfLines={1} adjustsFontSizeToFit>
            {t('pageCount', { count: pages.length })}
          </Text>
        </View>
      </Tappable>
    );

  return (
    <CameraScreen
      title={t('scanner.scan')}
      hint={t('scanner.hint', { page: pages.length + 1 })}
      picksSeveral
      onPhoto={addPage}
      next={toReview}
    />
  );
}

const styles = StyleSheet.create({
  review: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s },
  thumbnail: { width: 34 },
  texts: { flexShrink: 1 },
});
