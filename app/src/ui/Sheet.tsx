import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { BottomSpace } from './BottomSpace';
import { IconButton } from './Button';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, radius, space, useTheme } from './theme';
import { useBackButton } from './use-back-button';

const RISE_MS = 180;
const RISE_POINTS = 80;

interface SheetProps {
  title: string;
  /** Without it, the sheet can't be dismissed. */
  onClose?: () => void;
  /** The content is a list that scrolls by itself, so the sheet takes its full height. */
  holdsList?: boolean;
  children: ReactNode;
}

const useOpenSheets = create(() => ({ count: 0 }));

export function useIsSheetOpen(): boolean {
  return useOpenSheets((state) => state.count > 0);
}

/**
 * A bottom sheet, shown for as long as it is rendered. It is not a native modal, because iOS can't present
 * a picker or a dialog while one of those is closing. Its content is drawn at the app's root, a render later,
 * so the state of a text field belongs in a component inside it.
 */
export function Sheet(props: SheetProps): ReactNode {
  useLayoutEffect(() => {
    void KeyboardController.dismiss();
    useOpenSheets.setState(({ count }) => ({ count: count + 1 }));
    return () => useOpenSheets.setState(({ count }) => ({ count: count - 1 }));
  }, []);

  useBackButton(() => props.onClose?.());

  return (
    <Portal>
      <Panel {...props} />
    </Portal>
  );
}

/** Rows in a sheet. They bring their own margins, so they reach from edge to edge. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.rows}>{children}</View>;
}

function Panel({ title, onClose, holdsList, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: RISE_MS })), [shown]);
  const fading = useAnimatedStyle(() => ({ opacity: shown.value }));
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.value) * RISE_POINTS }] }));

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        { paddingTop: top + space.xxl, backgroundColor: colors.scrim },
        fading,
      ]}
    >
      <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.panel, holdsList && styles.tall, { backgroundColor: colors.surface }, rising]}
      >
        <View style={styles.header}>
          <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {onClose && <IconButton icon={X} label={t('close')} onPress={onClose} />}
        </View>
        {holdsList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        <BottomSpace />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', alignItems: 'center' },
  panel: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  tall: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  title: { flex: 1, paddingVertical: space.s },
  content: { gap: space.l, paddingHorizontal: space.l, paddingBottom: space.l },
  rows: { marginHorizontal: -space.l },
});
