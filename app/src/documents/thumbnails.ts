import { documentEngine } from '@folio/contract/engine/document';
import { outputFolder } from '@folio/contract/engine/files';
import { hasCode } from '@folio/contract/errors';
import type { Folio } from '../shell/folio';
import { fileOf, folderOf, type Document } from './document';

/** The address of a Document's thumbnail, which is drawn when it is first wanted. A protected one has none. */
export async function thumbnailUri(
  folio: Folio,
  document: Document,
  signal: AbortSignal,
): Promise<string | null> {
  if (document.encrypted) return null;
  const { files } = folio.storage;
  const path = `${folderOf(document)}/thumbnail.jpg`;
  // An empty file may be one that is being drawn right now, so it is looked at again in turn.
  if (!(await files.sizeOf(path))) {
    await folio.background.run(async () => {
      if (!signal.aborted && (await files.sizeOf(path)) === undefined)
        await drawThumbnail(folio, document, path);
    });
  }
  return (await files.sizeOf(path)) ? files.uriOf(path) : null;
}

async function drawThumbnail({ storage, jobPage }: Folio, document: Document, path: string): Promise<void> {
  try {
    await storage.inScratch(async (folder) => {
      // The empty file stays if drawing fails, so that a file which kills the WebView is not tried again.
      await storage.files.writeText(path, '');
      const params = { file: fileOf(document), out: outputFolder(folder) };
      await storage.files.move(await jobPage.call(documentEngine, 'thumbnail', params), path);
    });
  } catch (error) {
    if (hasCode(error, 'diskFull')) await storage.files.remove(path);
    throw error;
  }
}
