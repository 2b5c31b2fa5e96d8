import type { Box } from '@folio/contract/engine/recognition';
import type { IdKind } from '@folio/contract/engine/scan-id';
import Undo from 'lucide-react-native/icons/undo-2';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton, TextButton } from '../../ui/Button';
import { FittedBox, type BoxSize } from '../../ui/FittedBox';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { space } from '../../ui/theme';
import { useStep } from '../../ui/use-step';
import { boxBetween } from './black-box';
import { aspectOf } from './id-shape';
import { SidePicture } from './SidePicture';
import type { Side } from './side-photos';

interface BlackOutScreenProps {
  side: Side;
  kind: IdKind;
  onChange: (side: Side) => void;
  onDone: () => void;
}

export function BlackOutScreen({ side, kind, onChange, onDone }: BlackOutScreenProps): ReactNode {
  const { t } = useTranslation();
  const { blackBoxes } = side;
  useStep(onDone);
  const undo = {
    icon: Undo,
    label: t('undo'),
    disabled: blackBoxes.length === 0,
    onPress: () => onChange({ ...side, blackBoxes: blackBoxes.slice(0, -1) }),
  };
  return (
    <Screen
      title={t('idCopy.blackOut')}
      headerActions={
        <>
          <IconButton {...undo} />
          <TextButton label={t('done')} onPress={onDone} />
        </>
      }
    >
      <View style={styles.content}>
        <Notice message={t('idCopy.blackOutHint')} />
        <FittedBox aspect={aspectOf(kind)}>
          {(size) => (
            <Board
              side={side}
              size={size}
              onBox={(box) => onChange({ ...side, blackBoxes: [...blackBoxes, box] })}
            />
          )}
        </FittedBox>
      </View>
    </Screen>
  );
}

function Board({ side, size, onBox }: { side: Side; size: BoxSize; onBox: (box: Box) => void }): ReactNode {
  const { t } = useTranslation();
  const start = useRef({ x: 0, y: 0 });
  const [growing, setGrowing] = useState<Box[]>([]);
  const boxTo = (x: number, y: number): Box =>
    boxBetween(start.current, { x: x / size.width, y: y / size.height });
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onBegin(({ x, y }) => void (start.current = { x: x / size.width, y: y / size.height }))
    .onUpdate(({ x, y }) => setGrowing([boxTo(x, y)]))
    .onEnd(({ x, y }) => onBox(boxTo(x, y)))
    .onFinalize(() => setGrowing([]));

  return (
    <GestureDetector gesture={drag}>
      <View accessible role="img" aria-label={t('idCopy.picture')} style={styles.board}>
        <SidePicture picture={side.picture} blackBoxes={[...side.blackBoxes, ...growing]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: space.l, padding: space.l },
  board: { flex: 1 },
});
