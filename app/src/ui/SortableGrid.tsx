import { clamp } from '@folio/contract/clamp';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type AccessibilityProps } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { Text } from './Text';
import { space } from './theme';

const LEAST_PAGE_WIDTH = 115;

const MOST_COLUMNS = 5;

interface SortableGridProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** `pages` puts as many side by side as fit. */
  layout: 'rows' | 'pages';
  /** Spread `moves` on the item's control: with them, a screen reader moves it without dragging. */
  renderItem: (item: Item, index: number, moves: AccessibilityProps) => ReactElement;
  onMove: (from: number, to: number) => void;
  header?: ReactNode;
  /** Says how to drag. */
  hint?: string;
  footer?: ReactNode;
}

/** A scrolling grid whose items are held and dragged into order. It draws all of them, so keep to some dozens. */
export function SortableGrid<Item>({
  items,
  keyOf,
  layout,
  renderItem,
  onMove,
  header,
  hint,
  footer,
}: SortableGridProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const scroller = useAnimatedRef<Animated.ScrollView>();

  const movesOf = (index: number): AccessibilityProps => ({
    accessibilityActions: [
      ...(index > 0 ? [{ name: 'earlier', label: t('moveEarlier') }] : []),
      ...(index < items.length - 1 ? [{ name: 'later', label: t('moveLater') }] : []),
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onMove(index, index + (nativeEvent.actionName === 'earlier' ? -1 : 1)),
  });

  return (
    <Animated.ScrollView ref={scroller} contentContainerStyle={styles.content}>
      {header}
      {hint !== undefined && (
        <Text variant="detail" color="mutedText">
          {hint}
        </Text>
      )}
      <Sortable.Grid
        data={items}
        keyExtractor={keyOf}
        columns={layout === 'rows' ? 1 : clamp(Math.floor(width / LEAST_PAGE_WIDTH), 1, MOST_COLUMNS)}
        rowGap={space.s}
        columnGap={space.s}
        activeItemScale={1.03}
        scrollableRef={scroller}
        renderItem={({ item, index }) => renderItem(item, index, movesOf(index))}
        onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && onMove(fromIndex, toIndex)}
      />
      {footer}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: space.l, gap: space.l } });
