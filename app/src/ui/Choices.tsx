import Lock from 'lucide-react-native/icons/lock';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { MAX_BAR_TEXT_SCALE, radius, space, useTheme } from './theme';

interface ChoicesProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SegmentsProps<Value> extends ChoicesProps<Value> {
  /** The option that shows a lock. It can still be chosen, to learn what unlocks it. */
  locked?: Value;
}

/** Two to four options that share the screen's width. */
export function Segments<Value>({
  label,
  options,
  value,
  locked,
  onChange,
}: SegmentsProps<Value>): ReactNode {
  const { colors } = useTheme();
  const hasChoice = options.some((option) => option.value === value);
  return (
    <View role="radiogroup" aria-label={label} style={[styles.segments, { backgroundColor: colors.fill }]}>
      {options.map((option, index) => {
        const isChosen = option.value === value;
        return (
          <Fragment key={option.label}>
            {index > 0 && !hasChoice && (
              <View style={[styles.divider, { backgroundColor: colors.mutedText }]} />
            )}
            <Tappable
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.segment,
                isChosen && { backgroundColor: colors.surface, borderColor: colors.accent },
              ]}
            >
              {locked !== undefined && option.value === locked && (
                <Icon shape={Lock} size={14} color={isChosen ? 'accent' : 'mutedText'} />
              )}
              <Text
                variant="detail"
                color={isChosen ? 'accent' : 'text'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={options.length > 2 ? MAX_BAR_TEXT_SCALE : undefined}
                style={styles.label}
              >
                {option.label}
              </Text>
            </Tappable>
          </Fragment>
        );
      })}
    </View>
  );
}

/** Any number of options in a line that scrolls sideways. */
export function Chips<Value>({ label, options, value, onChange }: ChoicesProps<Value>): ReactNode {
  const { colors } = useTheme();
  const line = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.x + layout.width > width * 0.7)
      line.current?.scrollTo({ x: layout.x - space.xxl, animated: false });
  }
  return (
    <ScrollView
      ref={line}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.line}
    >
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              onLayout={isChosen ? reveal : undefined}
              style={styles.chipTarget}
            >
              <View style={[styles.chip, { backgroundColor: isChosen ? colors.accent : colors.fill }]}>
                <Text
                  variant="detail"
                  color={isChosen ? 'onAccent' : 'text'}
                  maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
                  style={styles.label}
                >
                  {option.label}
                </Text>
              </View>
            </Tappable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', borderRadius: radius.control },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  divider: { width: StyleSheet.hairlineWidth, marginVertical: space.m, opacity: 0.5 },
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { flexDirection: 'row', gap: space.s, paddingHorizontal: space.l },
  chipTarget: { justifyContent: 'center' },
  chip: { paddingHorizontal: space.m, paddingVertical: 7, borderRadius: radius.sheet },
  label: { flexShrink: 1, fontWeight: '500', textAlign: 'center' },
});
