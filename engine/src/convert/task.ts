import type { Conversion } from '@folio/contract/engine/convert';
import type { DocumentFile } from '@folio/contract/engine/files';

/** A conversion that has been found possible. */
export interface Task extends Conversion {
  /** The first of `files`. */
  file: DocumentFile;
  locale: string;
}
