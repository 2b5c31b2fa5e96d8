import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** How many of a feature's uses are left this month, in words and as a bar. */
export function MeterRow({ label, left, limit }: { label: string; left: number; limit: number }): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const counts = { left: left.toLocaleString(locale), limit: limit.toLocaleString(locale) };
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text>{label}</Text>
        <Text variant="detail" color="mutedText">
          {limit > 0 ? t('subscription.left', counts) : t('subscription.notIncluded')}
        </Text>
      </View>
      {limit > 0 && <ProgressBar label={label} share={left / limit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.l, paddingVertical: space.m },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.s,
  },
});
