import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { IconButton } from './Button';
import type { Command } from './command';
import { space } from './theme';

/** Icon buttons that share the width, and scroll sideways if it is too small. */
export function ButtonRow({ commands }: { commands: Command[] }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.buttons}
    >
      {commands.map((command) => (
        <IconButton key={command.label} {...command} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  buttons: { flexGrow: 1, justifyContent: 'space-around', gap: 1, padding: space.xs },
});
