import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system/legacy';
import { PARTIAL_CONTENT, rangeHeader, type DownloadRange } from '../services/translation';

/** Goes through a file, so that the bytes become base64 natively. */
export const phoneDownloadRange: DownloadRange = async (url, range, signal) => {
  const uri = `${FileSystem.cacheDirectory}download-${randomUUID()}`;
  const download = FileSystem.createDownloadResumable(url, uri, {
    headers: rangeHeader(range),
    // A background session on iOS never fails: it waits for a connection without end.
    sessionType: FileSystem.FileSystemSessionType.FOREGROUND,
  });
  const cancel = (): void => void download.cancelAsync();
  signal.addEventListener('abort', cancel);
  try {
    const status = (await download.downloadAsync())?.status;
    if (status !== PARTIAL_CONTENT) throw new Error(`The download ended with status ${status}.`);
    return await FileSystem.readAsStringAsync(uri, { encoding: 'base64' });
  } finally {
    signal.removeEventListener('abort', cancel);
    await FileSystem.deleteAsync(uri, { idempotent: true });
  }
};
