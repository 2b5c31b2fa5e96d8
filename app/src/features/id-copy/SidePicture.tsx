import type { ReactNode } from 'react';
import { Image, StyleSheet, View, type DimensionValue } from 'react-native';
import type { Side } from './side-photos';

const percent = (share: number): DimensionValue => `${100 * share}%`;

/** A side with its black boxes. It fills its parent. */
export function SidePicture({ picture, blackBoxes }: Pick<Side, 'picture' | 'blackBoxes'>): ReactNode {
  return (
    <>
      <Image source={{ uri: picture.uri }} style={StyleSheet.absoluteFill} />
      {blackBoxes.map(({ x, y, width, height }, index) => (
        <View
          key={index}
          style={[
            styles.box,
            { left: percent(x), top: percent(y), width: percent(width), height: percent(height) },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ box: { position: 'absolute', backgroundColor: 'black' } });
