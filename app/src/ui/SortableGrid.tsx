import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type AccessibilityProps } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { space } from './theme';

interface SortableGridProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  columns: number;
  /** Spread `moves` on the item's control: with them, a screen reader moves it without dragging. */
  renderItem: (item: Item, index: number, moves: AccessibilityProps) => ReactElement;
  onMove: (from: number, to: number) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** `items` with one of them in another place. */
export function moved<Item>(items: Item[], from: number, to: number): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

/** A scrolling grid whose items are held and dragged into order. It draws all of them, so keep to some dozens. */
export function SortableGrid<Item>({
  items,
  keyOf,
  columns,
  renderItem,
  onMove,
  header,
  footer,
}: SortableGridProps<Item>): ReactNode {
  const { t } = useTranslation();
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
      <Sortable.Grid
        data={items}
        keyExtractor={keyOf}
        columns={columns}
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
