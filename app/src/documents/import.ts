import { documentEngine } from '@folio/contract/engine/document';
import { inputFile, type WrittenDocument } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { formatOf, MAX_FILE_BYTES } from '@folio/contract/formats';
import type { IncomingFile } from '../services/exchange';
import type { Folio } from '../shell/folio';
import type { Document } from './document';
import { nameWithoutExtension } from './names';

/** Copies a file from outside into `folder` and finds out what it is. A HEIC photo becomes a JPEG. */
export async function takeIn(
  { services, storage, jobPage }: Folio,
  incoming: IncomingFile,
  folder: string,
): Promise<WrittenDocument> {
  const sizeBytes = incoming.sizeBytes ?? 0;
  if (sizeBytes > MAX_FILE_BYTES) throw new FolioError('fileTooLarge');
  await storage.requireRoom(sizeBytes);

  const path = `${folder}/${storage.newId()}`;
  await incoming.copyTo(path);
  const identity = await jobPage.call(documentEngine, 'identify', {
    file: inputFile(path),
    name: incoming.name,
  });
  if (identity.kind === 'document') return { ...identity, path };

  await services.inbox.convertToJpeg(path, `${path}.jpg`);
  await storage.files.remove(path);
  return { path: `${path}.jpg`, extension: 'jpg', encrypted: false, pageCount: 1 };
}

/** Like `takeIn`, for where only a picture will do. Gives its path. */
export async function takeInPhoto(folio: Folio, incoming: IncomingFile, folder: string): Promise<string> {
  const file = await takeIn(folio, incoming, folder);
  if (formatOf(file) !== 'image') throw new FolioError('notAPhoto');
  return file.path;
}

export function importFile(folio: Folio, incoming: IncomingFile): Promise<Document> {
  return folio.storage.inScratch(async (folder) => {
    const name = nameWithoutExtension(incoming.name) || folio.t('untitled');
    return folio.library.add({ name, file: await takeIn(folio, incoming, folder) });
  });
}
