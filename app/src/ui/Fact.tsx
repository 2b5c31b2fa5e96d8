import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { space } from './theme';

/** One point of an explanation. */
export function Fact({ icon, title, text }: { icon: IconShape; title: string; text: string }): ReactNode {
  return (
    <View accessible style={styles.fact}>
      <Icon shape={icon} />
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        <Text variant="detail" color="mutedText">
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.m },
  texts: { flex: 1, gap: 2 },
});
