import { requireNativeModule } from 'expo';

/** Our own native module, in `app/modules/folio-files`. */
interface FolioFiles {
  /** iOS only. Android's manifest turns backups off for the whole app. */
  excludeFromBackup: (folderUri: string) => void;
  /** Android only: the name of the file behind a `content://` address. */
  displayName: (uri: string) => Promise<string | null>;
}

export const folioFiles = (): FolioFiles => requireNativeModule<FolioFiles>('FolioFiles');
