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

/** The receiver sees the file's own name, and may read it long after the call has returned. */
async function copyForOthers(path: string, fileName: string): Promise<string> {
  const folder = new Directory(Paths.cache, SHARED_COPIES, randomUUID());
  folder.create({ intermediates: true });
  const copy = new File(folder, fileName);
  await new File(fileUri(path)).copy(copy);
  return copy.uri;
}

export const phoneOutbox: Outbox = {
  share: async ({ path, fileName, mimeType }) =>
    shareAsync(await copyForOthers(path, fileName), { mimeType }),
  printPdf: async (path) =>
    printAsync({ uri: await copyForOthers(path, 'document.pdf') }).catch(ignoreClosedDialog),
  openLink: async (url) => void (await Linking.openURL(url)),
};
