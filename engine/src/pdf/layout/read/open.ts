import type { DocumentFile } from '@folio/contract/engine/files';
import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { CallContext } from '../../../page/context';
import { openPdfSource } from '../../open';
import type { PageMarks } from '../model';
import { readPageMarks } from './page-marks';

/** pdf.js parses the next pages in its worker while this thread goes through one. */
const PAGES_AT_ONCE = 4;

/** Decoding pictures is most of the work on a scan, so they can be left out. */
export async function openForLayout(
  context: CallContext,
  file: DocumentFile,
  { withPictures }: { withPictures: boolean },
): Promise<PDFDocumentProxy> {
  const options = { fontExtraProperties: true, maxImageSize: withPictures ? undefined : 0 };
  return openPdfSource(context.assets, await context.open(file), file.password, options);
}

export async function readAllMarks(
  pdf: PDFDocumentProxy,
  progress: CallContext['progress'],
  { maxPages = Infinity, withAnnotations = true } = {},
): Promise<PageMarks[]> {
  const pageCount = Math.min(pdf.numPages, maxPages);
  const pages: PageMarks[] = [];
  while (pages.length < pageCount) {
    progress(pages.length, pageCount);
    const length = Math.min(PAGES_AT_ONCE, pageCount - pages.length);
    pages.push(
      ...(await Promise.all(
        Array.from({ length }, (_, ahead) => readPageMarks(pdf, pages.length + ahead, withAnnotations)),
      )),
    );
  }
  return pages;
}
