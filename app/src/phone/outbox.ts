import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking, Platform } from 'react-native';
import type { Outbox } from '../services/exchange';
import { namedCopy } from './named-copy';
import { hasNativeCode } from './native-error';

/** iOS reports a print dialog that the user closed as an error. */
function ignoreClosedDialog(error: unknown): void {
  if (!hasNativeCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
}

function backInFront(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export const phoneOutbox: Outbox = {
  /** The receiver may read a file long after the call has returned, so the copy stays until the next launch. */
  async share({ path, fileName, mimeType }) {
    const { uri } = await namedCopy(path, fileName);
    await shareAsync(uri, { mimeType });
  },
  /** The copy may be the readable one of a protected file, so it goes when the dialog closes. */
  async printPdf(path) {
    const copy = await namedCopy(path, 'document.pdf');
    try {
      await printAsync({ uri: copy.uri }).catch(ignoreClosedDialog);
      // Android answers before its dialog opens, and reads the file again whenever a setting changes.
      if (Platform.OS === 'android') await backInFront();
    } finally {
      copy.parentDirectory.delete();
    }
  },
  openLink: async (url) => void (await Linking.openURL(url)),
};
