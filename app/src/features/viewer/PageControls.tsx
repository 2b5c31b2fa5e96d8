import BookOpen from 'lucide-react-native/icons/book-open';
import File from 'lucide-react-native/icons/file';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Document } from '../../documents/document';
import type { Command } from '../../ui/command';
import { Icon } from '../../ui/Icon';
import { PageNumberSheet } from '../../ui/PageNumberSheet';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { MAX_BAR_TEXT_SCALE, radius, space, useTheme } from '../../ui/theme';
import { PagesSheet } from './PagesSheet';
import type { Viewer } from './use-viewer';

/** Floats over the document: the page number, which leads to any page, and for Word the other view. */
export function PageControls({ document, viewer }: { document: Document; viewer: Viewer }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'pages' | 'number'>();
  const { view } = viewer;
  if (!view || view.mode === 'grid') return null;
  const { mode, pageCount, position } = view;
  const close = (): void => setSheet(undefined);

  const otherView =
    mode === 'pages'
      ? { icon: BookOpen, label: t('viewer.readingView'), onPress: () => viewer.switchTo('reading') }
      : { icon: File, label: t('viewer.pages'), onPress: () => viewer.switchTo('pages') };
  return (
    <>
      {document.format === 'docx' && <Pill {...otherView} side="left" />}
      {pageCount > 1 && (
        <Pill
          side="right"
          icon={LayoutGrid}
          label={t('pageOf', { page: position.page, pageCount })}
          text={`${position.page} / ${pageCount}`}
          onPress={() => setSheet(mode === 'pages' ? 'pages' : 'number')}
        />
      )}
      {sheet === 'pages' && (
        <PagesSheet
          documentId={document.id}
          viewer={viewer}
          onAskForNumber={() => setSheet('number')}
          onClose={close}
        />
      )}
      {sheet === 'number' && (
        <PageNumberSheet
          title={t('viewer.goToPage')}
          label={t('viewer.pageNumber', { pageCount })}
          submitLabel={t('open')}
          pageCount={pageCount}
          onSubmit={(page) => viewer.goTo({ page, offset: 0 })}
          onClose={close}
        />
      )}
    </>
  );
}

function Pill({
  side,
  icon,
  label,
  text = label,
  onPress,
}: Command & { side: 'left' | 'right'; text?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.target, { [side]: space.m }]}>
      <View style={[styles.pill, { backgroundColor: colors.surface, borderColor: colors.line }]}>
        <Icon shape={icon} size={16} />
        <Text variant="detail" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
          {text}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute', bottom: space.s, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
});
