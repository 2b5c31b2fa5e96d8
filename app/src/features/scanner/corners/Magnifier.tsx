import { mapCorners, type Crop } from '@folio/contract/engine/detect';
import type { Point } from '@folio/contract/engine/point';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { BoxSize } from '../../../ui/FittedBox';
import { QuadOutline } from './QuadOutline';

const RADIUS = 60;
const ZOOM = 2.5;

interface MagnifierProps {
  uri: string;
  /** The photo's size on the screen. */
  shown: BoxSize;
  crop: Crop;
  /** The corner under the finger. Without one the lens is invisible, and keeps its photo loaded. */
  focus: Point | undefined;
}

/** Shows what the finger covers, on the side of the photo where the hand is not. */
export function Magnifier({ uri, shown, crop, focus }: MagnifierProps): ReactNode {
  const { x, y } = focus ?? crop[0];
  const [width, height] = [ZOOM * shown.width, ZOOM * shown.height];
  const [left, top] = [RADIUS - x * width, RADIUS - y * height];
  return (
    <View aria-hidden style={[styles.lens, x < 0.5 ? styles.right : styles.left, !focus && styles.unseen]}>
      <Image
        source={{ uri }}
        style={{ width, height, transform: [{ translateX: left }, { translateY: top }] }}
      />
      <QuadOutline
        corners={mapCorners(crop, (corner) => ({ x: left + corner.x * width, y: top + corner.y * height }))}
      />
      <View style={[StyleSheet.absoluteFill, styles.rim]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    top: 0,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: 'black',
    pointerEvents: 'none',
  },
  rim: { borderRadius: RADIUS, borderWidth: 3, borderColor: 'white' },
  left: { left: 0 },
  right: { right: 0 },
  unseen: { opacity: 0 },
});
