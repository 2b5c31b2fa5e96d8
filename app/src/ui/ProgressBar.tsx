import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Without it, a spinner shows that work is going on. */
  share?: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  if (share === undefined) return <ActivityIndicator aria-label={label} color={colors.accent} />;
  const percent = Math.round(100 * Math.min(1, share));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginVertical: 7, borderRadius: 3, overflow: 'hidden' },
});
