import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { Document } from './document';
import { Thumbnail } from './Thumbnail';
import { formatSize } from '../i18n/format';
import { useLocale } from '../i18n/use-locale';
import { Text } from '../ui/Text';
import { radius, space, useTheme } from '../ui/theme';

interface DocumentCardProps extends AccessibilityProps {
  document: Document;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A Document that a tool will work on. */
export function DocumentCard({
  document,
  leading,
  trailing,
  ...accessibility
}: DocumentCardProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { colors } = useTheme();
  const { name, extension, pageCount, sizeBytes } = document;
  const facts = [
    extension.toUpperCase(),
    pageCount && t('pdfTools.pages', { count: pageCount }),
    formatSize(sizeBytes, locale),
  ];
  return (
    <View style={[styles.row, styles.card, { backgroundColor: colors.surface }]}>
      {leading}
      <View accessible {...accessibility} style={[styles.row, styles.fill]}>
        <Thumbnail document={document} />
        <View style={styles.fill}>
          <Text numberOfLines={2}>{name}</Text>
          <Text variant="detail" color="mutedText">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  card: { paddingHorizontal: space.m, paddingVertical: space.s, borderRadius: radius.control },
  fill: { flex: 1 },
});
