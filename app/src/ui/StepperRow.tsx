import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';
import { space } from './theme';

interface StepperRowProps {
  label: string;
  /** The values that the buttons lead to, in rising order. `value` may lie between them. */
  steps: number[];
  value: number;
  /** The value with its unit, like "12 pt". */
  valueText: string;
  onChange: (value: number) => void;
}

export function StepperRow({ label, steps, value, valueText, onChange }: StepperRowProps): ReactNode {
  const [lower, higher] = [steps.filter((step) => step < value).at(-1), steps.find((step) => step > value)];
  return (
    <View style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          label={`${label} −`}
          disabled={lower === undefined}
          onPress={() => onChange(lower ?? value)}
        />
        <Text aria-live="polite" style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          icon={Plus}
          label={`${label} +`}
          disabled={higher === undefined}
          onPress={() => onChange(higher ?? value)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  label: { maxWidth: '100%' },
  stepper: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
  value: { minWidth: 64, textAlign: 'center' },
});
