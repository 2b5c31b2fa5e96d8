import type { ComponentType, ReactNode } from 'react';
import { useTheme, type ColorName } from './theme';

/** One of Lucide's icons. Import each from its own file, so that the bundle holds only those in use. */
export type IconShape = ComponentType<{ size?: number; color?: string }>;

interface IconProps {
  shape: IconShape;
  color?: ColorName;
  size?: number;
}

export function Icon({ shape: Shape, color = 'accent', size = 22 }: IconProps): ReactNode {
  return <Shape size={size} color={useTheme().colors[color]} />;
}
