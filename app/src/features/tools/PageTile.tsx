import type { SortedPage } from '@folio/contract/engine/pdf-tools';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { Document } from '../../documents/document';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { usePagePicture } from './use-page-picture';

interface PageTileProps extends SortedPage, AccessibilityProps {
  document: Document;
  /** From 1, in the new order. */
  position: number;
  isSelected: boolean;
  onPress: () => void;
}

export function PageTile({
  document,
  page,
  turn,
  position,
  isSelected,
  ...control
}: PageTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const picture = usePagePicture(document, page, { widthPx: 240, batch: 6 });
  const look = isSelected
    ? { backgroundColor: colors.accentFill, borderColor: colors.accent }
    : { backgroundColor: colors.fill, borderColor: colors.fill };
  return (
    <Tappable
      {...control}
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t(turn === 0 ? 'pdfTools.sortPages.tile' : 'pdfTools.sortPages.turnedTile', {
        page,
        position,
        turn,
      })}
      style={[styles.tile, look]}
    >
      {/* A square, so that the page fits however it is turned. */}
      <View style={[styles.square, { transform: [{ rotate: `${turn}deg` }] }]}>
        {picture && (
          <Image source={{ uri: picture.uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.caption}>
        {isSelected && <Icon shape={CircleCheck} size={14} />}
        <Text variant="detail" color={isSelected ? 'accent' : 'mutedText'}>
          {page}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: space.xs,
    padding: space.xs,
    paddingTop: space.s,
    borderWidth: 2,
    borderRadius: radius.control,
  },
  square: { width: '100%', aspectRatio: 1 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
