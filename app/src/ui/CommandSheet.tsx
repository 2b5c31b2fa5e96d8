import type { ReactNode } from 'react';
import type { Command } from './command';
import { Row } from './Row';
import { Sheet, SheetRows } from './Sheet';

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
      <SheetRows>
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
      </SheetRows>
    </Sheet>
  );
}
