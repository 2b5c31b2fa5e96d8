import type { FileFacts, InputFile } from '@folio/contract/engine/files';
import { FolioError } from '@folio/contract/errors';
import type { ByteSource, CallContext } from '../page/context';
import { openPdfSource } from '../pdf/open';

const TAIL_BYTES = 128 * 1024;

/** pdf.js would show what is left of a download that broke off, and the missing pages would go unnoticed. */
async function isCutOff(source: ByteSource): Promise<boolean> {
  const tail = new TextDecoder('latin1').decode(
    await source.read(Math.max(0, source.sizeBytes - TAIL_BYTES), TAIL_BYTES),
  );
  const ending = Math.max(...['trailer', 'startxref', '%%EOF'].map((keyword) => tail.lastIndexOf(keyword)));
  return ending <= tail.lastIndexOf(' obj');
}

export async function pdfFacts(
  context: CallContext,
  file: InputFile & { password?: string },
): Promise<Omit<FileFacts, 'encrypted'>> {
  const source = await context.open(file);
  if (await isCutOff(source)) throw new FolioError('fileCorrupt', 'The PDF ends before its trailer.');
  const pdf = await openPdfSource(context.assets, source, file.password);
  const pageCount = pdf.numPages;
  await pdf.loadingTask.destroy();
  return { extension: 'pdf', pageCount };
}
