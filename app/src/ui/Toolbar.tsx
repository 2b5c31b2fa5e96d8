import { clamp } from '@folio/contract/clamp';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Command } from './command';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { MAX_BAR_TEXT_SCALE, radius, space, useTheme } from './theme';

/** Five German labels need this much at their usual size. */
const WIDTH_OF_LABELS = 320;

/** Up to five commands with icon and label, for a screen's `bottom`. */
export function Toolbar({ commands }: { commands: Command[] }): ReactNode {
  const { colors } = useTheme();
  const maxTextScale = clamp(useWindowDimensions().width / WIDTH_OF_LABELS, 1, MAX_BAR_TEXT_SCALE);
  return (
    <View role="toolbar" style={styles.toolbar}>
      {commands.map(({ icon, label, isOn, isDestructive, disabled, onPress }) => {
        const color = isDestructive ? 'danger' : 'accent';
        return (
          <Tappable
            key={label}
            aria-selected={isOn}
            disabled={disabled}
            onPress={onPress}
            style={[styles.command, isOn && { backgroundColor: colors.accentFill }]}
          >
            <Icon shape={icon} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={maxTextScale}
            >
              {label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 2, padding: space.xs },
  command: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
