import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { formatSize } from '../i18n/format';
import { useLocale } from '../i18n/use-locale';
import { Text } from '../ui/Text';
import { radius, space, useTheme } from '../ui/theme';
import type { Document } from './document';
import { DocumentFacts } from './DocumentFacts';
import { Thumbnail } from './Thumbnail';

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
  const { name, pageCount, sizeBytes } = document;
  const pages = pageCount ? [t('pageCount', { count: pageCount })] : [];
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {leading}
      <View accessible {...accessibility} style={styles.document}>
        <Thumbnail document={document} />
        <View style={styles.fill}>
          <Text numberOfLines={2}>{name}</Text>
          <DocumentFacts document={document} facts={[...pages, formatSize(sizeBytes, locale)]} />
        </View>
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: space.s, borderRadius: radius.control },
  document: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.m, paddingLeft: space.xs },
  trailing: { marginRight: -space.s },
  fill: { flex: 1 },
});
