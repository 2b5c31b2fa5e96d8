import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Two buttons, the main one last: side by side where their labels fit, or else one above the other. */
export function ButtonPair({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.pair}>
      {Children.map(children, (button) => button && <View style={styles.button}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.s },
  button: { flexGrow: 1, maxWidth: '100%' },
});
