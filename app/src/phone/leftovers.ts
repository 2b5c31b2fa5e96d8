import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export const SHARED_COPIES = 'Shared';

/** Where sharing, the pickers and the camera leave copies in the cache. */
const CACHE_FOLDERS = [SHARED_COPIES, 'ImagePicker', 'ImageManipulator', 'Camera'];

/** One of the files that iOS has handed over may be what is launching the app, so its import gets a head start. */
const HEAD_START_MS = 30_000;

/** Removes the copies of documents that an earlier run left outside the app's own storage. */
export function sweepLeftovers(): void {
  for (const name of CACHE_FOLDERS) remove(new Directory(Paths.cache, name));

  if (Platform.OS !== 'ios') return;
  const handedOver = iosInboxes().flatMap(contentsOf);
  setTimeout(() => handedOver.forEach(remove), HEAD_START_MS);
}

/** "Open with" copies a file to `Documents/Inbox`, and the file picker to `tmp/<bundle identifier>-Inbox`. */
function iosInboxes(): (File | Directory)[] {
  const temporary = contentsOf(new Directory(Paths.document.parentDirectory, 'tmp'));
  return [new Directory(Paths.document, 'Inbox'), ...temporary.filter(({ name }) => name.endsWith('-Inbox'))];
}

function contentsOf(entry: File | Directory): (File | Directory)[] {
  return entry instanceof Directory && entry.exists ? entry.list() : [];
}

/** The legacy `deleteAsync` refuses a file whose address starts with `/private`, as iOS lists them. */
function remove(leftover: File | Directory): void {
  try {
    if (leftover.exists) leftover.delete();
  } catch (error) {
    console.warn('A leftover stays.', error);
  }
}
