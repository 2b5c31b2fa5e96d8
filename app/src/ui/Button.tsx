import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Command } from './command';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { MAX_BAR_TEXT_SCALE, radius, space, useTheme } from './theme';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentFill', ink: 'accent' },
  destructive: { ground: 'dangerFill', ink: 'danger' },
} as const;

type LabelledProps = Pick<Command, 'label' | 'onPress' | 'disabled'>;

interface ButtonProps extends LabelledProps {
  kind?: keyof typeof LOOKS;
  icon?: IconShape;
  isBusy?: boolean;
}

export function Button({ kind = 'primary', icon, label, isBusy, disabled, onPress }: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { ground, ink } = LOOKS[kind];
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      style={[styles.centred, styles.button, { backgroundColor: colors[ground] }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[ink]} />
      ) : (
        icon && <Icon shape={icon} color={ink} size={20} />
      )}
      <Text variant="heading" color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** A button that is only its label, for headers and bars. */
export function TextButton({ label, ...props }: LabelledProps): ReactNode {
  return (
    <Tappable {...props} style={[styles.centred, styles.textButton]}>
      <Text variant="heading" color="accent" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

/** A button that is only its icon. Screen readers say its label. */
export function IconButton({ icon, label, isOn, isDestructive, disabled, onPress }: Command): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      aria-label={label}
      aria-selected={isOn}
      disabled={disabled}
      onPress={onPress}
      style={[styles.centred, isOn && { backgroundColor: colors.accentFill }]}
    >
      <Icon shape={icon} color={isDestructive ? 'danger' : 'accent'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  button: { minHeight: 50, gap: space.s, paddingHorizontal: space.l, paddingVertical: space.s },
  label: { flexShrink: 1, textAlign: 'center' },
  textButton: { paddingHorizontal: space.s },
});
