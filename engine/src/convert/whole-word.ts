import type { DocumentFile } from '@folio/contract/engine/files';
import type { Paragraph } from '@folio/contract/engine/paragraphs';
import { FolioError } from '@folio/contract/errors';
import { openOffice } from '../ooxml/office-file';
import type { OfficePackage } from '../ooxml/package';
import type { CallContext } from '../page/context';
import { readWord } from '../word/document';

/** Some programs embed HTML or another file for Word to take in (`w:altChunk`). A conversion would lack it. */
export async function requireWholeWord(office: OfficePackage): Promise<void> {
  const links = await office.relationships(await office.mainPart());
  if (links.some(({ kind }) => kind.toLowerCase() === 'afchunk')) throw new FolioError('partOnlyForWord');
}

export async function paragraphsOfWholeWord(context: CallContext, file: DocumentFile): Promise<Paragraph[]> {
  const office = await openOffice(context, file);
  await requireWholeWord(office);
  return (await import('../word/paragraphs')).paragraphsOfWord(await readWord(office));
}
