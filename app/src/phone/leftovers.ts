import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';

export const SHARED_COPIES = 'Shared';

/** Where sharing, the pickers and the camera leave copies in the cache. */
const CACHE_FOLDERS = [SHARED_COPIES, 'ImagePicker', 'ImageManipulator', 'Camera'];

/** One of the files in iOS's Inbox may be what is launching the app, so its import gets a head start. */
const INBOX_GRACE_MS = 30_000;

/** Removes the copies of documents that an earlier run left outside the app's own storage. */
export function sweepLeftovers(): void {
  const remove = ({ uri }: File | Directory): void =>
    void deleteAsync(uri, { idempotent: true }).catch((error: unknown) =>
      console.warn('A leftover stays.', error),
    );

  for (const name of CACHE_FOLDERS) remove(new Directory(Paths.cache, name));

  const inbox = new Directory(Paths.document, 'Inbox');
  const inInboxAtLaunch = inbox.exists ? inbox.list() : [];
  setTimeout(() => inInboxAtLaunch.forEach(remove), INBOX_GRACE_MS);
}
