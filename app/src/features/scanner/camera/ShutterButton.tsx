import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Tappable } from '../../../ui/Tappable';
import { useTheme } from '../../../ui/theme';

/** It is disabled without `onPress`. */
export function ShutterButton({ isBusy, onPress }: { isBusy: boolean; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={t('scanner.shutter')}
      aria-busy={isBusy}
      disabled={isBusy || !onPress}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.accent }]}
    >
      <View style={[styles.button, { backgroundColor: colors.accent }]}>
        {isBusy && <ActivityIndicator color={colors.onAccent} />}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 72, height: 72, borderRadius: 36, borderWidth: 3, padding: 4 },
  button: { flex: 1, borderRadius: 30, alignItems: 'center', justifyContent: 'center' },
});
