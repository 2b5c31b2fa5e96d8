import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { typography, useTheme, type ColorName } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return <NativeText {...props} style={[typography[variant], { color: colors[color] }, style]} />;
}
