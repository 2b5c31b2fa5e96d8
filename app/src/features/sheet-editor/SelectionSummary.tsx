import type { GridSelection } from '@folio/contract/engine/sheet-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { Text } from '../../ui/Text';
import { MAX_BAR_TEXT_SCALE, space, useTheme } from '../../ui/theme';

interface SelectionSummaryProps {
  selection: GridSelection;
  /** A button at its end. With one, the line also shows for a single cell. */
  action?: ReactNode;
}

/** Along the grid's lower edge: what the selected cells add up to, or why they can't be relied on. */
export function SelectionSummary({ selection, action }: SelectionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { locale } = useLocale();
  const { name, count, sum, average, doubt } = selection;
  if (count < 2 && !doubt && !action) return null;

  const figures = [
    ...(sum === undefined
      ? []
      : [t('sheetEditor.sum', { value: sum }), t('sheetEditor.average', { value: average })]),
    t('sheetEditor.count', { value: count.toLocaleString(locale) }),
  ];
  const plain = count < 2 ? [name] : figures;
  return (
    <View
      style={[
        styles.line,
        { backgroundColor: doubt ? colors.warningFill : colors.background, borderColor: colors.line },
      ]}
    >
      <View aria-live="polite" style={styles.texts}>
        {(doubt ? [t(`sheetEditor.doubts.${doubt}`)] : plain).map((text) => (
          <Text key={text} variant="detail" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
            {text}
          </Text>
        ))}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.s,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.l, paddingVertical: 6 },
});
