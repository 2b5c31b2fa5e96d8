import { withCode } from '@folio/contract/errors';
import { File } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import type { IncomingFile } from '../services/exchange';
import { fileUri, sizeAt } from './files';
import { folioSystem } from './folio-system';

/** A `file://` address is a copy that the system or a picker made for us, so it is moved and leaves nothing behind. */
async function bring(from: string, to: string): Promise<void> {
  // The legacy `moveAsync` refuses the folders in which iOS hands files over.
  if (from.startsWith('file:')) await new File(from).move(new File(to));
  else await copyAsync({ from, to });
}

export function incomingFile(uri: string, name: string, sizeBytes: number | undefined): IncomingFile {
  return {
    name,
    sizeBytes,
    copyTo: (path) =>
      bring(uri, fileUri(path)).catch((error: unknown) => {
        throw withCode(error, 'fileUnreadable');
      }),
  };
}

/** Other apps hand files to iOS as copies, and to Android as content. Any other address could name a file of our own. */
export function isFileFromOtherApp(uri: string): boolean {
  return uri.startsWith(Platform.OS === 'ios' ? 'file:' : 'content:');
}

export async function fileFromOtherApp(uri: string): Promise<IncomingFile> {
  const nameInAddress = (): string => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  // A provider that refuses these questions will refuse the copy too, and that is when the user hears of it.
  const [name, size] = await Promise.allSettled([
    Platform.OS === 'android' ? folioSystem().displayName(uri) : nameInAddress(),
    sizeAt(uri),
  ]);
  return incomingFile(
    uri,
    (name.status === 'fulfilled' && name.value) || '',
    size.status === 'fulfilled' ? size.value : undefined,
  );
}
