import type { DocumentFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import { formatOf, type Format } from '@folio/contract/formats';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from './document';

type OpenParagraphs = (context: CallContext, file: DocumentFile) => Promise<ParagraphDocument>;

/** Each format's code is loaded only when a file needs it. */
const READERS: Partial<Record<Format, () => Promise<OpenParagraphs>>> = {
  pdf: async () => (await import('../pdf/paragraphs')).openPdfParagraphs,
  docx: async () => (await import('../word/paragraphs')).openWordParagraphs,
  xlsx: async () => (await import('../sheet/paragraphs')).openSheetParagraphs,
  pptx: async () => (await import('../slides/paragraphs')).openSlideParagraphs,
  txt: async () => (await import('../text/paragraphs')).openTextParagraphs,
};

export const openParagraphs: OpenParagraphs = async (context, file) => {
  const load = READERS[formatOf(file)];
  if (!load) throw new FolioError('unknownFormat');
  return (await load())(context, file);
};
