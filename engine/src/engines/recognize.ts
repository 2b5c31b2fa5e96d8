import type { DocumentFile, OutputFolder, WrittenDocument } from '@folio/contract/engine/files';
import type { RecognizedLine } from '@folio/contract/engine/recognition';
import type { RecognizeCalls } from '@folio/contract/engine/recognize';
import { formatOf } from '@folio/contract/formats';
import type { CallContext, Handlers } from '../page/context';
import { withPages } from '../pages/open';
import { withEmbedder } from '../pdf/drawing/embedder';
import { writeNewPdf } from '../pdf/drawing/new-pdf';
import { drawOverPage } from '../pdf/drawing/over-page';
import { filePicture } from '../pdf/drawing/pictures';
import { loadPdf } from '../pdf/file/load';
import { savePdf } from '../pdf/file/save';
import { recognizeMissingText } from '../scan/missing-text';
import { fitIntoA4 } from '../scan/page-size';
import { drawTextLayer } from '../scan/text-layer';

type WriteWithText = (
  context: CallContext,
  file: DocumentFile,
  linesByPage: RecognizedLine[][],
  out: OutputFolder,
) => Promise<WrittenDocument>;

const writePicture: WriteWithText = async (context, file, [lines = []], out) => {
  const picture = await filePicture(await context.read(file));
  const size = fitIntoA4(picture.width / picture.height);
  return writeNewPdf(context, out, {}, (addPage) =>
    addPage(size, (canvas) => {
      canvas.scale(size.width / picture.width, size.height / picture.height);
      canvas.drawImage(picture, 0, 0);
      drawTextLayer(canvas, lines);
    }),
  );
};

const writePdf: WriteWithText = async (context, file, linesByPage, out) => {
  const pdf = await loadPdf(context, file);
  await withEmbedder(context.assets, async (embedder) => {
    for (const [index, page] of pdf.pages.entries()) {
      const lines = linesByPage[index] ?? [];
      if (lines.length > 0) await drawOverPage(embedder, page, (canvas) => drawTextLayer(canvas, lines));
    }
  });
  return savePdf(context, out, pdf);
};

export const calls: Handlers<RecognizeCalls> = {
  makeSearchable: async ({ file, out }, context) => {
    const linesByPage = await withPages(context, file, (pages) => recognizeMissingText(context, pages));
    const write = formatOf(file) === 'image' ? writePicture : writePdf;
    return write(context, file, linesByPage, out);
  },
};
