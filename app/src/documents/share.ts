import { FILE_TYPES } from '@folio/contract/formats';
import type { Outbox } from '../services/exchange';
import type { Document } from './document';
import { fileNameOf } from './names';

export function shareDocument(outbox: Outbox, document: Document): Promise<void> {
  const { mimeType } = FILE_TYPES[document.extension];
  return outbox.share({ path: document.localPath, fileName: fileNameOf(document), mimeType });
}
