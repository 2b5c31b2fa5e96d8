import type { DocumentFile } from '@folio/contract/engine/files';
import type { PdfCaution } from '@folio/contract/engine/pdf-preview';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { CallContext } from '../../page/context';
import { openPdf } from '../open';

/** A file can hold ordinary fields, a form in Adobe's XFA format, or the same form as both. */
export async function kindsOfForm(pdf: PDFDocumentProxy): Promise<{ hasFields: boolean; hasXfa: boolean }> {
  const info: { IsAcroFormPresent?: boolean; IsXFAPresent?: boolean } = (await pdf.getMetadata()).info;
  return { hasFields: Boolean(info.IsAcroFormPresent), hasXfa: Boolean(info.IsXFAPresent) };
}

export async function cautionsOf(context: CallContext, file: DocumentFile): Promise<PdfCaution[]> {
  const pdf = await openPdf(context, file);
  try {
    const { hasFields, hasXfa } = await kindsOfForm(pdf);
    const cautions: PdfCaution[] = [];
    if ((await pdf.getSignatures())?.length) cautions.push('signed');
    if (hasXfa && !hasFields) cautions.push('xfaOnly');
    if ((await pdf.getCalculationOrderIds())?.length) cautions.push('needsScripts');
    return cautions;
  } finally {
    await pdf.loadingTask.destroy();
  }
}
