import type { DocumentFile, OutputFolder } from '@folio/contract/engine/files';
import { formatOf } from '@folio/contract/formats';
import { pdfOf } from '../convert/convert';
import type { CallContext } from '../page/context';
import type { ParagraphDocument } from '../paragraphs/document';
import { openParagraphs } from '../paragraphs/open';

interface Options {
  /** Whether the copy holds the source beside the new text. */
  sideBySide: boolean;
  /** For the PDF that a photo becomes. */
  out: OutputFolder;
  /** Spares reading the rest of a PDF. */
  maxPages?: number;
}

/** Each format's code is loaded only when a file needs it. */
export async function openForTranslation(
  context: CallContext,
  file: DocumentFile,
  options: Options,
): Promise<ParagraphDocument> {
  const { sideBySide, out } = options;
  const format = formatOf(file);
  if (format === 'txt') return (await import('./text-file')).openTextFile(context, file, sideBySide);
  if (format === 'pdf' || format === 'image') {
    const pdf = await pdfOf(context, { file, files: [file], to: 'pdf', out, locale: 'en' });
    return (await import('./pdf')).openPdfForTranslation(context, pdf, options);
  }
  if (!sideBySide) return openParagraphs(context, file);
  switch (format) {
    case 'docx':
      return (await import('./side-by-side/word')).openAsAlignedParagraphs(context, file);
    case 'pptx':
      return (await import('./side-by-side/slides')).openWithTwinSlides(context, file);
    case 'xlsx':
      return (await import('./side-by-side/sheets')).openWithTwinSheets(context, file);
  }
}
