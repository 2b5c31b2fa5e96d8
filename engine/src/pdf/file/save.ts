import type { OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import type { CallContext } from '../../page/context';
import type { Stream } from './objects';
import type { Pdf } from './pdf';
import { PdfWriter } from './writer';

export interface PdfOutput {
  /** Writes finished streams ahead of the rest, and lets go of their data. */
  writeEarly: (streams: Stream[]) => Promise<void>;
  finish: () => Promise<WrittenDocument>;
}

/** Starts the file of a PDF that is still growing. */
export function startSaving(
  context: CallContext,
  out: OutputFolder,
  pdf: Pdf,
  name = 'document.pdf',
): PdfOutput {
  let path = '';
  const sink = async (bytes: Uint8Array): Promise<void> => {
    path = await (path ? context.append : context.write)(out, name, bytes);
  };
  const writer = new PdfWriter(sink, pdf.version, pdf.protection);
  return {
    writeEarly: (streams) => writer.writeEarly(streams),
    finish: async () => {
      // These rights are signed for the old bytes. Acrobat locks a form in which they no longer match.
      pdf.catalog.remove('Perms');
      await writer.finish(pdf);
      const encrypted = pdf.protection?.needsPassword ?? false;
      return { path, extension: 'pdf', encrypted, pageCount: pdf.pages.length };
    },
  };
}

/** Writes a PDF afresh, under its protection. Nothing of an earlier version or a removed object is carried over. */
export function savePdf(
  context: CallContext,
  out: OutputFolder,
  pdf: Pdf,
  name?: string,
): Promise<WrittenDocument> {
  return startSaving(context, out, pdf, name).finish();
}
