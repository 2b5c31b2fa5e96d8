import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Folders } from '../services/folders';
import { fileUri } from './files';
import { SHARED_COPIES } from './leftovers';
import { hasNativeCode } from './native-error';

const androidFolders: Folders = {
  async pick() {
    try {
      const { uri } = await Directory.pickDirectoryAsync();
      // The address ends like "tree/primary%3ADocuments%2FInvoices/".
      return { uri, name: decodeURIComponent(uri).split(/[/:]/).filter(Boolean).at(-1) ?? uri };
    } catch (error) {
      if (hasNativeCode(error, 'ERR_PICKER_CANCELLED')) return undefined;
      throw error;
    }
  },

  // A copy into a picked folder always takes its source's name, so a file of that name is made first.
  async copyInto(folder, { path, fileName }) {
    const staging = new Directory(Paths.cache, SHARED_COPIES, randomUUID());
    staging.create({ intermediates: true });
    try {
      const copy = new File(staging, fileName);
      await new File(fileUri(path)).copy(copy);
      for (let count = 2; !(await copyUnlessTaken(copy, new Directory(folder.uri))); count++) {
        copy.rename(fileName.replace(/\.\w+$/, ` (${count})$&`));
      }
    } finally {
      staging.delete();
    }
  },
};

/** iOS forgets the access to a picked folder when the app restarts. */
export const phoneFolders = Platform.OS === 'android' ? androidFolders : undefined;

async function copyUnlessTaken(file: File, folder: Directory): Promise<boolean> {
  try {
    await file.copy(folder);
    return true;
  } catch (error) {
    if (hasNativeCode(error, 'ERR_DESTINATION_ALREADY_EXISTS')) return false;
    throw error;
  }
}
