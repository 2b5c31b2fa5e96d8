import { Directory, type File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { Folders } from '../services/folders';
import { namedCopy } from './named-copy';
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
    const copy = await namedCopy(path, fileName);
    try {
      for (let count = 2; !(await copyUnlessTaken(copy, new Directory(folder.uri))); count++) {
        copy.rename(fileName.replace(/\.\w+$/, ` (${count})$&`));
      }
    } finally {
      copy.delete();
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
