import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useTheme } from './theme';

const SIZE = 22;

/** Shows whether a row is chosen. */
export function Tick({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const look = isOn
    ? { backgroundColor: colors.accent }
    : { borderWidth: 1.5, borderColor: colors.mutedText };
  return (
    <View style={[styles.circle, look]}>{isOn && <Icon shape={Check} color="onAccent" size={16} />}</View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
