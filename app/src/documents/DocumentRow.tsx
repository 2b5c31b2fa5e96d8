import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatSize } from '../i18n/format';
import { useLocale } from '../i18n/use-locale';
import { Icon, type IconShape } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { space, useTheme } from '../ui/theme';
import { Tick } from '../ui/Tick';
import type { Document } from './document';
import { DocumentFacts } from './DocumentFacts';
import { Thumbnail } from './Thumbnail';

interface DocumentRowProps {
  document: Document;
  /** Set while several Documents are being chosen. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** A further line under the details. */
  children?: ReactNode;
  /** A control at the end of the row. */
  trailing?: ReactNode;
}

export function DocumentRow({
  document,
  isSelected,
  children,
  trailing,
  ...presses
}: DocumentRowProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { colors } = useTheme();
  const isChoosing = isSelected !== undefined;
  return (
    <View style={styles.row}>
      <Tappable
        {...presses}
        feedback="fill"
        role={isChoosing ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        style={[styles.main, trailing !== undefined && styles.besideControl]}
      >
        {isChoosing && <Tick isOn={isSelected} />}
        <Thumbnail document={document} />
        <View style={styles.texts}>
          <Text numberOfLines={3}>{document.name}</Text>
          <DocumentFacts
            document={document}
            facts={[formatSize(document.sizeBytes, locale), formatDay(new Date(document.modifiedAt), locale)]}
          />
          {document.encrypted && <Mark icon={Lock} label={t('protected')} />}
          {document.aiGenerated && <Mark icon={Sparkles} label={t('aiGenerated')} />}
          {children}
        </View>
      </Tappable>
      {trailing}
      <View style={[styles.divider, { backgroundColor: colors.line }]} />
    </View>
  );
}

function Mark({ icon, label }: { icon: IconShape; label: string }): ReactNode {
  return (
    <View style={styles.mark}>
      <Icon shape={icon} color="mutedText" size={12} />
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  besideControl: { paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  divider: {
    position: 'absolute',
    left: space.l,
    right: space.l,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
  },
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
