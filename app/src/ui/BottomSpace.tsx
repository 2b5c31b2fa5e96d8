import type { ReactNode } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** As high as whatever covers the bottom of the screen: the home bar, or the keyboard as it moves. */
export function BottomSpace(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // The library gives the keyboard's height as a negative offset.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(bottom, -keyboardOffset.value) }));
  return <Animated.View style={style} />;
}
