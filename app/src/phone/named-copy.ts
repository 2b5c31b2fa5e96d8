import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { fileUri } from './files';
import { SHARED_COPIES } from './leftovers';

/** Copies a stored file into a folder of its own in the cache, under the name that other apps are to see. */
export async function namedCopy(path: string, fileName: string): Promise<File> {
  const folder = new Directory(Paths.cache, SHARED_COPIES, randomUUID());
  folder.create({ intermediates: true });
  // `new File(folder, fileName)` leaves square brackets unescaped, and Android refuses such an address.
  const copy = new File(folder.uri + encodeURIComponent(fileName));
  await new File(fileUri(path)).copy(copy);
  return copy;
}
