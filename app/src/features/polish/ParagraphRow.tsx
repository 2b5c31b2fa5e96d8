import { textOf, withoutObjects, type Paragraph } from '@folio/contract/engine/paragraphs';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';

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
      <Icon shape={isChosen ? CircleCheck : Circle} color={isChosen ? 'accent' : 'mutedText'} />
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
