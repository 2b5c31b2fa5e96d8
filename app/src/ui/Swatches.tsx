import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { space, TOUCH_TARGET, useTheme } from './theme';

const DOT_SIZE = 24;
const RING_SIZE = 34;
const DOT_MARGIN = (TOUCH_TARGET - DOT_SIZE) / 2;

interface SwatchesProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  /** One without a `color` is struck through. */
  options: { value: Value; label: string; color: string | null; size?: number }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** A row of dots, to choose a colour or a pen's width. */
export function Swatches<Value>({ label, options, value, onChange }: SwatchesProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map(({ size = DOT_SIZE, ...option }) => (
        <Tappable
          key={option.label}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.centred}
        >
          <View
            style={[styles.centred, styles.ring, option.value === value && { borderColor: colors.accent }]}
          >
            {option.color === null ? (
              <Icon shape={Ban} color="mutedText" size={size} />
            ) : (
              <View
                style={[
                  styles.dot,
                  { width: size, height: size, backgroundColor: option.color, borderColor: colors.mutedText },
                ]}
              />
            )}
          </View>
        </Tappable>
      ))}
    </View>
  );
}

/** Swatches under their label, as a line of a panel. Seven fit the narrowest phone. */
export function SwatchRow<Value>(props: SwatchesProps<Value>): ReactNode {
  return (
    <View style={styles.labelled}>
      <Text variant="detail" color="mutedText" aria-hidden style={styles.label}>
        {props.label}
      </Text>
      <Swatches {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  labelled: { paddingHorizontal: space.l - DOT_MARGIN, paddingTop: space.s },
  label: { paddingHorizontal: DOT_MARGIN },
  centred: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  dot: { borderRadius: DOT_SIZE / 2, borderWidth: StyleSheet.hairlineWidth },
});
