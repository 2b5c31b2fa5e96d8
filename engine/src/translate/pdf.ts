import type { DocumentFile } from '@folio/contract/engine/files';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { openForLayout, readAllMarks } from '../pdf/layout/read/open';
import { withScansRead } from '../pdf/layout/read/scans';
import { pdfPages } from '../pdf/pages';
import { rewritablePdf } from '../pdf/rewrite/document';
import { addFacingPage } from './side-by-side/pdf';

/** A PDF with the words of its scanned pages. What people have entered in fields and comments is left alone. */
export async function openPdfForTranslation(
  context: CallContext,
  file: DocumentFile,
  { sideBySide, maxPages }: { sideBySide: boolean; maxPages?: number },
): Promise<ParagraphDocument> {
  const pdf = await openForLayout(context, file, { withPictures: true });
  const pages = pdfPages(pdf);
  try {
    const drawn = await readAllMarks(pdf, () => context.signal.throwIfAborted(), {
      maxPages,
      withAnnotations: false,
    });
    const marks = await withScansRead(context, pages, drawn);
    return rewritablePdf(context, file, marks, {
      joinsRunOns: true,
      placeTwin: sideBySide ? addFacingPage : undefined,
    });
  } finally {
    await pages.close();
  }
}
