import type { DocumentFile } from '@folio/contract/engine/files';
import { pdfPreviewEngine, type PdfCaution } from '@folio/contract/engine/pdf-preview';
import { FolioError } from '@folio/contract/errors';
import type { Folio } from '../shell/folio';
import type { Document } from './document';

/**
 * Unlocks a Document that is about to be changed, and explains each of `cautions` that holds for it.
 * Fails with `cancelled` if the user then thinks better of it.
 */
export async function unlockForChange(
  folio: Folio,
  document: Document,
  cautions: PdfCaution[],
): Promise<DocumentFile> {
  const { passwords, jobPage, services, t } = folio;
  const file = await passwords.unlock(document);
  if (file.extension !== 'pdf') return file;
  const found = await jobPage.call(pdfPreviewEngine, 'cautions', { file });
  for (const caution of found.filter((each) => cautions.includes(each))) {
    const goesOn = await services.dialogs.ask({
      title: t(`pdfTools.cautions.${caution}.title`, { name: document.name }),
      message: t(`pdfTools.cautions.${caution}.message`),
      choices: [
        { value: false, label: t('cancel'), style: 'cancel' },
        { value: true, label: t('pdfTools.cautions.goOn') },
      ],
    });
    if (!goesOn) throw new FolioError('cancelled');
  }
  return file;
}
