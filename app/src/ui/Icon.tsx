import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type ColorName } from './theme';

/** In hexadecimal, to follow a colour. */
const BADGE_ALPHA = '1F';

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

/** An icon on a tile of its own colour, which sets a feature or a format apart from a plain command. */
export function IconBadge({ shape, color }: { shape: IconShape; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] + BADGE_ALPHA }]}>
      <Icon shape={shape} color={color} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
