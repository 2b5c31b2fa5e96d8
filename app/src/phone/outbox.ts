import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { Outbox } from '../services/exchange';
import { namedCopy } from './named-copy';
import { hasNativeCode } from './native-error';

/** iOS reports a print dialog that the user closed as an error. */
function ignoreClosedDialog(error: unknown): void {
  if (!hasNativeCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
}

/** The receiver may read a file long after the call has returned, so the copies stay until the next launch. */
export const phoneOutbox: Outbox = {
  async share({ path, fileName, mimeType }) {
    const { uri } = await namedCopy(path, fileName);
    await shareAsync(uri, { mimeType });
  },
  async printPdf(path) {
    const { uri } = await namedCopy(path, 'document.pdf');
    await printAsync({ uri }).catch(ignoreClosedDialog);
  },
  openLink: async (url) => void (await Linking.openURL(url)),
};
