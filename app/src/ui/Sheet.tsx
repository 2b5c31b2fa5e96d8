import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardController } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { BottomSpace } from './BottomSpace';
import { IconButton } from './Button';
import { ActionBar } from './Screen';
import { Text } from './Text';
import { MAX_BAR_TEXT_SCALE, MAX_CONTENT_WIDTH, radius, space, useTheme } from './theme';
import { useBackButtonOnAnyScreen } from './use-back-button';

const RISE_MS = 180;
const RISE_POINTS = 80;

const CLOSING_PULL_POINTS = 80;

interface SheetProps {
  title: string;
  /** Without it, the sheet can't be dismissed. */
  onClose?: () => void;
  /** The content is a list that scrolls by itself, so the sheet takes its full height. */
  holdsList?: boolean;
  /** The user types or draws in it, so a tap beside it only puts the keyboard away. */
  holdsInput?: boolean;
  /** Buttons that stay in reach under the content. */
  action?: ReactNode;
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

  useBackButtonOnAnyScreen(() => props.onClose?.());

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

function Panel({ title, onClose, holdsList, holdsInput, action, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const shown = useSharedValue(0);
  const pulled = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: RISE_MS })), [shown]);
  const fading = useAnimatedStyle(() => ({ opacity: shown.value }));
  const rising = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.value) * RISE_POINTS + pulled.value }],
  }));
  useEffect(() => void AccessibilityInfo.announceForAccessibility(title), [title]);

  const pull = Gesture.Pan()
    .enabled(onClose !== undefined)
    .runOnJS(true)
    .activeOffsetY(space.s)
    .onUpdate(({ translationY }) => pulled.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_PULL_POINTS) onClose?.();
      pulled.set(withTiming(0, { duration: RISE_MS }));
    });

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        styles.layer,
        {
          paddingTop: top + space.xxl,
          paddingLeft: left,
          paddingRight: right,
          backgroundColor: colors.scrim,
        },
        fading,
      ]}
    >
      <Pressable
        testID="beside-sheet"
        accessible={false}
        onPress={holdsInput ? () => void KeyboardController.dismiss() : onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.panel, holdsList && styles.tall, { backgroundColor: colors.surface }, rising]}
      >
        <GestureDetector gesture={pull}>
          <View style={styles.header}>
            {onClose && <View style={[styles.grabber, { backgroundColor: colors.line }]} />}
            <Text
              variant="heading"
              role="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            {onClose && <IconButton icon={X} label={t('close')} onPress={onClose} />}
          </View>
        </GestureDetector>
        {holdsList ? (
          children
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
        {action && (
          <View style={[styles.action, { borderColor: colors.line }]}>
            <ActionBar>{action}</ActionBar>
          </View>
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
    minHeight: 60,
    paddingTop: space.m,
    paddingBottom: space.xs,
    paddingLeft: space.l,
    paddingRight: space.xs,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: 2,
  },
  title: { flex: 1, marginVertical: space.xs },
  content: { gap: space.l, paddingHorizontal: space.l, paddingBottom: space.l },
  action: { borderTopWidth: StyleSheet.hairlineWidth },
  rows: { marginHorizontal: -space.l },
});
