import type { IconShape } from './Icon';
import type { ColorName } from './theme';

/** Something that the user can do, as a toolbar, a sheet or a header offers it. */
export interface Command {
  icon: IconShape;
  /** In a row, the icon then stands on a tile of this colour. */
  badge?: ColorName;
  label: string;
  detail?: string;
  onPress: () => void;
  disabled?: boolean;
  /** For a command that is on or off, like Bold. */
  isOn?: boolean;
  isDestructive?: boolean;
}
