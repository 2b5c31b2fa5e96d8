import type { Quad } from '@folio/contract/engine/detect';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

/** Shows on white paper and on a dark desk alike. */
export const OUTLINE_COLOR = '#00B4C8';

/** Draws a page's outline over its parent. The corners are in points. */
export function QuadOutline({ corners }: { corners: Quad }): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Svg width="100%" height="100%">
        <Polygon
          points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill={OUTLINE_COLOR}
          fillOpacity={0.14}
          stroke={OUTLINE_COLOR}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });
