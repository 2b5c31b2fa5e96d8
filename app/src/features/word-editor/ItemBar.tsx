import { WORD_LABELS } from '@folio/contract/engine/word-labels';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { IconButton } from '../../ui/Button';
import { StepperRow } from '../../ui/StepperRow';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import type { WordTools } from './use-word-editor';

const PICTURE_PERCENTS = [5, 10, 15, 20, 25, 33, 40, 50, 60, 75, 90, 100];

/** Says what the selected picture, locked item or link is, and offers what can be done with it. */
export function ItemBar({
  tools: { selection, run },
  onEditLink,
}: {
  tools: WordTools;
  onEditLink: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language, locale } = useLocale();
  const bar = [styles.bar, { borderColor: useTheme().colors.line }];
  const { item, picturePercent, link } = selection;

  if (item) {
    return (
      <View style={bar}>
        {picturePercent === undefined ? (
          <View style={[styles.fill, styles.text]} aria-live="polite">
            <Text>{WORD_LABELS[language][item]}</Text>
            <Text variant="caption" color="mutedText">
              {t('wordEditor.locked')}
            </Text>
          </View>
        ) : (
          <View style={styles.fill}>
            <StepperRow
              label={t('wordEditor.pictureWidth')}
              steps={PICTURE_PERCENTS}
              value={picturePercent}
              valueText={(picturePercent / 100).toLocaleString(locale, { style: 'percent' })}
              onChange={(percent) => run({ type: 'pictureWidth', percent })}
            />
          </View>
        )}
        <IconButton icon={Trash} label={t('delete')} isDestructive onPress={() => run({ type: 'remove' })} />
      </View>
    );
  }
  if (!link) return null;
  return (
    <View style={bar}>
      <Text variant="detail" color="mutedText" numberOfLines={1} style={[styles.fill, styles.text]}>
        {link}
      </Text>
      <IconButton icon={Pencil} label={t('wordEditor.editLink')} onPress={onEditLink} />
      <IconButton
        icon={Unlink}
        label={t('wordEditor.removeLink')}
        onPress={() => run({ type: 'link', url: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  fill: { flex: 1 },
  text: { paddingLeft: space.l, paddingVertical: space.xs },
});
