import { withCode } from '@folio/contract/errors';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Counted from 0. pdf.js reads a page only when it is asked for, so a file's damage can first show here. */
export async function pdfPageAt(pdf: PDFDocumentProxy, index: number): Promise<PDFPageProxy> {
  try {
    return await pdf.getPage(index + 1);
  } catch (error) {
    const isFromParsing = error instanceof Error && error.name === 'UnknownErrorException';
    throw isFromParsing ? withCode(error, 'fileCorrupt') : error;
  }
}
