import { textOf, withoutObjects, type Paragraph } from '@folio/contract/engine/paragraphs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { Tick } from '../../ui/Tick';

interface ParagraphRowProps {
  paragraph: Paragraph;
  isChosen: boolean;
  onPress: () => void;
}

export function ParagraphRow({ paragraph, isChosen, onPress }: ParagraphRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Tappable
      role="checkbox"
      aria-checked={isChosen}
      feedback="fill"
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.surface, borderColor: colors.line }]}
    >
      <Tick isOn={isChosen} />
      <Text variant={paragraph.role === 'heading' ? 'heading' : 'body'} numberOfLines={4} style={styles.text}>
        {withoutObjects(textOf(paragraph))}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  text: { flex: 1 },
});
