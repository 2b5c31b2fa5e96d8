import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface BoxSize {
  width: number;
  height: number;
}

interface FittedBoxProps {
  /** Width by height. */
  aspect: number;
  /** Gets a size of nothing until the room is measured. */
  children: (size: BoxSize) => ReactNode;
}

/** The largest box of these proportions, centred in the room that there is. */
export function FittedBox({ aspect, children }: FittedBoxProps): ReactNode {
  const [room, setRoom] = useState<BoxSize>({ width: 0, height: 0 });
  const height = Math.min(room.height, room.width / aspect);
  const size = { width: height * aspect, height };
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={size}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({ room: { flex: 1, alignItems: 'center', justifyContent: 'center' } });
