import { mapCorners, type Crop } from '@folio/contract/engine/detect';
import type { Point } from '@folio/contract/engine/point';
import type { Box } from '@folio/contract/engine/recognition';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { FittedBox, type BoxSize } from '../../../ui/FittedBox';
import { space, TOUCH_TARGET } from '../../../ui/theme';
import { CornerHandle } from './CornerHandle';
import { withCornerAt } from './crop';
import { Magnifier } from './Magnifier';
import { QuadOutline } from './QuadOutline';

const CORNERS = [
  { index: 0, name: 'topLeft', outward: { x: -1, y: -1 } },
  { index: 1, name: 'topRight', outward: { x: 1, y: -1 } },
  { index: 2, name: 'bottomRight', outward: { x: 1, y: 1 } },
  { index: 3, name: 'bottomLeft', outward: { x: -1, y: 1 } },
] as const;

/** Android gives no touches to the part of a handle that sticks out of its parent. */
const BLEED = TOUCH_TARGET / 2;

interface CornerEditorProps {
  photo: BoxSize & { uri: string };
  /** What is shown, and how far corners can go, in the units of a `Crop`. */
  reach: Box;
  crop: Crop;
  onChange: (crop: Crop) => void;
}

export function CornerEditor(props: CornerEditorProps): ReactNode {
  const { photo, reach } = props;
  return (
    <View style={styles.room}>
      <FittedBox aspect={(photo.width * reach.width) / (photo.height * reach.height)}>
        {({ width, height }) => (
          <Board {...props} shown={{ width: width / reach.width, height: height / reach.height }} />
        )}
      </FittedBox>
    </View>
  );
}

/** `shown` is the photo's size on the screen. */
function Board({ photo, reach, crop, onChange, shown }: CornerEditorProps & { shown: BoxSize }): ReactNode {
  const { t } = useTranslation();
  const [held, setHeld] = useState<0 | 1 | 2 | 3>();
  const origin = { x: BLEED - reach.x * shown.width, y: BLEED - reach.y * shown.height };
  const onBoard = mapCorners(crop, ({ x, y }) => ({
    x: origin.x + x * shown.width,
    y: origin.y + y * shown.height,
  }));
  const inPhoto = ({ x, y }: Point): Point => ({
    x: (x - origin.x) / shown.width,
    y: (y - origin.y) / shown.height,
  });

  return (
    <View style={styles.board}>
      <Image source={{ uri: photo.uri }} style={[styles.photo, shown, { left: origin.x, top: origin.y }]} />
      <QuadOutline corners={onBoard} />
      {CORNERS.map(({ index, name, outward }) => (
        <CornerHandle
          key={name}
          label={t(`scanner.corners.${name}`)}
          place={onBoard[index]}
          outward={outward}
          onMove={(place) => onChange(withCornerAt(crop, index, inPhoto(place), reach))}
          onHold={(isHeld) => setHeld(isHeld ? index : undefined)}
        />
      ))}
      <Magnifier
        uri={photo.uri}
        shown={shown}
        crop={crop}
        focus={held === undefined ? undefined : crop[held]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Clear of the screen's sides, where Android takes a drag for its back gesture.
  room: { flex: 1, padding: space.xxl },
  board: { position: 'absolute', left: -BLEED, top: -BLEED, right: -BLEED, bottom: -BLEED },
  photo: { position: 'absolute' },
});
