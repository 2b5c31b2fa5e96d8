import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Command } from './command';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { space } from './theme';

interface CommandSheetProps {
  title: string;
  /** One that is on gets a tick. */
  commands: (Omit<Command, 'icon'> & Partial<Command> & { staysOpen?: boolean })[];
  onClose: () => void;
}

/** A sheet of commands or choices. It closes when one is tapped. */
export function CommandSheet({ title, commands, onClose }: CommandSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.edgeToEdge}>
        {commands.map(({ onPress, staysOpen, ...command }, index) => (
          <Row
            key={index}
            {...command}
            onPress={() => {
              if (!staysOpen) onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.l } });
