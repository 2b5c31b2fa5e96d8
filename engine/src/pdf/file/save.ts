import type { OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Bytes, CallContext } from '../../page/context';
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

/** How many bytes `savePdf` would write. */
export function savedSizeOf(pdf: Pdf): Promise<number> {
  return new PdfWriter(() => {}, pdf.version, pdf.protection).finish(pdf);
}

/** A PDF without its protection, in memory, for pdf.js to read. It must not be written to a file. */
export async function plainBytesOf(pdf: Pdf): Promise<Bytes> {
  const parts: Uint8Array[] = [];
  await new PdfWriter((bytes) => parts.push(bytes), pdf.version, undefined).finish(pdf);
  return concatBytes(...parts);
}
