import type { DocumentFile } from '@folio/contract/engine/files';
import { pdfPreviewEngine, type PdfCaution } from '@folio/contract/engine/pdf-preview';
import type { Folio } from '../shell/folio';
import type { Document } from './document';
import { askToGoOn, warnBeforeExport } from './export-cautions';

/**
 * Unlocks a Document that is about to be changed, and explains each of `cautions` that holds for it.
 * Fails with `cancelled` if the user then thinks better of it.
 */
export async function unlockForChange(
  folio: Folio,
  document: Document,
  cautions: PdfCaution[],
): Promise<DocumentFile> {
  const { passwords, jobPage, t } = folio;
  const file = await passwords.unlock(document);
  await warnBeforeExport(folio, file);
  if (file.extension !== 'pdf') return file;
  const found = await jobPage.call(pdfPreviewEngine, 'cautions', { file });
  for (const caution of found.filter((each) => cautions.includes(each))) {
    await askToGoOn(folio, {
      title: t(`pdfTools.cautions.${caution}.title`, { name: document.name }),
      message: t(`pdfTools.cautions.${caution}.message`),
    });
  }
  return file;
}
