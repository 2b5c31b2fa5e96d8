import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET, useTheme } from './theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  /** How it shows that it is pressed: buttons fade, rows fill. */
  feedback?: 'fade' | 'fill';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and it shows that it is pressed. */
export function Tappable({ feedback = 'fade', role = 'button', style, ...props }: TappableProps): ReactNode {
  const { colors } = useTheme();
  const whenPressed = feedback === 'fade' ? styles.faded : { backgroundColor: colors.fill };
  return (
    <Pressable
      {...props}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && whenPressed,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  faded: { opacity: 0.55 },
  disabled: { opacity: 0.38 },
});
