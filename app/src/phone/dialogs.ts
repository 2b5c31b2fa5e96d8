import { Alert } from 'react-native';
import type { Dialogs } from '../services/dialogs';
import { createQueue } from '../storage/queue';

/** Android replaces an open dialog with the next one, so each waits for its turn. */
const inTurn = createQueue();

export const phoneDialogs: Dialogs = {
  ask: ({ title, message, choices }) =>
    inTurn(
      () =>
        new Promise((resolve) => {
          const buttons = choices.map(({ label, style, value }) => ({
            text: label,
            style,
            onPress: () => resolve(value),
          }));
          Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(undefined) });
        }),
    ),
};
