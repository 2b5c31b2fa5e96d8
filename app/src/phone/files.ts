import { Directory } from 'expo-file-system';
// The legacy calls convert base64 natively and off the JavaScript thread. The newer `File.write` blocks it.
import * as FileSystem from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { FileStore } from '../services/files';
import { folioSystem } from './folio-system';

/** The `file://` address of a path in the app's storage. */
export function fileUri(path: string): string {
  return `${FileSystem.documentDirectory}folio/${path}`;
}

/** Nothing if there is no file at this `file://` or `content://` address. */
export async function sizeAt(uri: string): Promise<number | undefined> {
  const info = await FileSystem.getInfoAsync(uri);
  return info.exists ? info.size : undefined;
}

export function phoneFiles(): FileStore {
  const root = new Directory(fileUri(''));
  root.create({ idempotent: true });
  if (Platform.OS === 'ios') folioSystem().excludeFromBackup(root.uri);

  return {
    readBase64: (path, position, length) =>
      FileSystem.readAsStringAsync(fileUri(path), { encoding: 'base64', position, length }),
    writeBase64: (path, base64, { append }) =>
      FileSystem.writeAsStringAsync(fileUri(path), base64, { encoding: 'base64', append }),
    readText: (path) => FileSystem.readAsStringAsync(fileUri(path)),
    writeText: (path, text) => FileSystem.writeAsStringAsync(fileUri(path), text),
    sizeOf: (path) => sizeAt(fileUri(path)),
    // `getInfoAsync` would add up the sizes of all that is in the folder.
    list: async (folder) =>
      new Directory(fileUri(folder)).exists ? FileSystem.readDirectoryAsync(fileUri(folder)) : [],
    makeFolder: (folder) => FileSystem.makeDirectoryAsync(fileUri(folder), { intermediates: true }),
    move: (from, to) => FileSystem.moveAsync({ from: fileUri(from), to: fileUri(to) }),
    copy: (from, to) => FileSystem.copyAsync({ from: fileUri(from), to: fileUri(to) }),
    remove: (path) => FileSystem.deleteAsync(fileUri(path), { idempotent: true }),
    // Unlike `Paths.availableDiskSpace`, this counts the room that iOS frees on demand.
    freeBytes: () => FileSystem.getFreeDiskStorageAsync(),
    uriOf: (path) => Promise.resolve(fileUri(path)),
  };
}
