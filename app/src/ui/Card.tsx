import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, useTheme } from './theme';

/** One item of a list that holds more than a row can. */
export function Card({ children }: PropsWithChildren): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }]}>{children}</View>;
}

const styles = StyleSheet.create({ card: { gap: space.m, padding: space.l, borderRadius: radius.control } });
