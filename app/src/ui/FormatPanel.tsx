import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { space, useTheme } from './theme';
import { useBackButton } from './use-back-button';

interface FormatPanelProps {
  /** How much of the screen's height it may take, from 0 to 1. */
  maxShare: number;
  onClose: () => void;
  children: ReactNode;
}

/** An editor's options, beside its toolbar. Unlike a sheet, it leaves the document in view and in reach. */
export function FormatPanel({ maxShare, onClose, children }: FormatPanelProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  useBackButton(onClose);
  return (
    <ScrollView
      persistentScrollbar
      contentContainerStyle={styles.content}
      style={[styles.panel, { maxHeight: height * maxShare, borderColor: colors.line }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.xs },
  panel: {
    flexGrow: 0,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
