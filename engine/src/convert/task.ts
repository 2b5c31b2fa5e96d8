import type { Conversion } from '@folio/contract/engine/convert';
import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';

/** A conversion that has been found possible. */
export interface Task extends Conversion {
  /** The first of `files`. */
  file: DocumentFile;
  locale: string;
}

/** All pages are planned or analysed before the first is written, and a phone's memory must hold that. */
const MAX_PAGES = 2000;

export function requireConvertibleLength(pageCount: number): void {
  if (pageCount > MAX_PAGES)
    throw new FolioError('tooLongToConvert', `It has ${pageCount} pages.`, { limit: MAX_PAGES });
}
