import type { DocumentFile } from '@folio/contract/engine/files';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { openForLayout, readAllMarks } from './layout/read/open';
import { rewritablePdf } from './rewrite/document';

/** Lists the text that the file holds, the invisible text of a scan included. It runs no recognition. */
export async function openPdfParagraphs(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const pdf = await openForLayout(context, file, { withPictures: false });
  const marks = await readAllMarks(pdf, () => context.signal.throwIfAborted()).finally(() =>
    pdf.loadingTask.destroy(),
  );
  return rewritablePdf(context, file, marks);
}
