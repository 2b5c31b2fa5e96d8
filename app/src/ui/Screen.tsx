import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomSpace } from './BottomSpace';
import { MAX_CONTENT_WIDTH, space, useTheme } from './theme';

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

/** The frame of every screen. Its content shrinks to stay clear of the keyboard and the system's bars. */
export function Screen({
  title,
  headerActions,
  bottom,
  ground = 'background',
  isNarrow,
  children,
}: ScreenProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left, paddingRight: right };

  useLayoutEffect(() => {
    const headerRight = headerActions
      ? () => <View style={styles.headerActions}>{headerActions}</View>
      : undefined;
    navigation.setOptions({ title, headerRight });
  }, [navigation, title, headerActions]);

  return (
    <View style={[styles.fill, { backgroundColor: colors[ground] }]}>
      <View style={[styles.fill, sides]}>
        <View style={[styles.fill, isNarrow && styles.column]}>{children}</View>
      </View>
      <View
        style={
          Boolean(bottom) && [
            styles.bar,
            sides,
            { backgroundColor: colors.surface, borderColor: colors.line },
          ]
        }
      >
        <View style={styles.column}>{bottom}</View>
        <BottomSpace />
      </View>
    </View>
  );
}

/** Holds a screen's main buttons, as its `bottom`. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.action}>{children}</View>;
}

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'headerActions' | 'children'> {
  /** The screen's main button, which stays in reach. */
  action?: ReactNode;
}

/** A screen of fields and sections that scrolls. */
export function FormScreen({ action, children, ...screen }: FormScreenProps): ReactNode {
  return (
    <Screen {...screen} bottom={action && <ActionBar>{action}</ActionBar>}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.column, styles.form]}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerActions: { flexDirection: 'row', alignItems: 'center' },
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  form: { gap: space.xl, padding: space.l },
  action: { gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});
