import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { openOffice } from '../ooxml/office-file';
import type { CallContext } from '../page/context';

/** Some programs embed HTML or another file for Word to take in (`w:altChunk`). A conversion would lack it. */
export async function requireWholeWord(context: CallContext, file: DocumentFile): Promise<void> {
  const office = await openOffice(context, file);
  const links = await office.relationships(await office.mainPart());
  if (links.some(({ kind }) => kind.toLowerCase() === 'afchunk')) throw new FolioError('partOnlyForWord');
}
