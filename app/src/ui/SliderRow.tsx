import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { space, TOUCH_TARGET, useTheme } from './theme';

interface SliderRowProps {
  label: string;
  range: { min: number; max: number; step: number };
  value: number;
  /** The value with its unit, like "30 %". */
  valueText: string;
  onChange: (value: number) => void;
}

export function SliderRow({ label, range, value, valueText, onChange }: SliderRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.texts} aria-hidden>
        <Text>{label}</Text>
        <Text color="mutedText">{valueText}</Text>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        value={value}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.l, paddingTop: space.m },
  texts: { flexDirection: 'row', justifyContent: 'space-between', gap: space.m },
  slider: { height: TOUCH_TARGET },
});
