import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import type { Outbox } from '../services/exchange';
import { fileUri } from './files';
import { SHARED_COPIES } from './leftovers';
import { hasNativeCode } from './native-error';

/** iOS reports a print dialog that the user closed as an error. */
function ignoreClosedDialog(error: unknown): void {
  if (!hasNativeCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
}

export const phoneOutbox: Outbox = {
  async share({ path, fileName, mimeType }) {
    // The receiver sees the file's own name, and may read it long after the sheet has closed.
    const folder = new Directory(Paths.cache, SHARED_COPIES, randomUUID());
    folder.create({ intermediates: true });
    const copy = new File(folder, fileName);
    await new File(fileUri(path)).copy(copy);
    await shareAsync(copy.uri, { mimeType });
  },
  printPdf: (path) => printAsync({ uri: fileUri(path) }).catch(ignoreClosedDialog),
  openLink: async (url) => void (await Linking.openURL(url)),
};
