import { smoothed, svgPathOf, type Stroke } from '@folio/contract/ink';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { Button } from '../../ui/Button';
import { ButtonPair } from '../../ui/ButtonPair';
import { radius, useTheme } from '../../ui/theme';
import { INKS } from './kit';

const TALLEST_PAD = 220;
const RULE_COLOR = '#B8BDC7';

export const SIGNATURE_PEN = {
  fill: 'none',
  stroke: INKS.blue,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function SignaturePad({ onSave }: { onSave: (svgPath: string) => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const height = Math.min(TALLEST_PAD, 0.45 * useWindowDimensions().height);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const drawing = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('signature')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(({ x, y }) => setStrokes((all) => [...all, [[x, y]]]))
        .onUpdate(({ x, y }) => setStrokes((all) => [...all.slice(0, -1), [...(all.at(-1) ?? []), [x, y]]])),
    [],
  );

  return (
    <>
      <GestureDetector gesture={drawing}>
        <View
          accessible
          aria-label={t('annotate.signatures.pad')}
          style={[styles.pad, { height, borderColor: colors.line }]}
        >
          <Svg width="100%" height="100%" pointerEvents="none">
            <Line x1="6%" x2="94%" y1="72%" y2="72%" stroke={RULE_COLOR} />
            {strokes.map((stroke, index) => (
              <SmoothStroke key={index} stroke={stroke} />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      <ButtonPair>
        <Button
          kind="secondary"
          label={t('clear')}
          disabled={strokes.length === 0}
          onPress={() => setStrokes([])}
        />
        <Button
          label={t('annotate.signatures.save')}
          disabled={strokes.every((stroke) => stroke.length < 3)}
          onPress={() => onSave(svgPathOf(strokes.map(smoothed)))}
        />
      </ButtonPair>
    </>
  );
}

function SmoothStroke({ stroke }: { stroke: Stroke }): ReactNode {
  const path = useMemo(() => svgPathOf([smoothed(stroke)]), [stroke]);
  return <Path d={path} {...SIGNATURE_PEN} />;
}

const styles = StyleSheet.create({
  pad: { backgroundColor: 'white', borderWidth: 1, borderRadius: radius.control, overflow: 'hidden' },
});
