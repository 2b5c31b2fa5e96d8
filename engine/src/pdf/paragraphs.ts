import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { analyseLayout } from './layout/analyse';
import { listLayout } from './layout/listing';
import { openForLayout, readAllMarks } from './layout/read/open';

/** Lists the text that the file holds, the invisible text of a scan included. It runs no recognition. */
export async function openPdfParagraphs(
  context: CallContext,
  file: DocumentFile,
): Promise<ParagraphDocument> {
  const pdf = await openForLayout(context, file, { withPictures: false });
  const marks = await readAllMarks(pdf, () => context.signal.throwIfAborted()).finally(() =>
    pdf.loadingTask.destroy(),
  );
  return {
    paragraphs: listLayout(analyseLayout(marks)).map(({ paragraph }) => paragraph),
    writeCopy: () => Promise.reject(new FolioError('unknownFormat', 'The text of a PDF cannot be replaced.')),
  };
}
