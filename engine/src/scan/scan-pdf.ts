import type { FinishedPage, ScanCalls } from '@folio/contract/engine/scan';
import type { Bytes, CallContext, Handlers } from '../page/context';
import { writeNewPdf } from '../pdf/drawing/new-pdf';
import { jpegPicture, rawPicture, type Picture } from '../pdf/drawing/pictures';
import { finishPage } from './finish';
import type { Layer } from './layers';
import { drawTextLayer } from './text-layer';

/** Holds one page at a time, however many there are. */
export const writeScanPdf: Handlers<ScanCalls>['writePdf'] = async ({ pages, ocr, out }, context) => {
  let unreadPages = 0;
  const written = await writeNewPdf(context, out, {}, async (addPage) => {
    for (const [index, page] of pages.entries()) {
      context.progress(index, pages.length);
      const { size, layers, lines } =
        'photo' in page ? await finishPage(context, page, ocr) : await readFinished(context, page);
      if (ocr && !lines) unreadPages++;
      await addPage(size, (canvas) => {
        for (const layer of layers) canvas.drawImage(pictureFrom(layer), 0, 0, size.width, size.height);
        if (ocr && lines) drawTextLayer(canvas, lines);
      });
    }
  });
  return { ...written, unreadPages };
};

async function readFinished(context: CallContext, page: FinishedPage): Promise<FinishedPage<Bytes>> {
  const reading = page.layers.map(async (layer) => ({
    ...layer,
    content: await context.read(layer.content),
  }));
  return { ...page, layers: await Promise.all(reading) };
}

/** A stencil paints its ink black and leaves the rest as it is (ISO 32000, 8.9.6.2). */
function pictureFrom({ content, stencil }: Layer): Picture {
  if (!stencil) return jpegPicture(content);
  const picture = rawPicture({ ...stencil, format: 'bilevel', data: content });
  return {
    ...picture,
    createImage: () => picture.createImage().assign({ ImageMask: true, ColorSpace: undefined }),
  };
}
