import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomSpace } from './BottomSpace';
import { Text } from './Text';
import { MAX_BAR_TEXT_SCALE, MAX_CONTENT_WIDTH, space, useTheme } from './theme';

/** For the rest of a field, and its hint or error. */
const ROOM_UNDER_CARET = 56;

interface ScreenProps {
  title: string;
  /** Buttons at the end of the header. */
  headerActions?: ReactNode;
  /** A bar that stays above the home bar and the keyboard. */
  bottom?: ReactNode;
  ground?: 'background' | 'surface';
  /** On a tablet, the content is as narrow as a form. */
  isNarrow?: boolean;
  children: ReactNode;
}

/** The frame of a screen. Its content shrinks to stay clear of the keyboard and the system's bars. */
export function Screen({
  title,
  headerActions,
  bottom,
  ground = 'background',
  isNarrow,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const sides = useSafeSides();
  useHeader(title, headerActions);

  return (
    <View style={[styles.fill, { backgroundColor: colors[ground] }]}>
      <View style={[styles.fill, sides]}>
        <View style={[styles.fill, isNarrow && styles.column]}>{children}</View>
      </View>
      <View style={Boolean(bottom) && { backgroundColor: colors.surface }}>
        {bottom && <BottomBar>{bottom}</BottomBar>}
        <BottomSpace />
      </View>
    </View>
  );
}

/** Holds a screen's main buttons, as its `bottom`. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.action}>{children}</View>;
}

/** What the user should know before tapping the main button. It stands right above it. */
export function ActionNote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="detail" color="mutedText" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE} style={styles.note}>
      {children}
    </Text>
  );
}

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'children'> {
  /** The screen's main button, which stays in reach. */
  action?: ReactNode;
}

/** A screen of fields and sections. It scrolls the field in use clear of the keyboard and of the main button. */
export function FormScreen({ title, action, children }: FormScreenProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const sides = useSafeSides();
  const [actionHeight, setActionHeight] = useState(0);
  useHeader(title);

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <KeyboardAwareScrollView
        bottomOffset={actionHeight + ROOM_UNDER_CARET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[sides, !action && { paddingBottom: bottom }]}
      >
        <View style={[styles.column, styles.form]}>{children}</View>
      </KeyboardAwareScrollView>
      {action && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={{ paddingBottom: bottom, backgroundColor: colors.surface }}
        >
          <BottomBar onLayout={({ nativeEvent }) => setActionHeight(nativeEvent.layout.height)}>
            <ActionBar>{action}</ActionBar>
          </BottomBar>
        </KeyboardStickyView>
      )}
    </View>
  );
}

function BottomBar({ onLayout, children }: Pick<ViewProps, 'onLayout' | 'children'>): ReactNode {
  const { colors } = useTheme();
  const sides = useSafeSides();
  return (
    <View onLayout={onLayout} style={[styles.bar, sides, { borderColor: colors.line }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

function useHeader(title: string, actions?: ReactNode): void {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const headerRight = actions ? () => <View style={styles.headerActions}>{actions}</View> : undefined;
    navigation.setOptions({ title, headerRight });
  }, [navigation, title, actions]);
}

function useSafeSides(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return { paddingLeft: left, paddingRight: right };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerActions: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  form: { gap: space.xl, padding: space.l },
  note: { textAlign: 'center' },
  action: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});
