import { requireNativeModule } from 'expo';

/** Our own native module, in `app/modules/folio-system`. */
interface FolioSystem {
  /** iOS only. Android's manifest turns backups off for the whole app. */
  excludeFromBackup: (folderUri: string) => void;
  /** Android only: the name of the file behind a `content://` address. */
  displayName: (uri: string) => Promise<string | null>;
  /** Android only. */
  hideInTaskSwitcher: (isHidden: boolean) => Promise<void>;
}

export const folioSystem = (): FolioSystem => requireNativeModule<FolioSystem>('FolioSystem');
