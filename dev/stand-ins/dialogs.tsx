import type { Dialog, Dialogs } from '@folio/app/src/services/dialogs';
import { Tappable } from '@folio/app/src/ui/Tappable';
import { Text } from '@folio/app/src/ui/Text';
import { useTheme } from '@folio/app/src/ui/theme';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface OpenDialog extends Dialog<unknown> {
  answer: (value: unknown) => void;
}

/** Dialogs drawn by React Native, where there is no system to show them. */
export function drawnDialogs(): { dialogs: Dialogs; DialogHost: ComponentType } {
  const useOpen = create<{ open: OpenDialog[] }>(() => ({ open: [] }));

  const dialogs: Dialogs = {
    ask: <Value,>(dialog: Dialog<Value>) =>
      new Promise<Value>((resolve) => {
        const answer = (value: unknown): void => {
          useOpen.setState(({ open }) => ({ open: open.slice(1) }));
          resolve(value as Value);
        };
        useOpen.setState(({ open }) => ({ open: [...open, { ...dialog, answer }] }));
      }),
  };

  function DialogHost(): ReactNode {
    const { colors } = useTheme();
    const [dialog] = useOpen().open;
    if (!dialog) return null;
    return (
      <View
        accessibilityViewIsModal
        style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
      >
        <View role="alertdialog" style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <View style={styles.texts}>
            <Text variant="heading">{dialog.title}</Text>
            {dialog.message !== undefined && <Text variant="detail">{dialog.message}</Text>}
          </View>
          {dialog.choices.toReversed().map(({ label, value, style }) => (
            <Tappable
              key={label}
              onPress={() => dialog.answer(value)}
              style={[styles.choice, { borderColor: colors.line }]}
            >
              <Text color={style === 'destructive' ? 'danger' : 'accent'}>{label}</Text>
            </Tappable>
          ))}
        </View>
      </View>
    );
  }

  return { dialogs, DialogHost };
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center' },
  dialog: { width: 290, borderRadius: 14 },
  texts: { gap: 6, padding: 18 },
  choice: { alignItems: 'center', justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth },
});
