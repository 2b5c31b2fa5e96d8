import type { Point } from '@folio/contract/engine/point';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { TOUCH_TARGET } from '../../../ui/theme';
import { OUTLINE_COLOR } from './QuadOutline';

/** How far a screen reader's swipe moves a corner. */
const NUDGE_POINTS = 6;

interface CornerHandleProps {
  label: string;
  place: Point;
  /** The direction away from the page. */
  outward: Point;
  onMove: (place: Point) => void;
  onHold: (isHeld: boolean) => void;
}

export function CornerHandle({ label, place, outward, onMove, onHold }: CornerHandleProps): ReactNode {
  const start = useRef(place);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => {
      start.current = place;
      onHold(true);
    })
    .onUpdate(({ translationX, translationY }) =>
      onMove({ x: start.current.x + translationX, y: start.current.y + translationY }),
    )
    .onFinalize(() => onHold(false));

  function nudge(points: number): void {
    onMove({ x: place.x + points * outward.x, y: place.y + points * outward.y });
  }

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nudge(nativeEvent.actionName === 'increment' ? NUDGE_POINTS : -NUDGE_POINTS)
        }
        style={[styles.target, { left: place.x - TOUCH_TARGET / 2, top: place.y - TOUCH_TARGET / 2 }]}
      >
        <View style={styles.ring} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 3,
    borderColor: OUTLINE_COLOR,
    backgroundColor: '#FFFFFF66',
  },
});
