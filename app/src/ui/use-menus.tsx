import { useState, type ReactNode } from 'react';
import type { Command } from './command';
import { CommandSheet } from './CommandSheet';
import type { IconShape } from './Icon';

interface Menus {
  /** A command that opens a sheet of these commands, or no command if there are none. */
  menu: (icon: IconShape, label: string, commands: Command[]) => Command[];
  openMenu: ReactNode;
}

export function useMenus(): Menus {
  const [open, setOpen] = useState<{ title: string; commands: Command[] }>();
  return {
    menu: (icon, label, commands) =>
      commands.length > 0 ? [{ icon, label, onPress: () => setOpen({ title: label, commands }) }] : [],
    openMenu: open && <CommandSheet {...open} onClose={() => setOpen(undefined)} />,
  };
}
