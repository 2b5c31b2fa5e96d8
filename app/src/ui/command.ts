import type { IconShape } from './Icon';

/** Something that the user can do, as a toolbar, a sheet or a header offers it. */
export interface Command {
  icon: IconShape;
  label: string;
  detail?: string;
  onPress: () => void;
  disabled?: boolean;
  /** For a command that is on or off, like Bold. */
  isOn?: boolean;
  isDestructive?: boolean;
}
