import type { InputFile } from '@folio/contract/engine/files';
import { FolioError, withCode } from '@folio/contract/errors';
import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { faceAssetName } from '../fonts/catalogue';
import type { Assets, Bytes, ByteSource, CallContext } from '../page/context';
import { scriptUrl } from '../page/modules';
import { rangeChunkSizeFor, RangeTransport } from './range-transport';

let sharedWorker: Promise<PDFWorker> | undefined;

async function startWorker(assets: Assets): Promise<PDFWorker> {
  const script = scriptUrl(await assets.read('pdfjs/pdf.worker.min.mjs'));
  // Given only an address, pdf.js would run on this thread wherever there is no `window`.
  const port = new Worker(script, { type: 'module' });
  GlobalWorkerOptions.workerPort = port;
  return PDFWorker.create({ port, verbosity: VerbosityLevel.ERRORS });
}

function dataFactory(assets: Assets): new () => { fetch: (request: { filename: string }) => Promise<Bytes> } {
  return class {
    fetch({ filename }: { filename: string }): Promise<Bytes> {
      if (!filename.startsWith('LiberationSans')) return assets.read(`pdfjs/${filename}`);
      const style = { bold: filename.includes('Bold'), italic: filename.includes('Italic') };
      return assets.read(faceAssetName({ family: 'Arimo', ...style }));
    }
  };
}

/** Opens a PDF in pdf.js, which runs none of its scripts. Close it with `pdf.loadingTask.destroy()`. */
export async function openPdfSource(
  assets: Assets,
  source: ByteSource,
  password?: string,
  options: { fontExtraProperties?: boolean; maxImageSize?: number } = {},
): Promise<PDFDocumentProxy> {
  const range = new RangeTransport(source);
  const task = getDocument({
    ...options,
    worker: await (sharedWorker ??= startWorker(assets)),
    range,
    rangeChunkSize: rangeChunkSizeFor(source),
    password,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    useSystemFonts: false,
    BinaryDataFactory: dataFactory(assets),
    verbosity: VerbosityLevel.ERRORS,
  });
  try {
    const pdf = await Promise.race([task.promise, range.failure.promise]);
    if (pdf.numPages < 1) throw new FolioError('fileCorrupt', 'The PDF has no pages.');
    return pdf;
  } catch (error) {
    await task.destroy();
    if (!(error instanceof Error && error.name === 'PasswordException')) throw withCode(error, 'fileCorrupt');
    throw new FolioError(password === undefined ? 'needsPassword' : 'wrongPassword');
  }
}

export async function openPdf(
  context: CallContext,
  file: InputFile & { password?: string },
): Promise<PDFDocumentProxy> {
  return openPdfSource(context.assets, await context.open(file), file.password);
}
